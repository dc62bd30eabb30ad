import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Step } from '../../modules/composition/track';
import type { InstrumentId } from '../../modules/instruments/instruments';
import { colors, fonts } from '../theme';
import { getCellOrigin, getCellRadius, type GridLayout } from './gridLayout';
import { getNoteColors, type NoteState } from './noteAppearance';
import { describeStepSymbol, getStepSymbol } from './stepSymbol';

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
  const name = describeStepSymbol(instrument, step, layout);
  return noteState === 'silent' ? `${name}, silent` : name;
}

/**
 * At most two views, since a screen holds hundreds: `StepGrid` has one gesture for all its cells,
 * and `StepDots` draws their dots. It cannot be one `Text`, whose actions VoiceOver does not offer.
 */
export const StepCell = memo(function Cell(props: Props): ReactElement {
  const { layout, cellIndex, step, noteState, instrument, trackName, isSelected } = props;
  const { fill, ink } = getNoteColors(instrument, noteState);
  const symbol = step && getStepSymbol(instrument, step, layout);
  const appearance = {
    ...getCellOrigin(layout, cellIndex),
    width: layout.cellWidth,
    height: layout.cellHeight,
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
      {symbol && (
        <Text
          allowFontScaling={false}
          style={[
            styles.symbol,
            { color: ink, fontSize: symbol.fontSize, lineHeight: symbol.fontSize * 1.2 },
          ]}
        >
          {symbol.text}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  silent: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.danger },
  symbol: { fontFamily: fonts.bold, textAlign: 'center', includeFontPadding: false },
});
