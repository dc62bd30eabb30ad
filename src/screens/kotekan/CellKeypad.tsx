import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { KeypadKeys } from '../../components/grid/KeypadKeys';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../components/theme';
import { useLayout } from '../../context/LayoutProvider';
import type { Step } from '../../modules/composition/track';
import type { TrackVoice } from '../../modules/composition/trackRange';
import type { Tuning } from '../../modules/instruments/tuning';

const SINGLE_ROW_MIN_WIDTH = 380;

interface Props {
  stepIndex: number;
  voice: TrackVoice;
  tuning: Tuning;
  onEnter: (step: Step) => void;
  /** Omit it for a keypad that stays open. */
  onDone?: () => void;
}

export function CellKeypad({ stepIndex, voice, tuning, onEnter, onDone }: Props): ReactElement {
  const { width } = useLayout();
  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      <View style={styles.header}>
        <Text variant="caption" color={colors.secondaryText} style={styles.caption}>
          Choose a note or a rest for step {stepIndex + 1}
        </Text>
        {onDone && (
          <Button variant="plain" size="small" label="Done" onPress={onDone} style={styles.done} />
        )}
      </View>
      <KeypadKeys
        voice={voice}
        tuning={tuning}
        octave={0}
        currentStep={null}
        hasTwoRows={width < SINGLE_ROW_MIN_WIDTH}
        onEnter={onEnter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    padding: spacing.sm,
    paddingTop: 0,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: spacing.xxl },
  caption: { flex: 1, paddingLeft: spacing.xs },
  done: { paddingHorizontal: spacing.sm },
});
