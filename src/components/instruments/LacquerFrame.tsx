import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { KeyLayout } from '../../modules/play/keyLayout';
import { createRange } from '../../utils/arrays';
import { colors, radii } from '../theme';
import type { GetFill } from './Materials';

/** A carved vine: one leaf above the stem and one below, 24 wide and about 8 tall. */
const VINE_PATH =
  'M0 0C2-4.5 8-5 11-2.5C7.5-2.5 5 0 0 0ZM12 0C14 4.5 20 5 23 2.5C19.5 2.5 17 0 12 0Z';
const VINE_LENGTH = 24;
const ROSETTE_PATH = 'M0-4.5L2-2L4.5 0L2 2L0 4.5L-2 2L-4.5 0L-2-2Z';

/** Two vines that grow outwards from a rosette at the origin. */
function Carving({ halfLength }: { halfLength: number }): ReactElement {
  const leafOffsets = createRange(Math.floor(halfLength / VINE_LENGTH)).map(
    index => 8 + index * VINE_LENGTH,
  );
  return (
    <G fill={colors.trim}>
      <Path d={ROSETTE_PATH} fillOpacity={0.9} />
      {[1, -1].map(direction => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          {leafOffsets.map(offset => (
            <Path
              key={offset}
              d={VINE_PATH}
              transform={`translate(${offset} 0)`}
              fillOpacity={0.7 - (0.4 * offset) / halfLength}
            />
          ))}
        </G>
      ))}
    </G>
  );
}

/** The red and gold case that every instrument sits in. */
export function LacquerFrame(props: { layout: KeyLayout; getFill: GetFill }): ReactElement {
  const { width, height, frameHeight } = props.layout;
  const trimInset = frameHeight * 0.22;
  const carvingInset = frameHeight * 0.6;
  const scale = frameHeight / 24;
  return (
    <G>
      <Rect width={width} height={height} rx={radii.card} fill={props.getFill('lacquer')} />
      <Rect
        x={trimInset}
        y={trimInset}
        width={width - 2 * trimInset}
        height={height - 2 * trimInset}
        rx={radii.card - trimInset}
        fill="none"
        stroke={colors.trim}
        strokeOpacity={0.65}
      />
      {[carvingInset, height - carvingInset].map(y => (
        <G key={y} transform={`translate(${width / 2} ${y}) scale(${scale})`}>
          <Carving halfLength={(width / 2 - frameHeight) / scale} />
        </G>
      ))}
    </G>
  );
}
