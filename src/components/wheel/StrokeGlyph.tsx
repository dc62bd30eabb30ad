import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, Path, RadialGradient } from 'react-native-svg';
import type { Stroke } from '../../modules/cycle/cycleShape';
import { renderGradientStops } from '../renderGradientStops';
import { colors, gradients, strokeColors } from '../theme';

interface Props {
  /** null draws an empty beat. */
  stroke: Stroke | null;
  /** The centre. */
  x: number;
  y: number;
  /** The side of the square that the largest glyph, the gong, fills. */
  size: number;
}

function GongGlyph({ x, y, size }: Omit<Props, 'stroke'>): ReactElement {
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

/** The shape of a stroke, for use inside an `Svg`. */
export function StrokeGlyph({ stroke, x, y, size }: Props): ReactElement {
  switch (stroke) {
    case 'gong':
      return <GongGlyph x={x} y={y} size={size} />;
    case 'kenong':
      return <Circle cx={x} cy={y} r={size * 0.33} fill={strokeColors.kenong} />;
    case 'kempul': {
      const radius = size * 0.28;
      return (
        <Path
          d={`M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`}
          fill={strokeColors.kempul}
          stroke={strokeColors.kempul}
          strokeWidth={size * 0.1}
          strokeLinejoin="round"
        />
      );
    }
    case 'kethuk': {
      const radius = size * 0.17;
      return (
        <Path
          d={`M${x - radius} ${y}H${x + radius}M${x} ${y - radius}V${y + radius}`}
          stroke={strokeColors.kethuk}
          strokeWidth={Math.max(1, size * 0.07)}
          strokeLinecap="round"
        />
      );
    }
    case null:
      return (
        <Circle
          cx={x}
          cy={y}
          r={size * 0.12}
          fill="none"
          stroke={colors.secondaryText}
          strokeOpacity={0.7}
          strokeWidth={Math.min(1.2, size * 0.06)}
        />
      );
  }
}
