import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { PlacedKey, Stand } from '../../modules/play/keys';
import { getCenter, insetRect, type Rect as Bounds } from '../../modules/play/rect';
import { getRoundedRectPath } from '../svgPaths';
import { colors } from '../theme';
import { BossedDiscs } from './BossedDiscs';
import { materialColors } from './Materials';
import type { StandProps } from './stand';

interface CordsProps {
  stand: Stand;
  traceCord: (key: PlacedKey) => string;
  width: number;
  opacity: number;
  /** For the cord of a key that the tuning lacks. */
  silentOpacity: number;
}

function Cords({ stand, traceCord, width, opacity, silentOpacity }: CordsProps): ReactElement {
  const renderCords = (keys: readonly PlacedKey[], strokeOpacity: number): ReactElement => (
    <Path
      d={keys.map(traceCord).join('')}
      fill="none"
      stroke={materialColors.cord}
      strokeOpacity={strokeOpacity}
      strokeWidth={width}
    />
  );
  const silentKeys = stand.keys.filter(key => !key.sample);
  return (
    <>
      {renderCords(
        stand.keys.filter(key => key.sample),
        opacity,
      )}
      {silentKeys.length > 0 && renderCords(silentKeys, silentOpacity)}
    </>
  );
}

function getCompartment({ bounds }: PlacedKey): Bounds {
  return insetRect(bounds, Math.max(1.5, bounds.width * 0.025));
}

function traceCrossedCords(key: PlacedKey): string {
  const { x, y, width, height } = insetRect(getCompartment(key), 2);
  return `M${x} ${y}l${width} ${height}m0 ${-height}l${-width} ${height}`;
}

/** Kettles that rest on crossed cords, each in its own compartment. */
export function KettleStand({ stand, getFill }: StandProps): ReactElement {
  return (
    <G>
      <Rect {...insetRect(stand.bounds, -1)} rx={7} fill={materialColors.rail} />
      <Path
        d={stand.keys.map(key => getRoundedRectPath(getCompartment(key), 5)).join('')}
        fill={materialColors.cavity}
        stroke={colors.trim}
        strokeOpacity={0.28}
      />
      <Cords
        stand={stand}
        traceCord={traceCrossedCords}
        width={Math.max(1, stand.keys[0].bounds.width * 0.015)}
        opacity={0.36}
        silentOpacity={0.14}
      />
      <BossedDiscs stand={stand} fill={getFill('kettle')} bossScale={0.36} getFill={getFill} />
    </G>
  );
}

/** Gongs that hang by their cords from a gilded beam between two posts. */
export function GongStand({ stand, getFill }: StandProps): ReactElement {
  const { x, y, width, height } = stand.bounds;
  const beamHeight = Math.max(4, height * 0.04);
  const beamY = y + beamHeight / 2;
  const traceCord = ({ body }: PlacedKey): string => {
    const { cx, cy } = getCenter(body);
    const spread = body.width * 0.42;
    return `M${cx - spread} ${cy - spread / 2}L${cx - spread / 2} ${beamY}h${spread}L${cx + spread} ${cy - spread / 2}`;
  };
  return (
    <G>
      <Rect
        {...stand.bounds}
        rx={3}
        fill={materialColors.cavity}
        stroke={colors.trim}
        strokeOpacity={0.28}
      />
      <Cords
        stand={stand}
        traceCord={traceCord}
        width={Math.max(1.2, stand.keys[0].body.width * 0.016)}
        opacity={0.75}
        silentOpacity={0.2}
      />
      <BossedDiscs
        stand={stand}
        fill={getFill('forgedBronze')}
        bossScale={0.28}
        getFill={getFill}
      />
      <Rect x={x} y={y} width={width} height={beamHeight} fill={getFill('gilt')} />
      {[x, x + width].map(postX => (
        <G key={postX}>
          <Rect
            x={postX - beamHeight / 2}
            y={y}
            width={beamHeight}
            height={height}
            fill={getFill('bronze')}
          />
          <Circle cx={postX} cy={beamY} r={beamHeight * 0.95} fill={getFill('boss')} />
        </G>
      ))}
    </G>
  );
}
