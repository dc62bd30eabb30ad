import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTHING_AUDIBLE_MESSAGE } from '../../modules/export/exportFiles';
import { GongEmblem } from '../GongEmblem';
import { Text } from '../Text';
import { spacing } from '../theme';

export function NothingAudible(): ReactElement {
  return (
    <View style={styles.content}>
      <GongEmblem size={112} />
      <Text style={styles.text}>{NOTHING_AUDIBLE_MESSAGE}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { maxWidth: 280, textAlign: 'center' },
});
