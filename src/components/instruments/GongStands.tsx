import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { getCenter, insetRect, type Rect as Bounds } from '../../modules/play/rect';
import { colors } from '../theme';
import type { StandProps } from './BarStands';
import { materialColors, type GetFill } from './Materials';

/** A boss is at least this wide where its gong allows, so that its digit can be read. */
const MIN_BOSS_RADIUS = 12.5;

interface DiscProps {
  body: Bounds;
  fill: string;
  /** The boss's radius, as a fraction of the disc's. */
  bossScale: number;
  getFill: GetFill;
}

/** A kettle from above or a gong from the front: shoulder, face and raised boss. */
function BossedDisc({ body, fill, bossScale, getFill }: DiscProps): ReactElement {
  const center = getCenter(body);
  const radius = body.width / 2;
  const bossRadius = Math.max(radius * bossScale, Math.min(MIN_BOSS_RADIUS, radius * 0.7));
  const faceRadius = (radius + bossRadius) * 0.53;
  const getShadow = (offset: number): { cx: number; cy: number; fill: string } => ({
    cx: center.cx + offset / 2,
    cy: center.cy + offset,
    fill: materialColors.shadow,
  });
  return (
    <G>
      <Circle {...getShadow(radius * 0.08)} r={radius} fillOpacity={0.5} />
      <Circle {...center} r={radius} fill={fill} stroke={colors.trim} strokeOpacity={0.55} />
      <Circle {...getShadow(radius * 0.025)} r={faceRadius} fillOpacity={0.28} />
      <Circle
        {...center}
        r={faceRadius}
        fill={fill}
        stroke={materialColors.highlight}
        strokeOpacity={0.3}
      />
      <Circle {...getShadow(bossRadius * 0.16)} r={bossRadius * 1.04} fillOpacity={0.36} />
      <Circle {...center} r={bossRadius} fill={getFill('polishedBoss')} />
    </G>
  );
}

/** Kettles that rest on crossed cords, each in its own compartment. */
export function KettleStand({ stand, getFill }: StandProps): ReactElement {
  return (
    <G>
      <Rect {...insetRect(stand.bounds, -1)} rx={7} fill={materialColors.rail} />
      {stand.keys.map(({ bounds, body, sample }) => {
        const box = insetRect(bounds, Math.max(1.5, bounds.width * 0.025));
        const { x, y, width, height } = insetRect(box, 2);
        return (
          <G key={bounds.x}>
            <Rect
              {...box}
              rx={5}
              fill={materialColors.cavity}
              stroke={colors.trim}
              strokeOpacity={0.28}
            />
            <Path
              d={`M${x} ${y}l${width} ${height}m0 ${-height}l${-width} ${height}`}
              stroke={materialColors.cord}
              strokeOpacity={sample ? 0.36 : 0.14}
              strokeWidth={Math.max(1, width * 0.016)}
            />
            {sample && (
              <BossedDisc body={body} fill={getFill('kettle')} bossScale={0.36} getFill={getFill} />
            )}
          </G>
        );
      })}
    </G>
  );
}

/** Gongs that hang by their cords from a gilded beam between two posts. */
export function GongStand({ stand, getFill }: StandProps): ReactElement {
  const { x, y, width, height } = stand.bounds;
  const beamHeight = Math.max(4, height * 0.04);
  const beamY = y + beamHeight / 2;
  return (
    <G>
      <Rect
        {...stand.bounds}
        rx={3}
        fill={materialColors.cavity}
        stroke={colors.trim}
        strokeOpacity={0.28}
      />
      {stand.keys.map(({ body, sample }) => {
        const { cx, cy } = getCenter(body);
        const spread = body.width * 0.42;
        return (
          <G key={body.x}>
            <Path
              d={`M${cx - spread} ${cy - spread / 2}L${cx - spread / 2} ${beamY}h${spread}L${cx + spread} ${cy - spread / 2}`}
              fill="none"
              stroke={materialColors.cord}
              strokeOpacity={sample ? 0.75 : 0.2}
              strokeWidth={Math.max(1.2, body.width * 0.016)}
            />
            {sample && (
              <BossedDisc
                body={body}
                fill={getFill('forgedBronze')}
                bossScale={0.28}
                getFill={getFill}
              />
            )}
          </G>
        );
      })}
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
