import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect } from 'react-native-svg';
import type { Piece } from '../../modules/repertoire/piece';
import { PIECES } from '../../modules/repertoire/pieces';
import { renderGradientStops } from '../renderGradientStops';
import { colors } from '../theme';

/** Lacquer colours, given to the pieces in order. Each keeps 4.5:1 under secondary text. */
const TINTS = [
  '#5C1815',
  '#15423C',
  '#1D3550',
  '#4D3810',
  '#3A2650',
  '#4F1C37',
  '#2C3F18',
  '#542A12',
];

/** Fills its parent with the piece's colour, fading into the surface. */
export const PieceBackdrop = memo(function Backdrop({ piece }: { piece: Piece }) {
  const gradientId = useId();
  const tint = TINTS[PIECES.indexOf(piece) % TINTS.length];
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.6} y2={1}>
          {renderGradientStops([
            [0, tint],
            [1, colors.surface],
          ])}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
});
