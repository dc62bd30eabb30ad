import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getKendhangStroke } from '../../modules/instruments/kendhang';
import { hasBars, type KeyLayout } from '../../modules/play/keyLayout';
import { getSpokenName, type PlacedKey } from '../../modules/play/keys';
import { clamp } from '../../utils/math';
import { NoteLabel } from '../NoteLabel';
import { Text } from '../Text';
import { colors, fonts } from '../theme';
import { materialColors } from './Materials';

const MIN_NAMED_BAR_WIDTH = 33;
const MIN_NAMED_BAR_HEIGHT = 80;
const MIN_NAMED_DRUM_HEAD_WIDTH = 56;

function KeyName(props: { name: string; fontSize: number; color: string }): ReactElement {
  const { name, fontSize, color } = props;
  return (
    <Text
      allowFontScaling={false}
      color={color}
      style={[styles.name, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {name}
    </Text>
  );
}

interface Props {
  layout: KeyLayout;
  placedKey: PlacedKey;
}

/** What is written on a key: its digit, with its spoken name where there is room. */
export function KeyLabel({ layout, placedKey }: Props): ReactElement | null {
  const { note, sample, body } = placedKey;
  const color = layout.construction === 'gambang' ? colors.text : colors.textOnAccent;

  if (!sample) {
    const fontSize = clamp(body.width * 0.42, 12, 18);
    return <NoteLabel note={note} fontSize={fontSize} color={materialColors.silentLabel} />;
  }
  if (layout.construction === 'kendhang') {
    const { name, drum } = getKendhangStroke(note.degree);
    const fontSize = clamp(body.width * 0.22, 10, 22);
    return (
      <View style={styles.drumHead}>
        <KeyName name={name.replace(`${drum} `, '')} fontSize={fontSize} color={color} />
        {body.width >= MIN_NAMED_DRUM_HEAD_WIDTH && (
          <KeyName name={drum} fontSize={Math.max(9, fontSize * 0.58)} color={materialColors.pin} />
        )}
      </View>
    );
  }
  if (sample.tuning === 'both') {
    return null;
  }
  if (!hasBars(layout)) {
    return <NoteLabel note={note} fontSize={clamp(body.width * 0.2, 13, 30)} color={color} />;
  }

  // The shortest bar decides, so that all labels match.
  const barLength = Math.min(...layout.keys.filter(key => key.sample).map(key => key.body.height));
  const fontSize = clamp(Math.min(body.width * 0.54, barLength * 0.24), 14, 34);
  const hasRoomForName = body.width >= MIN_NAMED_BAR_WIDTH && barLength >= MIN_NAMED_BAR_HEIGHT;
  return (
    <>
      <NoteLabel note={note} fontSize={fontSize} color={color} />
      {hasRoomForName && layout.construction === 'saron' && (
        <KeyName
          name={getSpokenName(note.degree)}
          fontSize={Math.max(11, fontSize * 0.48)}
          color={color}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fonts.semiBold },
  drumHead: { alignItems: 'center' },
});
