import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { OpenSheet } from './composeSheet';

export function EmptyComposition({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState title="No tracks yet – add an instrument or load a piece.">
      <Button
        variant="primary"
        icon={Plus}
        label="Add an instrument"
        onPress={() => onOpenSheet({ kind: 'addTrack' })}
      />
      <Button
        label="Load a piece"
        onPress={() => navigation.navigate('Library', { screen: 'LibraryHome', pop: true })}
      />
    </EmptyState>
  );
}
