import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { getBeatStrokes, type Cycle } from '../../modules/cycle/cycleShape';
import { StrokeGlyphs } from '../wheel/StrokeGlyphs';
import { getCellOrigin, getGridLayout, type GridLayout } from './gridLayout';
import { Playhead } from './Playhead';

const ROW_HEIGHT = 18;
const PLAYHEAD_COLOR = 'rgba(237, 187, 95, 0.3)';

interface Props {
  cycle: Cycle;
  /** The width of the step grids that it aligns with. */
  width: number;
  gonganIndex: number;
  position: PlaybackPosition;
}

const RulerGlyphs = memo(function Glyphs({
  cycle,
  layout,
  width,
}: Pick<Props, 'cycle' | 'width'> & { layout: GridLayout }): ReactElement {
  const glyphs = getBeatStrokes(cycle).map((stroke, index) => {
    const { left, top } = getCellOrigin(layout, index);
    return { stroke, x: left + layout.cellWidth / 2, y: top + ROW_HEIGHT / 2 };
  });
  return (
    <View>
      <Svg width={width} height={layout.height}>
        <StrokeGlyphs glyphs={glyphs} size={Math.min(ROW_HEIGHT, layout.cellWidth)} />
      </Svg>
    </View>
  );
});

/** The cycle's strokes, one above each beat of the step grids. */
export function StrokeRuler({ cycle, width, gonganIndex, position }: Props): ReactElement {
  const layout = useMemo(
    () =>
      getGridLayout({ width, beatCount: cycle.beats, subdivision: 1, size: 'compact' }, ROW_HEIGHT),
    [width, cycle.beats],
  );
  return (
    <View aria-hidden style={[styles.ruler, { width }]}>
      <Playhead
        layout={layout}
        gonganIndex={gonganIndex}
        position={position}
        color={PLAYHEAD_COLOR}
      />
      <RulerGlyphs cycle={cycle} layout={layout} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ ruler: { alignSelf: 'center' } });
