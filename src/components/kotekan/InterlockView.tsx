import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../context/LayoutProvider';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import type { Figure } from '../../modules/kotekan/figures';
import { PARTS, type Part, type PartLabel } from '../../modules/kotekan/pattern';
import { clamp } from '../../utils/math';
import { spacing } from '../theme';
import { AXIS_WIDTH } from './graphGeometry';
import { PartRow } from './PartRow';
import { PitchGraph } from './PitchGraph';
import { useSoundingIndex } from './useSoundingIndex';

const MIN_CELL_HEIGHT = 32;
const MAX_CELL_HEIGHT = 52;

interface Props {
  figure: Figure;
  labels: Record<Part, PartLabel>;
  mutedParts: readonly Part[];
  position: PlaybackPosition;
  /** The graph also takes any free height of the parent. */
  minGraphHeight: number;
  onToggleMute?: (part: Part) => void;
}

/** A figure as pitch over time, above its two parts in notation, lit as each stroke sounds. */
export function InterlockView({
  figure,
  labels,
  mutedParts,
  position,
  minGraphHeight,
  onToggleMute,
}: Props): ReactElement {
  const { isShort } = useLayout();
  const [graphSize, setGraphSize] = useState({ width: 0, height: 0 });
  const soundingIndex = useSoundingIndex(position, figure, figure.polos.length);
  const width = graphSize.width - AXIS_WIDTH;
  const cellHeight = isShort
    ? MIN_CELL_HEIGHT
    : clamp(width / 9.5, MIN_CELL_HEIGHT, MAX_CELL_HEIGHT);

  return (
    <View style={styles.view}>
      <View
        onLayout={event => setGraphSize(event.nativeEvent.layout)}
        style={[styles.graph, { minHeight: minGraphHeight }]}
      >
        {width > 0 && (
          <PitchGraph
            figure={figure}
            width={width}
            height={graphSize.height}
            mutedParts={mutedParts}
            soundingIndex={soundingIndex}
          />
        )}
      </View>
      {PARTS.map(part => (
        <PartRow
          key={part}
          part={part}
          label={labels[part]}
          steps={figure[part]}
          width={Math.max(0, width)}
          cellHeight={cellHeight}
          isMuted={mutedParts.includes(part)}
          soundingIndex={soundingIndex}
          onToggleMute={onToggleMute}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: spacing.xs / 2 },
  graph: { flexGrow: 1 },
});
