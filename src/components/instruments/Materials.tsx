import { memo } from 'react';
import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { renderGradientStops } from '../renderGradientStops';
import { gradients, type GradientStops } from '../theme';

export const materialColors = {
  cavity: '#190706',
  rail: '#5E1815',
  pin: '#3B2610',
  cord: '#D8C39A',
  highlight: '#FFF1C9',
  shadow: '#000000',
  silentKey: '#453E36',
  silentLabel: '#C9C0B0',
} as const;

const HORIZONTAL_GRADIENTS = {
  bronze: gradients.bronzeBar,
  rosewood: [
    [0, '#42200E'],
    [0.2, '#7E421D'],
    [0.5, '#96552A'],
    [0.8, '#733A19'],
    [1, '#381A0B'],
  ],
  bamboo: [
    [0, '#2B1A09'],
    [0.4, '#8C6A30'],
    [1, '#221406'],
  ],
} as const satisfies Record<string, GradientStops>;

const VERTICAL_GRADIENTS = {
  lacquer: gradients.lacquer,
  barrel: [
    [0, '#2A1408'],
    [0.3, '#63361A'],
    [1, '#1C0D05'],
  ],
  gilt: [
    [0, '#F3D697'],
    [0.5, '#C28F3E'],
    [1, '#6B4518'],
  ],
} as const satisfies Record<string, GradientStops>;

const RADIAL_GRADIENTS = {
  kettle: gradients.kettle,
  boss: gradients.boss,
  // Light to its edge, so that an octave dot shows on it.
  polishedBoss: [
    [0, '#FFF6DA'],
    [0.6, '#EFC878'],
    [1, '#C9963F'],
  ],
  forgedBronze: [
    [0, '#8A6630'],
    [0.5, '#46321A'],
    [1, '#1C140B'],
  ],
  skin: [
    [0, '#F6E7C6'],
    [0.6, '#DDC193'],
    [1, '#A98552'],
  ],
} as const satisfies Record<string, GradientStops>;

export type Material =
  | keyof typeof HORIZONTAL_GRADIENTS
  | keyof typeof VERTICAL_GRADIENTS
  | keyof typeof RADIAL_GRADIENTS
  | 'sheen';

/** Returns the fill of a material that `Materials` defines. */
export type GetFill = (material: Material) => string;

export function createFillGetter(idPrefix: string): GetFill {
  return material => `url(#${idPrefix}${material})`;
}

interface Props {
  idPrefix: string;
  /** Besides the case's lacquer. A list of pictures would otherwise hold hundreds of unused ones. */
  materials: readonly Material[];
}

/** The gradients of one drawing. All light comes from the top left. */
export const Materials = memo(function Gradients({ idPrefix, materials }: Props) {
  const getUsedEntries = (table: Record<string, GradientStops>): [string, GradientStops][] =>
    Object.entries(table).filter(([name]) => ['lacquer', ...materials].includes(name));
  return (
    <Defs>
      {getUsedEntries(HORIZONTAL_GRADIENTS).map(([name, stops]) => (
        <LinearGradient key={name} id={idPrefix + name} x1="0" y1="0" x2="1" y2="0">
          {renderGradientStops(stops)}
        </LinearGradient>
      ))}
      {getUsedEntries(VERTICAL_GRADIENTS).map(([name, stops]) => (
        <LinearGradient key={name} id={idPrefix + name} x1="0" y1="0" x2="0" y2="1">
          {renderGradientStops(stops)}
        </LinearGradient>
      ))}
      {getUsedEntries(RADIAL_GRADIENTS).map(([name, stops]) => (
        <RadialGradient key={name} id={idPrefix + name} cx="36%" cy="30%" r="74%">
          {renderGradientStops(stops)}
        </RadialGradient>
      ))}
      {materials.includes('sheen') && (
        <LinearGradient id={`${idPrefix}sheen`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={materialColors.highlight} stopOpacity={0.3} />
          <Stop offset={0.2} stopColor={materialColors.highlight} stopOpacity={0} />
          <Stop offset={0.66} stopColor={materialColors.pin} stopOpacity={0} />
          <Stop offset={1} stopColor={materialColors.pin} stopOpacity={0.42} />
        </LinearGradient>
      )}
    </Defs>
  );
});
