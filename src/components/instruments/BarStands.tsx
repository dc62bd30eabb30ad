import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { Stand } from '../../modules/play/keys';
import { getCenter, insetRect, type Rect as Bounds } from '../../modules/play/rect';
import { getCirclePath, getRoundedRectPath } from '../svgPaths';
import { materialColors, type GetFill } from './Materials';
import { getSoundingBodies, type StandProps } from './stand';

/** How far from each end a bar is held, as a fraction of its length. */
const NODE_INSET = 0.13;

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

interface BarsProps {
  bodies: readonly Bounds[];
  material: 'bronze' | 'rosewood';
  radius: number;
  getFill: GetFill;
}

function Bars({ bodies, material, radius, getFill }: BarsProps): ReactElement {
  const traceShadow = (body: Bounds): string =>
    getRoundedRectPath(
      { ...body, x: body.x + body.width * 0.04, y: body.y + Math.min(5, body.height * 0.035) },
      radius,
    );
  return (
    <>
      <Path d={bodies.map(traceShadow).join('')} fill={materialColors.shadow} fillOpacity={0.45} />
      {[material, 'sheen' as const].flatMap(layer =>
        bodies.map(body => (
          <Rect key={layer + body.x} {...body} rx={radius} fill={getFill(layer)} />
        )),
      )}
    </>
  );
}

function tracePin(body: Bounds, y: number): string {
  return getCirclePath(getCenter(body).cx, y, getPinRadius(body));
}

function tracePinHighlight(body: Bounds, y: number): string {
  const radius = getPinRadius(body);
  return getCirclePath(getCenter(body).cx, y + radius * 0.3, radius * 1.15);
}

/** Thick bronze bars, pinned over a trough. */
export function SaronStand({ stand, getFill }: StandProps): ReactElement {
  const bodies = getSoundingBodies(stand);
  const traceAtNodes = (trace: typeof tracePin): string =>
    bodies.flatMap(body => getNodes(body).map(y => trace(body, y))).join('');
  return (
    <G>
      <Trough stand={stand} />
      <Bars bodies={bodies} material="bronze" radius={bodies[0].width * 0.17} getFill={getFill} />
      <Path
        d={traceAtNodes(tracePinHighlight)}
        fill={materialColors.highlight}
        fillOpacity={0.45}
      />
      <Path d={traceAtNodes(tracePin)} fill={materialColors.pin} />
    </G>
  );
}

function traceRibs(body: Bounds): string {
  const { x, y, width, height } = insetRect(body, body.width * 0.2, 1);
  return `M${x} ${y}v${height}m${width} 0v${-height}`;
}

/** Thin ribbed bars, hung on two cords over bamboo tubes. */
export function GenderStand({ stand, getFill }: StandProps): ReactElement {
  const { y, height } = stand.bounds;
  const bodies = getSoundingBodies(stand);
  return (
    <G>
      <Rect {...insetRect(stand.bounds, -2)} rx={8} fill={materialColors.cavity} />
      {bodies.map(body => (
        <Rect
          key={body.x}
          {...insetRect(body, body.width * 0.06)}
          y={y + height / 2}
          height={height / 2}
          rx={3}
          fill={getFill('bamboo')}
        />
      ))}
      <Bars bodies={bodies} material="bronze" radius={2.5} getFill={getFill} />
      <Path d={bodies.map(traceRibs).join('')} stroke={materialColors.pin} strokeOpacity={0.32} />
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
  const bodies = getSoundingBodies(stand);
  return (
    <G>
      <Trough stand={stand} />
      <Bars bodies={bodies} material="rosewood" radius={3.5} getFill={getFill} />
      <Path
        d={bodies.map(traceGrain).join('')}
        fill="none"
        stroke={materialColors.cavity}
        strokeOpacity={0.22}
      />
      <Path
        d={bodies.map(body => tracePin(body, getNodes(body)[0])).join('')}
        fill={materialColors.cavity}
      />
    </G>
  );
}
