import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Step } from '../../modules/composition/track';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { colors } from '../theme';
import { getCellOrigin, getCellRadius, type GridLayout } from './gridLayout';
import { getNoteColors, type NoteState } from './noteAppearance';
import { describeStepSymbol, StepSymbol } from './StepSymbol';

const SCREEN_READER_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Clear' }];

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

function describeStep({ instrument, step, noteState, layout }: Props): string {
  if (!step) {
    return 'rest';
  }
  const name = describeStepSymbol(instrument, step, layout.cellWidth);
  return noteState === 'silent' ? `${name}, silent` : name;
}

/** A plain view with no hooks or touch handling: `StepGrid` has one gesture for all its cells. */
export const StepCell = memo(function Cell(props: Props): ReactElement {
  const { layout, cellIndex, step, noteState, instrument, trackName, isSelected } = props;
  const { cellWidth, cellHeight } = layout;
  const { fill, ink } = getNoteColors(instrument, noteState);
  const appearance = {
    ...getCellOrigin(layout, cellIndex),
    width: cellWidth,
    height: cellHeight,
    borderRadius: getCellRadius(layout),
    backgroundColor: step ? fill : colors.raised,
  };

  return (
    <View
      accessible
      role="button"
      aria-label={`${trackName} step ${cellIndex + 1}, ${describeStep(props)}`}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        (nativeEvent.actionName === 'activate' ? props.onPress : props.onClear)(cellIndex)
      }
      style={[styles.cell, appearance, noteState === 'silent' && styles.silent]}
    >
      {step && (
        <StepSymbol
          instrument={instrument}
          note={step}
          width={cellWidth}
          fontSize={Math.min(cellHeight * 0.42, cellWidth * 1.1)}
          color={ink}
        />
      )}
      {!step && cellIndex % layout.cellsPerBeat === 0 && <View style={styles.rest} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  silent: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.danger },
  rest: { width: 3, height: 3, borderRadius: 2, backgroundColor: colors.secondaryText },
});
