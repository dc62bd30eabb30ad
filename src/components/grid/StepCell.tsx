import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../modules/composition/track';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import type { Note } from '../../modules/instruments/note';
import { describeInstrumentNote } from '../../modules/instruments/samples';
import { clamp } from '../../utils/math';
import { colors, getInstrumentColor } from '../theme';
import { getCellOrigin, getCellRadius, type GridLayout } from './gridLayout';
import { StepSymbol } from './StepSymbol';

const MIN_SYMBOL_WIDTH = 7;
const TINT_ALPHA_HEX = '2E';
const DIM_ALPHA_HEX = '70';
const PITCH_MARK_HEIGHT_RATIO = 0.35;
const SCREEN_READER_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Clear' }];

/** `muted`: its track is muted or excluded by a solo. `silent`: the tuning lacks the note. */
export type NoteState = 'audible' | 'muted' | 'silent';

interface Props {
  layout: GridLayout;
  cellIndex: number;
  step: Step;
  noteState: NoteState;
  instrument: InstrumentId;
  trackName: string;
  isSelected: boolean;
  onPress: (cellIndex: number) => void;
  onClear: (cellIndex: number) => void;
}

function describeStep(instrument: InstrumentId, step: Step, noteState: NoteState): string {
  if (!step) {
    return 'rest';
  }
  const name = INSTRUMENTS[instrument].hasSinglePitch
    ? 'strike'
    : describeInstrumentNote(instrument, step);
  return noteState === 'silent' ? `${name}, silent` : name;
}

function getNoteColors(instrument: InstrumentId, state: NoteState): { fill: string; ink: string } {
  const color = getInstrumentColor(instrument);
  switch (state) {
    case 'audible':
      return { fill: color, ink: colors.textOnAccent };
    case 'muted':
      return { fill: color + TINT_ALPHA_HEX, ink: color };
    case 'silent':
      return { fill: colors.dangerTint, ink: colors.danger };
  }
}

/** Places a mark by pitch, from low 5 to high 3, so that a row too dense for digits has a contour. */
function getPitchMarkFrame(note: Note, cellHeight: number): { height: number; bottom: number } {
  const height = cellHeight * PITCH_MARK_HEIGHT_RATIO;
  const pitchRatio = clamp((note.octave * 7 + note.degree + 2) / 12, 0, 1);
  return { height, bottom: pitchRatio * (cellHeight - height) };
}

/** A plain view with no hooks or touch handling: `StepGrid` has one gesture for all its cells. */
export const StepCell = memo(function Cell(props: Props): ReactElement {
  const { layout, cellIndex, step, noteState, instrument, trackName, isSelected } = props;
  const { cellWidth, cellHeight } = layout;
  const { fill, ink } = getNoteColors(instrument, noteState);
  const hasSymbol = cellWidth >= MIN_SYMBOL_WIDTH;
  const appearance = {
    ...getCellOrigin(layout, cellIndex),
    width: cellWidth,
    height: cellHeight,
    borderRadius: getCellRadius(layout),
    backgroundColor: step && (hasSymbol || noteState === 'silent') ? fill : colors.raised,
  };

  return (
    <View
      accessible
      role="button"
      aria-label={`${trackName} step ${cellIndex + 1}, ${describeStep(instrument, step, noteState)}`}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        (nativeEvent.actionName === 'activate' ? props.onPress : props.onClear)(cellIndex)
      }
      style={[styles.cell, appearance, noteState === 'silent' && styles.silent]}
    >
      {hasSymbol && step && (
        <StepSymbol
          instrument={instrument}
          note={step}
          width={cellWidth}
          fontSize={Math.min(cellHeight * 0.42, cellWidth * 1.1)}
          color={ink}
        />
      )}
      {!hasSymbol && step && (
        <View
          style={[
            styles.pitchMark,
            getPitchMarkFrame(step, cellHeight),
            { backgroundColor: noteState === 'audible' ? fill : ink + DIM_ALPHA_HEX },
          ]}
        />
      )}
      {hasSymbol && !step && cellIndex % layout.cellsPerBeat === 0 && <View style={styles.rest} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  silent: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.danger },
  pitchMark: { position: 'absolute', left: 0, right: 0, borderRadius: 1 },
  rest: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.secondaryText },
});
