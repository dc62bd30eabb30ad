import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type AccessibilityActionEvent } from 'react-native';
import type { Step } from '../../modules/composition/track';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { colors, fonts } from '../theme';
import { getCellOrigin, getCellRadius, type GridLayout } from './gridLayout';
import { getNoteColors, type NoteState } from './noteAppearance';
import { describeStepSymbol, getStepSymbol } from './stepSymbol';

const SCREEN_READER_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Clear' }];
const SILENT_BORDER_WIDTH = 1;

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
  const name = describeStepSymbol(instrument, step, layout);
  return noteState === 'silent' ? `${name}, silent` : name;
}

/**
 * Exactly one view, since a screen holds hundreds. `StepGrid` has one gesture for all its cells,
 * and `StepDots` draws their dots.
 */
export const StepCell = memo(function Cell(props: Props): ReactElement {
  const { layout, cellIndex, step, noteState, instrument, trackName, isSelected } = props;
  const frame = {
    ...getCellOrigin(layout, cellIndex),
    width: layout.cellWidth,
    height: layout.cellHeight,
    borderRadius: getCellRadius(layout),
  };
  const accessibilityProps = {
    accessible: true,
    role: 'button' as const,
    'aria-label': `${trackName} step ${cellIndex + 1}, ${describeStep(props)}`,
    accessibilityState: { selected: isSelected },
    accessibilityActions: SCREEN_READER_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      (nativeEvent.actionName === 'activate' ? props.onPress : props.onClear)(cellIndex),
  };
  if (!step) {
    return <View {...accessibilityProps} style={[styles.rest, frame]} />;
  }

  const { fill, ink } = getNoteColors(instrument, noteState);
  const { text, fontSize } = getStepSymbol(instrument, step, layout);
  const isSilent = noteState === 'silent';
  const lineHeight = 2 * Math.ceil(fontSize * 0.6);
  const borderWidth = isSilent ? SILENT_BORDER_WIDTH : 0;
  const paddingVertical = (layout.cellHeight - lineHeight) / 2 - borderWidth;
  return (
    <Text
      {...accessibilityProps}
      allowFontScaling={false}
      style={[
        styles.note,
        isSilent && styles.silent,
        { ...frame, backgroundColor: fill, color: ink, fontSize, lineHeight, paddingVertical },
      ]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  rest: { position: 'absolute', backgroundColor: colors.raised },
  note: {
    position: 'absolute',
    fontFamily: fonts.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
  silent: { borderWidth: SILENT_BORDER_WIDTH, borderStyle: 'dashed', borderColor: colors.danger },
});
