import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Path, RadialGradient, type PathProps } from 'react-native-svg';
import type { Stroke } from '../../modules/cycle/cycleShape';
import { getCirclePath, getCrossPath } from '../svgPaths';
import { renderGradientStops } from '../renderGradientStops';
import { colors, gradients, strokeColors } from '../theme';

export interface Glyph {
  /** null draws an empty beat. */
  readonly stroke: Stroke | null;
  /** The centre. */
  readonly x: number;
  readonly y: number;
}

interface Props {
  glyphs: readonly Glyph[];
  /** The side of the square that the largest glyph, the gong, would fill. */
  size: number;
  /** Sizes the gongs apart from the other strokes. */
  gongSize?: number;
}

function GongGlyph({ x, y, size }: Omit<Glyph, 'stroke'> & { size: number }): ReactElement {
  const id = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={id} cx="36%" cy="30%" r="72%">
          {renderGradientStops(gradients.boss)}
        </RadialGradient>
      </Defs>
      <Circle
        cx={x}
        cy={y}
        r={size * 0.46}
        fill={colors.background}
        stroke={strokeColors.gong}
        strokeWidth={size * 0.07}
      />
      <Circle cx={x} cy={y} r={size * 0.3} fill={`url(#${id})`} />
    </G>
  );
}

function getDiamondPath(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}

/** The shapes of strokes, for use inside an `Svg`. All those of one stroke are a single path. */
export function StrokeGlyphs({ glyphs, size, gongSize = size }: Props): ReactElement {
  const getGlyphs = (stroke: Stroke | null): Glyph[] =>
    glyphs.filter(glyph => glyph.stroke === stroke);
  const renderPath = (
    stroke: Stroke | null,
    getPath: (x: number, y: number) => string,
    paint: PathProps,
  ): ReactElement | null => {
    const path = getGlyphs(stroke)
      .map(({ x, y }) => getPath(x, y))
      .join('');
    return path === '' ? null : <Path d={path} {...paint} />;
  };

  return (
    <>
      {renderPath(null, (x, y) => getCirclePath(x, y, size * 0.12), {
        fill: 'none',
        stroke: colors.secondaryText,
        strokeOpacity: 0.7,
        strokeWidth: Math.min(1.2, size * 0.06),
      })}
      {renderPath('kethuk', (x, y) => getCrossPath(x, y, size * 0.17), {
        stroke: strokeColors.kethuk,
        strokeWidth: Math.max(1, size * 0.07),
        strokeLinecap: 'round',
      })}
      {renderPath('kempul', (x, y) => getDiamondPath(x, y, size * 0.28), {
        fill: strokeColors.kempul,
        stroke: strokeColors.kempul,
        strokeWidth: size * 0.1,
        strokeLinejoin: 'round',
      })}
      {renderPath('kenong', (x, y) => getCirclePath(x, y, size * 0.33), {
        fill: strokeColors.kenong,
      })}
      {getGlyphs('gong').map(({ x, y }, index) => (
        <GongGlyph key={index} x={x} y={y} size={gongSize} />
      ))}
    </>
  );
}
