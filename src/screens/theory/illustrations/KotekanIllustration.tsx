import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { InterlockView } from '../../../components/kotekan/InterlockView';
import { colors, spacing } from '../../../components/theme';
import { useLayout } from '../../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../../context/store';
import { usePlaybackStep } from '../../../context/usePlaybackPosition';
import { createDemoPattern } from '../../../modules/kotekan/demo';
import { getFigures } from '../../../modules/kotekan/figures';
import { createInterlock } from '../../../modules/kotekan/interlock';
import { getPartLabels, type Part } from '../../../modules/kotekan/pattern';
import { selectTuning } from '../../../modules/settings/settingsSlice';
import { demoOptionsChanged, selectDemoOptions } from '../../../modules/theory/theorySlice';
import { useExample, useExamplePosition } from '../useExample';
import { ListenButton } from './ListenButton';

const PATTERN = createDemoPattern('telu');
const CHOICES = [
  { subject: 'Polos', color: colors.polos, mutedPart: 'sangsih' },
  { subject: 'Sangsih', color: colors.sangsih, mutedPart: 'polos' },
  { subject: 'Both', color: colors.text, mutedPart: null },
] as const;

export function KotekanIllustration(): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort } = useLayout();
  const tuning = useAppSelector(selectTuning);
  const { mutedPart } = useAppSelector(selectDemoOptions);
  const { status, toggle } = useExample('interlock');
  const position = useExamplePosition('interlock');
  const figures = useMemo(() => getFigures(createInterlock(PATTERN, tuning)), [tuning]);
  const figureIndex = usePlaybackStep(position, figures[0].beatCount) ?? 0;

  // Another choice joins the running loop, so the listener hears how the parts fit.
  const chooseParts = (part: Part | null): void => {
    dispatch(demoOptionsChanged({ mutedPart: part }));
    if (status === 'stopped' || part === mutedPart) {
      toggle();
    }
  };

  return (
    <Card style={styles.card}>
      <InterlockView
        figure={figures[figureIndex % figures.length]}
        labels={getPartLabels(PATTERN)}
        mutedParts={mutedPart ? [mutedPart] : []}
        position={position}
        minGraphHeight={isShort ? 72 : 128}
      />
      <View style={styles.buttons}>
        {CHOICES.map(choice => (
          <ListenButton
            key={choice.subject}
            subject={choice.subject}
            color={choice.color}
            status={choice.mutedPart === mutedPart ? status : 'stopped'}
            onPress={() => chooseParts(choice.mutedPart)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm - 2 },
});
