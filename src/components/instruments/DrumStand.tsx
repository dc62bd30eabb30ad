import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { getCenter, type Rect as Bounds } from '../../modules/play/rect';
import { createRange } from '../../utils/arrays';
import { materialColors } from './Materials';
import type { StandProps } from './stand';

const LACE_COUNT = 6;
/** How much narrower a barrel is at each end, as a fraction of its height. */
const END_INSET = 0.15;

function traceBarrel({ x, y, width, height }: Bounds): string {
  const inset = height * END_INSET;
  const endHeight = height - 2 * inset;
  return (
    `M${x} ${y + inset}q${width / 2} ${-2 * inset} ${width} 0v${endHeight}` +
    `q${-width / 2} ${2 * inset} ${-width} 0Z`
  );
}

/** Returns the hide lacing that zigzags from one end of the barrel to the other. */
function traceLacing({ x, y, width, height }: Bounds): string {
  const getY = (index: number): number =>
    y + height * (END_INSET + ((1 - 2 * END_INSET) * index) / LACE_COUNT);
  const segments = createRange(LACE_COUNT).map(index => {
    const middleY = (getY(index) + getY(index + 1)) / 2;
    const controlY = middleY + (middleY - (y + height / 2)) * 0.75;
    return `Q${x + width / 2} ${controlY} ${index % 2 === 0 ? x + width : x} ${getY(index + 1)}`;
  });
  return `M${x} ${getY(0)}${segments.join('')}`;
}

/** A laced barrel, with one hooped head for each of its strokes. */
export function DrumStand({ stand, getFill }: StandProps): ReactElement {
  const { x, y, width, height } = stand.bounds;
  const endHeight = height * (1 - 2 * END_INSET);
  return (
    <G>
      <Path d={traceBarrel(stand.bounds)} fill={getFill('barrel')} />
      <Path
        d={traceLacing(stand.bounds)}
        fill="none"
        stroke={materialColors.cord}
        strokeOpacity={0.3}
      />
      <Path
        d={`M${x + 1} ${y + height * END_INSET}v${endHeight}m${width - 2} 0v${-endHeight}`}
        stroke={materialColors.cord}
        strokeOpacity={0.8}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {stand.keys.map(({ body }) => {
        const { cx, cy } = getCenter(body);
        const radius = body.width / 2;
        return (
          <G key={body.x}>
            <Circle
              cx={cx + 1}
              cy={cy + 3}
              r={radius}
              fill={materialColors.shadow}
              fillOpacity={0.5}
            />
            <Circle cx={cx} cy={cy} r={radius} fill={materialColors.pin} />
            <Circle
              cx={cx}
              cy={cy}
              r={radius * 0.93}
              fill="none"
              stroke={materialColors.cord}
              strokeWidth={radius * 0.14}
              strokeDasharray={[radius * 0.07, radius * 0.295]}
            />
            <Circle cx={cx} cy={cy} r={radius * 0.85} fill={getFill('skin')} />
          </G>
        );
      })}
    </G>
  );
}
