import { memo } from 'react';
import Svg, { Line, Polyline } from 'react-native-svg';

import { getToneIndexes, type Figure } from '../../modules/kotekan/figures';
import { PARTS, type Part } from '../../modules/kotekan/pattern';
import { colors } from '../theme';
import { getGraphGeometry } from './graphGeometry';
import { PartGlyph } from './PartGlyph';

const MUTED_OPACITY = 0.2;

interface Props {
  figure: Figure;
  width: number;
  height: number;
  mutedParts?: readonly Part[];
}

/** A figure as pitch over time, joined by the line that a listener hears. */
export const FigureDrawing = memo(function FigureDrawingView({
  figure,
  width,
  height,
  mutedParts = [],
}: Props) {
  const { noteRadius, strokeXs, toneYs } = getGraphGeometry(figure, width, height);
  const toneIndexes = {
    polos: getToneIndexes(figure, 'polos'),
    sangsih: getToneIndexes(figure, 'sangsih'),
  };
  const audibleParts = PARTS.filter(part => !mutedParts.includes(part));
  // Where the parts strike different tones together, the line follows polos.
  const linePoints = strokeXs.flatMap((x, strokeIndex) => {
    const toneIndex = audibleParts
      .map(part => toneIndexes[part][strokeIndex])
      .find(index => index !== null);
    return toneIndex === undefined ? [] : [`${x},${toneYs[toneIndex]}`];
  });

  return (
    <Svg width={width} height={height} aria-hidden>
      {toneYs.map((y, index) => (
        <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      {linePoints.length > 1 && (
        <Polyline
          points={linePoints.join(' ')}
          fill="none"
          stroke={colors.secondaryText}
          strokeOpacity={0.55}
          strokeWidth={Math.max(1, noteRadius / 7)}
          strokeLinejoin="round"
        />
      )}
      {PARTS.flatMap(part =>
        toneIndexes[part].map(
          (toneIndex, strokeIndex) =>
            toneIndex !== null && (
              <PartGlyph
                key={`${part}${strokeIndex}`}
                part={part}
                x={strokeXs[strokeIndex]}
                y={toneYs[toneIndex]}
                radius={noteRadius}
                isHalf={toneIndexes.polos[strokeIndex] === toneIndexes.sangsih[strokeIndex]}
                opacity={mutedParts.includes(part) ? MUTED_OPACITY : 1}
              />
            ),
        ),
      )}
    </Svg>
  );
});
