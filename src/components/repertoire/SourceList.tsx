import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSource, type Source } from '../../modules/repertoire/sources';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { colors, spacing } from '../theme';

export function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  return (
    <View style={styles.list}>
      <SectionHeader title="Sources" />
      {sources.map(formatSource).map(citation => (
        <Text key={citation} variant="detail" color={colors.secondaryText}>
          {citation}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
