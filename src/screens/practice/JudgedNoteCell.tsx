import Check from 'lucide-react-native/icons/check';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../../components/IconView';
import { NoteLabel } from '../../components/NoteLabel';
import { Text } from '../../components/Text';
import { colors, radii } from '../../components/theme';
import { getKendhangStroke } from '../../modules/instruments/kendhang';
import { getSample } from '../../modules/instruments/samples';
import { getKeyLabel } from '../../modules/play/keys';
import type { JudgedNote, Outcome } from '../../modules/practice/judge';

/** Each outcome has its own icon, so that colour is not the only difference. */
export const OUTCOME_LOOKS: Record<Outcome, { name: string; color: string; icon: Icon }> = {
  hit: { name: 'hit', color: colors.teal, icon: Check },
  early: { name: 'early', color: colors.accent, icon: ChevronsLeft },
  late: { name: 'late', color: colors.accent, icon: ChevronsRight },
  wrongKey: { name: 'wrong key', color: colors.danger, icon: X },
  missed: { name: 'missed', color: colors.secondaryText, icon: Minus },
};

export function JudgedNoteCell({ note }: { note: JudgedNote }): ReactElement {
  const { name, color, icon: OutcomeIcon } = OUTCOME_LOOKS[note.outcome];
  const sample = getSample(note.sampleIds[0]);
  // The drums and the two large gongs have no degree.
  const symbol = sample.instrument === 'kendhang' ? getKendhangStroke(sample.degree).symbol : 'G';
  return (
    <View
      accessible
      role="img"
      aria-label={`${getKeyLabel(sample.instrument, sample)}, ${name}`}
      style={styles.cell}
    >
      {sample.tuning === 'both' ? (
        <Text variant="strong" color={color} allowFontScaling={false}>
          {symbol}
        </Text>
      ) : (
        <NoteLabel note={sample} fontSize={15} color={color} />
      )}
      <OutcomeIcon size={12} strokeWidth={3} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: 34,
    height: 46,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.cell,
    backgroundColor: colors.raised,
  },
});
