import Music from 'lucide-react-native/icons/music';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { MiniWheel } from '../../components/wheel/MiniWheel';
import { describeSummary } from '../../modules/library/descriptions';
import { filterByName } from '../../modules/library/search';
import { describePieceTuning } from '../../modules/repertoire/describePiece';
import type { Piece } from '../../modules/repertoire/piece';
import { PIECES } from '../../modules/repertoire/pieces';
import { useSavedCompositions } from './useSavedCompositions';

/** The newest are listed; search finds the rest. */
const MAX_LISTED_COUNT = 20;

interface RowProps {
  emblem: ReactNode;
  name: string;
  details: string;
  onPress: () => void;
}

function CompositionRow({ emblem, name, details, onPress }: RowProps): ReactElement {
  return (
    <Touchable label={`${name}, ${details}`} isSlow onPress={onPress} style={styles.row}>
      {emblem}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color={colors.secondaryText}>
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

function Hint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="detail" color={colors.secondaryText}>
      {children}
    </Text>
  );
}

function SavedSection({ onChoose }: { onChoose: (id: string) => void }): ReactElement {
  const [saved, readSaved] = useSavedCompositions();
  const [query, setQuery] = useState('');

  if (saved === 'loading') {
    return <Spinner />;
  }
  if (saved === 'failed') {
    return (
      <Notice
        tone="error"
        text="They could not be read. Open Laras once, then retry."
        action={{ label: 'Retry', onPress: readSaved }}
      />
    );
  }
  if (saved.length === 0) {
    return <Hint>What you save in Laras appears here.</Hint>;
  }
  const matches = filterByName(saved, query);
  return (
    <>
      {saved.length > MAX_LISTED_COUNT && (
        <TextField
          label="Search"
          isLabelHidden
          placeholder={`Search all ${saved.length}`}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 && <Hint>No composition has that name.</Hint>}
      {matches.slice(0, MAX_LISTED_COUNT).map(summary => (
        <CompositionRow
          key={summary.id}
          emblem={
            <View style={styles.savedEmblem}>
              <Music size={18} color={colors.accent} />
            </View>
          }
          name={summary.name}
          details={describeSummary(summary)}
          onPress={() => onChoose(summary.id)}
        />
      ))}
    </>
  );
}

interface Props {
  onChooseSaved: (compositionId: string) => void;
  onChoosePiece: (piece: Piece) => void;
}

export function CompositionList({ onChooseSaved, onChoosePiece }: Props): ReactElement {
  return (
    <>
      <View>
        <SectionHeader title="Your compositions" />
        <SavedSection onChoose={onChooseSaved} />
      </View>
      <View>
        <SectionHeader title="Traditional pieces" />
        {PIECES.map(piece => (
          <CompositionRow
            key={piece.id}
            emblem={<MiniWheel cycle={piece.form.shape} size={MIN_TOUCH_SIZE} />}
            name={piece.name}
            details={`${piece.form.name} · ${describePieceTuning(piece)}`}
            onPress={() => onChoosePiece(piece)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  texts: { flex: 1, gap: 1 },
  savedEmblem: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
});
