import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, RadialGradient } from 'react-native-svg';
import { renderGradientStops } from './renderGradientStops';
import { colors, gradients } from './theme';

/** A dark gong with its ripples, for empty and recovery states. */
export function GongEmblem({ size }: { size: number }): ReactElement {
  const id = useId();
  const ring = { cx: 100, cy: 100, fill: 'none', stroke: colors.trim };
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <RadialGradient id={`${id}face`} cx="38%" cy="30%" r="75%">
          {renderGradientStops(gradients.darkGong)}
        </RadialGradient>
        <RadialGradient id={`${id}boss`} cx="36%" cy="30%" r="72%">
          {renderGradientStops(gradients.boss)}
        </RadialGradient>
      </Defs>
      <Circle {...ring} r={99} strokeOpacity={0.16} />
      <Circle {...ring} r={85} strokeOpacity={0.36} />
      <Circle {...ring} r={71} strokeOpacity={0.6} fill={`url(#${id}face)`} />
      <Circle {...ring} r={48} strokeOpacity={0.45} />
      <Circle cx={100} cy={100} r={19} fill={`url(#${id}boss)`} />
    </Svg>
  );
}
