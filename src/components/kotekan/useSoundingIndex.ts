import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { PlaybackPosition } from '../../context/usePlaybackPosition';

/** null while stopped, or while the position is outside the span. */
export type SoundingIndex = DerivedValue<number | null>;

/** Returns which of `stepCount` equal steps of a span of beats is sounding, on the UI thread. */
export function useSoundingIndex(
  position: PlaybackPosition,
  { startBeat, beatCount }: { readonly startBeat: number; readonly beatCount: number },
  stepCount: number,
): SoundingIndex {
  return useDerivedValue(() => {
    const beats = position.get();
    if (beats === null || beats < startBeat || beats >= startBeat + beatCount) {
      return null;
    }
    return Math.floor(((beats - startBeat) / beatCount) * stepCount);
  });
}
