import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getSilentDegrees } from '../../modules/composition/silentNotes';
import type { Step } from '../../modules/composition/track';
import { getPlayableNotes, isMelodic, type TrackVoice } from '../../modules/composition/trackRange';
import { INSTRUMENTS, type InstrumentId } from '../../modules/instruments/instruments';
import { getKendhangStroke } from '../../modules/instruments/kendhang';
import { describeNote, type Note } from '../../modules/instruments/note';
import { TUNING_DEGREES, type Tuning } from '../../modules/instruments/tuning';
import { NoteLabel } from '../NoteLabel';
import { Text } from '../Text';
import { colors, CONTROL_FONT_SCALE, fonts, getInstrumentColor, radii, spacing } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  voice: TrackVoice;
  tuning: Tuning;
  octave: number;
  /** The selected step, whose key is highlighted. */
  currentStep: Step;
  /** Wraps eight keys into two rows, where one row would make them too narrow. */
  hasTwoRows?: boolean;
  /** Memoize it, so that entering a note renders only the keys that change. */
  onEnter: (step: Step) => void;
}

function describeKey(instrument: InstrumentId, note: Note): string {
  if (isMelodic(instrument)) {
    return describeNote(note);
  }
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return 'strike';
  }
  const { name, symbol } = getKendhangStroke(note.degree);
  return `${symbol}, ${name}`;
}

function KeyFace(props: { instrument: InstrumentId; note: Note; color: string }): ReactElement {
  const { instrument, note, color } = props;
  if (isMelodic(instrument)) {
    return <NoteLabel note={note} fontSize={18} color={color} />;
  }
  if (INSTRUMENTS[instrument].hasSinglePitch) {
    return (
      <Text variant="strong" color={color} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        Strike
      </Text>
    );
  }
  const { name, symbol } = getKendhangStroke(note.degree);
  return (
    <>
      <Text allowFontScaling={false} color={color} style={styles.strokeSymbol}>
        {symbol}
      </Text>
      <Text allowFontScaling={false} color={color} style={styles.strokeName}>
        {name}
      </Text>
    </>
  );
}

interface KeyProps extends Pick<Props, 'hasTwoRows' | 'onEnter'>, Note {
  instrument: InstrumentId;
  isCurrent: boolean;
  isSilent: boolean;
}

function getKeyStyle(hasTwoRows = false): StyleProp<ViewStyle> {
  return [styles.key, hasTwoRows ? styles.wrappedKey : styles.singleRowKey];
}

const NoteKey = memo(function Key(props: KeyProps) {
  const { instrument, degree, octave, isCurrent, isSilent, hasTwoRows, onEnter } = props;
  const note = { degree, octave };
  return (
    <Touchable
      label={`Enter ${describeKey(instrument, note)}`}
      disabled={isSilent}
      onPress={() => onEnter(note)}
      style={[
        getKeyStyle(hasTwoRows),
        isCurrent && { backgroundColor: getInstrumentColor(instrument) },
      ]}
    >
      <KeyFace
        note={note}
        instrument={instrument}
        color={isCurrent ? colors.textOnAccent : colors.text}
      />
    </Touchable>
  );
});

/** The keypad's row of keys: the instrument's notes, then a rest. */
export function KeypadKeys(props: Props): ReactElement {
  const { voice, tuning, octave, currentStep, hasTwoRows, onEnter } = props;
  const { instrument } = voice;
  const { hasSinglePitch } = INSTRUMENTS[instrument];
  const silentDegrees = getSilentDegrees(voice, tuning);
  const notes = isMelodic(instrument)
    ? TUNING_DEGREES.pelog.map(degree => ({ degree, octave }))
    : getPlayableNotes(voice, tuning);

  const isCurrent = (note: Note): boolean =>
    currentStep !== null &&
    (hasSinglePitch || currentStep.degree === note.degree) &&
    (!isMelodic(instrument) || currentStep.octave === note.octave);

  return (
    <View style={[styles.keys, hasTwoRows && styles.twoRows]}>
      {notes.map(note => (
        <NoteKey
          key={note.degree}
          {...note}
          instrument={instrument}
          isCurrent={isCurrent(note)}
          isSilent={silentDegrees.includes(note.degree)}
          hasTwoRows={hasTwoRows}
          onEnter={onEnter}
        />
      ))}
      <Touchable label="Enter rest" onPress={() => onEnter(null)} style={getKeyStyle(hasTwoRows)}>
        <View style={styles.rest} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  twoRows: { flexWrap: 'wrap' },
  singleRowKey: { flex: 1 },
  wrappedKey: { flexGrow: 1, flexBasis: '22%' },
  key: {
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    backgroundColor: colors.selected,
  },
  strokeSymbol: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 17 },
  strokeName: { fontFamily: fonts.semiBold, fontSize: 9.5, lineHeight: 11, textAlign: 'center' },
  rest: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.text },
});
