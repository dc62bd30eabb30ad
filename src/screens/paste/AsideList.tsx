import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import type { Aside, AsideKind } from '../../modules/notation/classifyLines';

const PAGE_SIZE = 20;

const KIND_NAMES: Record<AsideKind, string> = {
  title: 'heading',
  label: 'label',
  buka: 'buka, the opening solo',
  ending: 'ending',
  strokes: 'drum or gong strokes',
  otherPart: 'another instrument',
  remark: 'remark',
};

/** Shows every piece of text that was left out of the melody. */
export function AsideList({ asides }: { asides: readonly Aside[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card style={styles.card}>
      <SectionHeader title="Set aside" />
      {asides.slice(0, visibleCount).map(({ lineNumber, kind, text }, index) => (
        <View key={index}>
          <Text variant="caption" color={colors.secondaryText}>
            Line {lineNumber} · {KIND_NAMES[kind]}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {text}
          </Text>
        </View>
      ))}
      {asides.length > visibleCount && (
        <Button
          size="small"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
