import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useLibraryActions } from '../../components/library/useLibraryActions';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../components/theme';

export function CompositionsHeader({
  onCollapse,
}: {
  onCollapse: (() => void) | null;
}): ReactElement {
  const navigation = useNavigation();
  const { createNewComposition } = useLibraryActions();
  const startComposition = async (): Promise<void> => {
    if (await createNewComposition()) {
      navigation.navigate('Compose');
    }
  };
  return (
    <SectionHeader title="My compositions">
      {onCollapse && (
        <Button variant="plain" size="small" label="Show fewer" onPress={onCollapse} />
      )}
      <Button
        variant="plain"
        size="small"
        label="New"
        aria-label="New composition"
        onPress={startComposition}
        style={styles.newButton}
      />
    </SectionHeader>
  );
}

const styles = StyleSheet.create({ newButton: { marginRight: -spacing.md } });
