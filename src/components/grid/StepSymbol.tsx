import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { getKendhangStroke } from '../../modules/instruments/kendhang';
import type { Note } from '../../modules/instruments/note';
import { describeInstrumentNote } from '../../modules/instruments/samples';
import { NoteLabel } from '../NoteLabel';
import { Text } from '../Text';
import { fonts, radii } from '../theme';

const MIN_STROKE_NAME_WIDTH = 33;

interface Props {
  instrument: InstrumentId;
  note: Note;
  /** The room that the symbol has. */
  width: number;
  fontSize: number;
  color: string;
}

/** Returns a note's spoken name. It includes any abbreviation shown, for voice control. */
export function describeStepSymbol(instrument: InstrumentId, note: Note, width: number): string {
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return 'strike';
  }
  const name = describeInstrumentNote(instrument, note);
  return instrument === 'kendhang' && width < MIN_STROKE_NAME_WIDTH
    ? `${name}, ${getKendhangStroke(note.degree).symbol}`
    : name;
}

/** A note as its player reads it: a digit, a drum stroke, or a disc for a one-pitch gong. */
export function StepSymbol({ instrument, note, width, fontSize, color }: Props): ReactElement {
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    const size = fontSize * 0.7;
    return <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]} />;
  }
  if (instrument !== 'kendhang') {
    return <NoteLabel note={note} fontSize={fontSize} color={color} />;
  }

  const stroke = getKendhangStroke(note.degree);
  const hasName = width >= MIN_STROKE_NAME_WIDTH;
  const text = hasName ? stroke.name : stroke.symbol;
  const strokeFontSize = Math.min(
    fontSize,
    13,
    hasName ? width / 3.5 : (width * 1.5) / text.length,
  );
  return (
    <Text
      allowFontScaling={false}
      color={color}
      style={[styles.stroke, { fontSize: strokeFontSize, lineHeight: strokeFontSize * 1.2 }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round },
  stroke: { fontFamily: fonts.bold, textAlign: 'center', includeFontPadding: false },
});
