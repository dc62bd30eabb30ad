import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { PracticeSheet } from '../../components/practice/PracticeSheet';
import { Text } from '../../components/Text';
import { colors, CONTROL_FONT_SCALE, spacing } from '../../components/theme';
import { getPracticeTempo, type PracticeSession } from '../../modules/practice/session';

/** What is being practised, and the way to another part of it. */
export function SessionTitle({ session }: { session: PracticeSession }): ReactElement {
  const { composition, shape, buka, part } = session;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_FONT_SCALE };
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text {...textProps} variant="heading" role="heading">
          {composition.name}
        </Text>
        <Text {...textProps} variant="caption" color={colors.secondaryText}>
          {`${part.name} · ${getPracticeTempo(session)} BPM`}
        </Text>
      </View>
      <Chip label="Change part" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <PracticeSheet
          composition={composition}
          shape={shape}
          buka={buka}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
