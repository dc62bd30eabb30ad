import type { ReactElement } from 'react';
import { useLayout } from '../../context/LayoutProvider';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { selectGonganIndex } from '../../modules/editor/editorSelectors';
import { StrokeRuler } from '../grid/StrokeRuler';
import { getGridWidth } from './trackLayout';

/** The open composition's stroke ruler. It changes together with the `TrackList` below it. */
export function TrackRuler({ position }: { position: PlaybackPosition }): ReactElement {
  const pane = useLayout();
  const cycle = useDeferredSelector(selectCycleShape);
  const gonganIndex = useDeferredSelector(selectGonganIndex);
  return (
    <StrokeRuler
      cycle={cycle}
      width={getGridWidth(pane)}
      gonganIndex={gonganIndex}
      position={position}
    />
  );
}
