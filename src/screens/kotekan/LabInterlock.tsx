import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { InterlockView } from '../../components/kotekan/InterlockView';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { usePlaybackStep, type PlaybackPosition } from '../../context/usePlaybackPosition';
import {
  partMuteToggled,
  selectLabFigures,
  selectLabPattern,
} from '../../modules/kotekan/kotekanSlice';
import { getPartLabels } from '../../modules/kotekan/pattern';

/** The sounding figure, or while stopped, the figure of the selected step. */
export function LabInterlock({ position }: { position: PlaybackPosition }): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort } = useLayout();
  const pattern = useDeferredSelector(selectLabPattern);
  const figures = useDeferredSelector(selectLabFigures);
  const mutedParts = useAppSelector(state => state.kotekan.mutedParts);
  const selectedStepIndex = useAppSelector(state => state.kotekan.selectedStepIndex);
  const soundingFigureIndex = usePlaybackStep(position, figures[0].beatCount);

  return (
    <Card style={styles.card}>
      <InterlockView
        figure={figures[(soundingFigureIndex ?? selectedStepIndex) % figures.length]}
        labels={getPartLabels(pattern)}
        mutedParts={mutedParts}
        position={position}
        minGraphHeight={isShort ? 72 : 96}
        onToggleMute={part => dispatch(partMuteToggled(part))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 8 },
});
