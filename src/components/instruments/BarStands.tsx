import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Stand } from '../../modules/play/keys';
import { getCenter, insetRect, type Rect as Bounds } from '../../modules/play/rect';
import { materialColors, type GetFill } from './Materials';

export interface StandProps {
  stand: Stand;
  getFill: GetFill;
}

/** How far from each end a bar is held, as a fraction of its length. */
const NODE_INSET = 0.13;

function getSoundingBodies(stand: Stand): Bounds[] {
  return stand.keys.filter(key => key.sample).map(key => key.body);
}

/** Returns the y of the two points where a bar is held. */
function getNodes(body: Bounds): number[] {
  return [body.y + body.height * NODE_INSET, body.y + body.height * (1 - NODE_INSET)];
}

function getPinRadius(body: Bounds): number {
  return Math.min(body.width * 0.07, body.height * 0.026);
}

/** Returns a path through one node of every bar, from the left of the stand to its right. */
function traceNodes(stand: Stand, nodeIndex: number): string {
  const bodies = getSoundingBodies(stand);
  const { x, width } = stand.bounds;
  const [first, last] = [bodies[0], bodies[bodies.length - 1]];
  return `M${x} ${getNodes(first)[nodeIndex]}L${x + width} ${getNodes(last)[nodeIndex]}`;
}

/** The hollow under the bars, and the two padded rails that they rest on. */
function Trough({ stand }: { stand: Stand }): ReactElement {
  const { height } = stand.bounds;
  return (
    <G>
      <Rect {...insetRect(stand.bounds, -2, height * 0.2)} rx={8} fill={materialColors.cavity} />
      <Path
        d={traceNodes(stand, 0) + traceNodes(stand, 1)}
        stroke={materialColors.pin}
        strokeWidth={height * 0.05}
      />
    </G>
  );
}

function Bar(props: {
  body: Bounds;
  fill: string;
  radius: number;
  getFill: GetFill;
}): ReactElement {
  const { body, fill, radius, getFill } = props;
  return (
    <G>
      <Rect
        {...body}
        x={body.x + body.width * 0.04}
        y={body.y + Math.min(5, body.height * 0.035)}
        rx={radius}
        fill={materialColors.shadow}
        fillOpacity={0.45}
      />
      <Rect {...body} rx={radius} fill={fill} />
      <Rect {...body} rx={radius} fill={getFill('sheen')} />
    </G>
  );
}

function Pin({ body, y }: { body: Bounds; y: number }): ReactElement {
  const { cx } = getCenter(body);
  const radius = getPinRadius(body);
  return (
    <G>
      <Circle
        cx={cx}
        cy={y + radius * 0.3}
        r={radius * 1.15}
        fill={materialColors.highlight}
        fillOpacity={0.45}
      />
      <Circle cx={cx} cy={y} r={radius} fill={materialColors.pin} />
    </G>
  );
}

/** Thick bronze bars, pinned over a trough. */
export function SaronStand({ stand, getFill }: StandProps): ReactElement {
  return (
    <G>
      <Trough stand={stand} />
      {getSoundingBodies(stand).map(body => (
        <G key={body.x}>
          <Bar body={body} fill={getFill('bronze')} radius={body.width * 0.17} getFill={getFill} />
          {getNodes(body).map(y => (
            <Pin key={y} body={body} y={y} />
          ))}
        </G>
      ))}
    </G>
  );
}

/** Thin ribbed bars, hung on two cords over bamboo tubes. */
export function GenderStand({ stand, getFill }: StandProps): ReactElement {
  const { y, height } = stand.bounds;
  return (
    <G>
      <Rect {...insetRect(stand.bounds, -2)} rx={8} fill={materialColors.cavity} />
      {getSoundingBodies(stand).map(body => {
        const ribs = insetRect(body, body.width * 0.2, 1);
        const tube = {
          ...insetRect(body, body.width * 0.06),
          y: y + height / 2,
          height: height / 2,
        };
        return (
          <G key={body.x}>
            <Rect {...tube} rx={3} fill={getFill('bamboo')} />
            <Bar body={body} fill={getFill('bronze')} radius={2.5} getFill={getFill} />
            <Path
              d={`M${ribs.x} ${ribs.y}v${ribs.height}m${ribs.width} 0v${-ribs.height}`}
              stroke={materialColors.pin}
              strokeOpacity={0.32}
            />
          </G>
        );
      })}
      <Path
        d={traceNodes(stand, 0) + traceNodes(stand, 1)}
        stroke={materialColors.pin}
        strokeOpacity={0.75}
        strokeWidth={1.6}
      />
    </G>
  );
}

/** Returns three wavering lines of grain, different for each `barIndex`. */
function traceGrain({ x, y, width, height }: Bounds, barIndex: number): string {
  return [0.24, 0.5, 0.76]
    .map((fraction, lineIndex) => {
      const bend = width * 0.16 * Math.sin(barIndex * 2.4 + lineIndex * 1.3);
      return `M${x + width * fraction} ${y + 2}q${bend} ${height / 4} 0 ${height / 2 - 2}t0 ${height / 2 - 2}`;
    })
    .join('');
}

/** Wooden bars over a trough, each pinned at its far end. */
export function GambangStand({ stand, getFill }: StandProps): ReactElement {
  return (
    <G>
      <Trough stand={stand} />
      {getSoundingBodies(stand).map((body, index) => (
        <G key={body.x}>
          <Bar body={body} fill={getFill('rosewood')} radius={3.5} getFill={getFill} />
          <Path
            d={traceGrain(body, index)}
            fill="none"
            stroke={materialColors.cavity}
            strokeOpacity={0.22}
          />
          <Circle
            cx={getCenter(body).cx}
            cy={getNodes(body)[0]}
            r={getPinRadius(body)}
            fill={materialColors.cavity}
          />
        </G>
      ))}
    </G>
  );
}
