import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../context/LayoutProvider';
import { GongEmblem } from './GongEmblem';
import { Text } from './Text';
import { colors, spacing } from './theme';

type Props = PropsWithChildren<{ title: string; description?: string }>;

/** Fills a screen that has nothing to show. `children` are the buttons that say what to do next. */
export function EmptyState({ title, description, children }: Props): ReactElement {
  const { height, isShort } = useLayout();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isShort && height > 600 && <GongEmblem size={Math.min(240, height * 0.22)} />}
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {description !== undefined && (
        <Text color={colors.secondaryText} style={styles.text}>
          {description}
        </Text>
      )}
      <View style={isShort ? styles.actionRow : styles.actionColumn}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actionColumn: { minWidth: 240, gap: spacing.md },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});
