import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { KeyLayout } from '../../modules/play/keyLayout';
import { createRange } from '../../utils/arrays';
import { colors, radii } from '../theme';
import type { GetFill } from './Materials';

const VINE_LENGTH = 24;
const ROSETTE_PATH = 'M0-4.5L2-2L4.5 0L2 2L0 4.5L-2 2L-4.5 0L-2-2Z';
const PETAL_PATH = 'M0-17C18-34 20-56 0-78C-20-56-18-34 0-17Z';
const MIN_MEDALLION_RADIUS = 17;

/** Returns one leaf above the stem and one below, growing from `x` in `direction`. */
function traceLeaves(x: number, direction: number): string {
  return [-1, 1]
    .map((side, index) => {
      const point = (dx: number, dy: number): string => `${dx * direction} ${dy * side}`;
      return (
        `M${(x + (index * VINE_LENGTH) / 2) * direction} 0` +
        `c${point(2, 4.5)} ${point(8, 5)} ${point(11, 2.5)}` +
        `c${point(-3.5, 0)} ${point(-6, -2.5)} ${point(-11, -2.5)}Z`
      );
    })
    .join('');
}

/** Returns two vines that grow outwards from a rosette at the origin. */
function traceCarving(halfLength: number): string {
  const leaves = createRange(Math.floor(halfLength / VINE_LENGTH)).flatMap(index =>
    [1, -1].map(direction => traceLeaves(8 + index * VINE_LENGTH, direction)),
  );
  return ROSETTE_PATH + leaves.join('');
}

/** An eight-petalled flower at the origin, 100 in radius. */
function Medallion(): ReactElement {
  return (
    <G fill={colors.trim} stroke={colors.trim} strokeWidth={2}>
      <Circle r={98} fill="none" strokeOpacity={0.5} />
      <Circle
        r={88}
        fill="none"
        strokeOpacity={0.5}
        strokeWidth={5}
        strokeDasharray={[0.1, 17.18]}
        strokeLinecap="round"
      />
      {createRange(8).map(index => (
        <Path
          key={index}
          d={PETAL_PATH}
          transform={`rotate(${index * 45})`}
          fillOpacity={index % 2 === 0 ? 0.5 : 0.2}
          strokeOpacity={0.6}
        />
      ))}
      <Circle r={11} fillOpacity={0.8} strokeOpacity={0} />
    </G>
  );
}

/** The red and gold case that every instrument sits in. */
export function LacquerFrame(props: { layout: KeyLayout; getFill: GetFill }): ReactElement {
  const { width, height, frameHeight, stands } = props.layout;
  const trimInset = frameHeight * 0.22;
  const carvingInset = frameHeight * 0.6;
  const scale = frameHeight / 24;
  // An instrument that is narrower than its case gets a medallion on each side.
  const sideWidth = Math.min(...stands.map(stand => stand.bounds.x)) - trimInset;
  const medallionRadius = Math.min(sideWidth * 0.34, height * 0.22);
  const medallionInset = trimInset + sideWidth / 2;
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
        <Path
          key={y}
          d={traceCarving((width / 2 - frameHeight) / scale)}
          transform={`translate(${width / 2} ${y}) scale(${scale})`}
          fill={colors.trim}
          fillOpacity={0.6}
        />
      ))}
      {medallionRadius >= MIN_MEDALLION_RADIUS &&
        [medallionInset, width - medallionInset].map(x => (
          <G key={x} transform={`translate(${x} ${height / 2}) scale(${medallionRadius / 100})`}>
            <Medallion />
          </G>
        ))}
    </G>
  );
}
