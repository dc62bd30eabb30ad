import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Highlight } from '../../../components/kotekan/Highlight';
import { useSoundingIndex } from '../../../components/kotekan/useSoundingIndex';
import { NoteLabel } from '../../../components/NoteLabel';
import { Text } from '../../../components/Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { compareNotes, describeNote } from '../../../modules/instruments/note';
import type { Sample } from '../../../modules/instruments/samples';
import { TUNING_NAMES, type Tuning } from '../../../modules/instruments/tuning';
import { COMPARISON_PHRASE } from '../../../modules/theory/phrases';
import { getScaleTones } from '../../../modules/theory/scaleComparison';
import { useExamplePosition } from '../useExample';
import { AXIS_HEIGHT, getPitchY } from './pitchAxis';
import { TUNING_COLORS } from './tuningColors';

const BAR_HEIGHT = 32;
const STEP_LABEL_WIDTH = 38;
const STEP_LABEL_HEIGHT = 16;
const POINTER_WIDTH = 12;
const PHRASE_SPAN = { startBeat: 0, beatCount: COMPARISON_PHRASE.steps.length };

interface Props {
  tuning: Tuning;
  width: number;
  /** Which side of the piano keys the column is on. */
  side: 'left' | 'right';
  selectedSample?: Sample;
  onStrike: (tuning: Tuning, sample: Sample) => void;
}

/** One tuning's bars at their measured pitches, with the size of each step beside them. */
export function ScaleColumn({
  tuning,
  width,
  side,
  selectedSample,
  onStrike,
}: Props): ReactElement {
  const tones = getScaleTones(tuning);
  const color = TUNING_COLORS[tuning];
  const position = useExamplePosition(`${tuning}Phrase`);
  const soundingIndex = useSoundingIndex(position, PHRASE_SPAN, COMPARISON_PHRASE.steps.length);
  const barWidth = width - STEP_LABEL_WIDTH - POINTER_WIDTH;
  const barCenterX = (side === 'left' ? STEP_LABEL_WIDTH : POINTER_WIDTH) + barWidth / 2;

  return (
    <View style={{ width, height: AXIS_HEIGHT }}>
      {tones.map(({ sample, semitones }) => (
        <Touchable
          key={sample.id}
          label={`${TUNING_NAMES[tuning]} ${describeNote(sample)}`}
          onPress={() => onStrike(tuning, sample)}
          style={[styles.tone, styles[side], { top: getPitchY(semitones) - MIN_TOUCH_SIZE / 2 }]}
        >
          <View
            style={[
              styles.bar,
              { width: barWidth, backgroundColor: sample === selectedSample ? colors.text : color },
            ]}
          >
            <NoteLabel note={sample} fontSize={15} color={colors.textOnAccent} />
          </View>
          <View style={[styles.pointer, { backgroundColor: color }]} />
        </Touchable>
      ))}
      {tones.map(
        ({ sample, semitones, stepCents }) =>
          stepCents !== null && (
            <Text
              key={sample.id}
              aria-hidden
              variant="caption"
              allowFontScaling={false}
              color={colors.secondaryText}
              style={[
                styles.step,
                side === 'right' && styles.rightStep,
                { top: getPitchY(semitones - stepCents / 200) - STEP_LABEL_HEIGHT / 2 },
              ]}
            >
              {Math.round(stepCents)}¢
            </Text>
          ),
      )}
      <Highlight
        soundingIndex={soundingIndex}
        points={COMPARISON_PHRASE.steps.map(step => {
          const tone = step && tones.find(({ sample }) => compareNotes(sample, step) === 0);
          return tone ? { x: barCenterX, y: getPitchY(tone.semitones) } : null;
        })}
        style={[styles.ring, { width: barWidth + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tone: {
    position: 'absolute',
    width: '100%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
  bar: { height: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  pointer: { width: POINTER_WIDTH, height: 2 },
  step: { position: 'absolute', fontSize: 11, pointerEvents: 'none' },
  rightStep: { right: 0 },
  ring: {
    height: BAR_HEIGHT + spacing.sm,
    borderWidth: 2,
    borderRadius: radii.cell + 2,
    borderColor: colors.text,
  },
});
