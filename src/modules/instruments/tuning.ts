export const TUNINGS = ['pelog', 'slendro'] as const;

export type Tuning = (typeof TUNINGS)[number];

export const TUNING_NAMES: Record<Tuning, string> = { pelog: 'Pélog', slendro: 'Sléndro' };

export const TUNING_DEGREES: Record<Tuning, readonly number[]> = {
  pelog: [1, 2, 3, 4, 5, 6, 7],
  slendro: [1, 2, 3, 5, 6],
};
