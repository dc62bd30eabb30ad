import type { TextStyle } from 'react-native';
import type { Stroke } from '../modules/cycle/cycleShape';
import { INSTRUMENTS, type InstrumentId } from '../modules/instruments/instruments';

export const colors = {
  background: '#13100D',
  sidebar: '#181410',
  surface: '#1E1A16',
  raised: '#2A241E',
  border: '#3A322A',
  selected: '#4A4035',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  text: '#F6EEDF',
  secondaryText: '#B0A490',
  textOnAccent: '#221603',
  accent: '#EDBB5F',
  accentTint: '#33270F',
  danger: '#F2896A',
  dangerTint: '#381C14',
  teal: '#5CC9B6',
  violet: '#B9A0F5',
  green: '#A5CF72',
  polos: '#F5B04A',
  sangsih: '#6DB8F7',
  trim: '#D9A64E',
} as const;

export const strokeColors: Record<Stroke, string> = {
  gong: colors.accent,
  kenong: colors.danger,
  kempul: colors.teal,
  kethuk: '#C9C0B0',
};

const FAMILY_COLORS = {
  saron: colors.accent,
  bonang: colors.sangsih,
  gender: colors.teal,
  gambang: colors.violet,
  gong: colors.danger,
  kendhang: colors.green,
};

export function getInstrumentColor(instrument: InstrumentId): string {
  return FAMILY_COLORS[INSTRUMENTS[instrument].family];
}

export type GradientStops = readonly (readonly [offset: number, color: string])[];

export const gradients = {
  bronzeBar: [
    [0, '#7A5220'],
    [0.22, '#D6A452'],
    [0.45, '#F7DFA4'],
    [0.7, '#CD9743'],
    [1, '#6B4518'],
  ],
  kettle: [
    [0, '#F3D697'],
    [0.55, '#BE8838'],
    [1, '#523310'],
  ],
  boss: [
    [0, '#FFF6DA'],
    [0.5, '#E6B860'],
    [1, '#7A4E18'],
  ],
  darkGong: [
    [0, '#4A3823'],
    [1, '#1C140B'],
  ],
  lacquer: [
    [0, '#7C211C'],
    [1, '#43100F'],
  ],
} as const satisfies Record<string, GradientStops>;

/** Each weight is its own family, so never set `fontWeight`. */
export const fonts = {
  title: 'Fraunces-SemiBold',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.title, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.title, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { cell: 9, field: 14, card: 18, sheet: 26, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The most that the system's text size enlarges a label inside a fixed-size control. */
export const CONTROL_FONT_SCALE = 1.3;
