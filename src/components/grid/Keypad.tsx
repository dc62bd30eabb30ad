import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutProvider';
import type { Step, Track } from '../../modules/composition/track';
import { isMelodic } from '../../modules/composition/trackRange';
import type { Cycle } from '../../modules/cycle/cycleShape';
import type { Tuning } from '../../modules/instruments/tuning';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { colors, CONTROL_FONT_SCALE, radii, spacing } from '../theme';
import { KeypadKeys } from './KeypadKeys';

const SINGLE_ROW_MIN_WIDTH = 720;
const BEAT_FRACTIONS = ['', '¼', '½', '¾'];

export const OCTAVE_OPTIONS = [
  { value: -1, label: 'Low' },
  { value: 0, label: 'Mid' },
  { value: 1, label: 'High' },
];

interface Props {
  track: Track;
  trackName: string;
  /** The selected step, as an index into `track.steps`. */
  stepIndex: number;
  cycle: Cycle;
  tuning: Tuning;
  onEnter: (step: Step) => void;
  onDone: () => void;
}

/** Returns a position in its gongan, such as "10" or "10½". */
function describeBeat(beat: number, cycle: Cycle): string {
  return `${(Math.floor(beat) % cycle.beats) + 1}${BEAT_FRACTIONS[(beat % 1) * BEAT_FRACTIONS.length]}`;
}

/** Enters notes for the selected step. Give it the track's id as `key` to reset its octave. */
export function Keypad(props: Props): ReactElement {
  const { track, trackName, stepIndex, cycle, tuning, onEnter, onDone } = props;
  const [octave, setOctave] = useState(0);
  const isSingleRow = useLayout().width >= SINGLE_ROW_MIN_WIDTH;

  const caption = (
    <Text
      variant="caption"
      color={colors.secondaryText}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE}
      numberOfLines={2}
      style={isSingleRow ? styles.fixedCaption : styles.caption}
    >
      {trackName}
      {isSingleRow ? '\n' : ' · '}beat&nbsp;{describeBeat(stepIndex / track.subdivision, cycle)}
    </Text>
  );
  const octaveControl = useMemo(
    () => (
      <SegmentedControl
        label="Octave"
        options={OCTAVE_OPTIONS}
        value={octave}
        onChange={setOctave}
      />
    ),
    [octave],
  );
  const keys = (
    <KeypadKeys
      voice={track}
      tuning={tuning}
      octave={octave}
      currentStep={track.steps[stepIndex]}
      onEnter={onEnter}
    />
  );

  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      <View style={[styles.row, isSingleRow && styles.singleRow]}>
        {caption}
        {isSingleRow && keys}
        {isMelodic(track.instrument) && octaveControl}
        <Button
          isSlow
          variant="plain"
          size="small"
          label="Done"
          onPress={onDone}
          style={styles.done}
        />
      </View>
      {!isSingleRow && keys}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    paddingTop: 2,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  singleRow: { gap: spacing.sm, paddingTop: spacing.sm - 2, paddingLeft: spacing.xs },
  caption: { flex: 1 },
  fixedCaption: { width: 112 },
  done: { paddingHorizontal: spacing.sm },
});
