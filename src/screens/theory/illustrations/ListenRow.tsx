import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '../../../components/PlayButton';
import { Text } from '../../../components/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../components/theme';
import type { ExampleId } from '../../../modules/theory/examples';
import { useExample } from '../useExample';

interface Props {
  exampleId: ExampleId;
  title: string;
  description: string;
}

/** An example's Play button, beside what it plays. */
export function ListenRow({ exampleId, title, description }: Props): ReactElement {
  const { status, toggle } = useExample(exampleId);
  return (
    <View style={styles.row}>
      <PlayButton subject={title} status={status} size={MIN_TOUCH_SIZE} onPress={toggle} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color={colors.secondaryText}>
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
