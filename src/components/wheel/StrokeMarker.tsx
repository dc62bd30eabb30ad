import { memo } from 'react';
import Svg from 'react-native-svg';
import type { Stroke } from '../../modules/cycle/cycleShape';
import { StrokeGlyphs } from './StrokeGlyphs';

interface Props {
  /** null draws an empty beat. */
  stroke: Stroke | null;
  size: number;
}

export const StrokeMarker = memo(function StrokeMarkerView({ stroke, size }: Props) {
  return (
    <Svg width={size} height={size} aria-hidden>
      <StrokeGlyphs glyphs={[{ stroke, x: size / 2, y: size / 2 }]} size={size} />
    </Svg>
  );
});
