import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Note } from '../modules/instruments/note';
import { createRange } from '../utils/arrays';
import { Text } from './Text';
import { colors, fonts } from './theme';

interface Props {
  note: Note;
  fontSize: number;
  color?: string;
}

/** A kepatihan digit. Its octave dots are drawn, because the fonts misplace combining dots. */
export function NoteLabel({ note, fontSize, color = colors.text }: Props): ReactElement {
  const digit = (
    <Text
      allowFontScaling={false}
      color={color}
      style={[styles.digit, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {note.degree}
    </Text>
  );
  if (note.octave === 0) {
    return digit;
  }

  const size = Math.max(2.5, fontSize * 0.2);
  const dot = { width: size, height: size, borderRadius: size, backgroundColor: color };
  const position = note.octave > 0 ? { top: -size * 0.6 } : { bottom: -size };
  return (
    <View>
      {digit}
      <View style={[styles.dots, position]}>
        {createRange(Math.abs(note.octave)).map(index => (
          <View key={index} style={dot} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digit: { fontFamily: fonts.bold, textAlign: 'center', includeFontPadding: false },
  dots: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 1,
  },
});
