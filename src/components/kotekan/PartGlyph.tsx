import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Part } from '../../modules/kotekan/pattern';
import { colors } from '../theme';

/** Gives the diamond about the area of the circle. */
const DIAMOND_SCALE = 1.22;

interface Props {
  part: Part;
  x: number;
  y: number;
  radius: number;
  /** Draws only the part's own side, for a tone that both parts strike. */
  isHalf?: boolean;
  opacity?: number;
}

function getOutline({ part, x, y, radius, isHalf }: Props): string {
  if (part === 'polos') {
    const arc = `A${radius} ${radius} 0 0 0 ${x}`;
    const leftHalf = `M${x} ${y - radius} ${arc} ${y + radius}`;
    return isHalf ? `${leftHalf} Z` : `${leftHalf} ${arc} ${y - radius} Z`;
  }
  const reach = radius * DIAMOND_SCALE;
  const rightHalf = `M${x} ${y - reach} L${x + reach} ${y} L${x} ${y + reach}`;
  return isHalf ? `${rightHalf} Z` : `${rightHalf} L${x - reach} ${y} Z`;
}

/** A note inside an `Svg`: a circle for polos, a diamond for sangsih. */
export function PartGlyph(props: Props): ReactElement {
  return <Path d={getOutline(props)} fill={colors[props.part]} opacity={props.opacity} />;
}
