import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../cycle/haptics';

export const phoneHaptics: Haptics = {
  playTick: () => trigger('impactLight'),
};
