import { colors } from '../../../components/theme';
import type { Tuning } from '../../../modules/instruments/tuning';

export const TUNING_COLORS: Record<Tuning, string> = { pelog: colors.accent, slendro: colors.teal };
