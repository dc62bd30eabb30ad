import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { countOutcome, describeScore, type Outcome } from '../../modules/practice/judge';
import type { Stage } from '../../modules/practice/session';
import { formatCount } from '../../utils/text';
import { JudgedNoteCell, OUTCOME_LOOKS } from './JudgedNoteCell';
import type { LastResult } from './usePractice';

const FAULTS: readonly Outcome[] = ['early', 'late', 'wrongKey', 'missed'];

const STAGE_GUIDES: Record<Stage, { title: string; text: string }> = {
  listen: {
    title: 'First, listen',
    text: 'Watch the keys light up. When the part is in your ear, play along.',
  },
  along: {
    title: 'Play along with the part',
    text: 'Strike the lit key on its beat. Your notes are marked after each gongan, one cycle of the gong.',
  },
  alone: {
    title: 'The part is yours',
    text: 'The ensemble plays without it. Your notes are marked after each gongan, one cycle of the gong.',
  },
};

function describeFaults(result: LastResult): string {
  const faults = FAULTS.filter(outcome => countOutcome(result, outcome) > 0).map(
    outcome => `${countOutcome(result, outcome)} ${OUTCOME_LOOKS[outcome].name}`,
  );
  if (result.extraStrikeCount > 0) {
    faults.push(formatCount(result.extraStrikeCount, 'extra note'));
  }
  return faults.length > 0 ? faults.join(' · ') : 'Every note in its place';
}

function Result({ result }: { result: LastResult }): ReactElement {
  const { notes, gonganIndex } = result;
  return (
    <>
      <View aria-live="polite">
        <Text variant="heading">{`Gongan ${gonganIndex + 1}: ${describeScore(result)}`}</Text>
        <Text variant="detail" color={colors.secondaryText}>
          {describeFaults(result)}
        </Text>
      </View>
      <View style={styles.notes}>
        {notes.map(note => (
          <JudgedNoteCell key={note.beat} note={note} />
        ))}
      </View>
    </>
  );
}

interface Props {
  stage: Stage;
  result: LastResult | null;
  style?: StyleProp<ViewStyle>;
}

/** How the last gongan went, or what to do in this stage. */
export const ResultCard = memo(function ResultCardView({ stage, result, style }: Props) {
  const { title, text } = STAGE_GUIDES[stage];
  return (
    <Card style={[styles.card, style]}>
      {result ? (
        <Result result={result} />
      ) : (
        <View>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color={colors.secondaryText}>
            {text}
          </Text>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
