import type { ReactElement } from 'react';
import { Circle, Path, type CircleProps } from 'react-native-svg';
import { getCenter } from '../../modules/play/rect';
import { getCirclePath } from '../svgPaths';
import { colors } from '../theme';
import { materialColors } from './Materials';
import { getSoundingBodies, type StandProps } from './stand';

/** A boss is at least this wide where its gong allows, so that its digit can be read. */
const MIN_BOSS_RADIUS = 12.5;

interface Disc {
  readonly cx: number;
  readonly cy: number;
  readonly r: number;
}

interface DiscLayerProps extends Pick<CircleProps, 'fill' | 'stroke' | 'strokeOpacity'> {
  discs: readonly Disc[];
  /** How far a shadow falls, as a fraction of its disc's radius. */
  shadowOffset: number;
  shadowOpacity: number;
  shadowScale?: number;
}

function DiscLayer(props: DiscLayerProps): ReactElement {
  const { discs, shadowOffset, shadowOpacity, shadowScale = 1, ...paint } = props;
  const traceShadow = ({ cx, cy, r }: Disc): string =>
    getCirclePath(cx + (r * shadowOffset) / 2, cy + r * shadowOffset, r * shadowScale);
  return (
    <>
      <Path
        d={discs.map(traceShadow).join('')}
        fill={materialColors.shadow}
        fillOpacity={shadowOpacity}
      />
      {discs.map(disc => (
        <Circle key={disc.cx} {...disc} {...paint} />
      ))}
    </>
  );
}

interface BossedDiscsProps extends StandProps {
  fill: string;
  /** A boss's radius, as a fraction of its disc's. */
  bossScale: number;
}

/** Kettles from above or gongs from the front: shoulder, face and raised boss. */
export function BossedDiscs({ stand, fill, bossScale, getFill }: BossedDiscsProps): ReactElement {
  const shoulders = getSoundingBodies(stand).map(body => ({
    ...getCenter(body),
    r: body.width / 2,
  }));
  const getBossRadius = (radius: number): number =>
    Math.max(radius * bossScale, Math.min(MIN_BOSS_RADIUS, radius * 0.7));
  return (
    <>
      <DiscLayer
        discs={shoulders}
        shadowOffset={0.08}
        shadowOpacity={0.5}
        fill={fill}
        stroke={colors.trim}
        strokeOpacity={0.55}
      />
      <DiscLayer
        discs={shoulders.map(disc => ({ ...disc, r: (disc.r + getBossRadius(disc.r)) * 0.53 }))}
        shadowOffset={0.035}
        shadowOpacity={0.28}
        fill={fill}
        stroke={materialColors.highlight}
        strokeOpacity={0.3}
      />
      <DiscLayer
        discs={shoulders.map(disc => ({ ...disc, r: getBossRadius(disc.r) }))}
        shadowOffset={0.16}
        shadowOpacity={0.36}
        shadowScale={1.04}
        fill={getFill('polishedBoss')}
      />
    </>
  );
}
