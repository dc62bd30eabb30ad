import { useState } from 'react';
import { useAnimatedReaction, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { selectTransportStatus } from '../modules/playback/playbackSlice';
import { usePlayback } from './PlaybackProvider';
import { useAppSelector } from './store';

/** The audible position in the schedule, in beats. null while stopped. */
export type PlaybackPosition = DerivedValue<number | null>;

/**
 * Returns the position for animations. It is null unless `sourceId` holds the transport and the
 * caller is visible, so that a hidden tab does no work per frame.
 */
export function usePlaybackPosition(sourceId: string, { isVisible = true } = {}): PlaybackPosition {
  const { position } = usePlayback();
  const isPlaying = useAppSelector(state => selectTransportStatus(state, sourceId) === 'playing');
  return useDerivedValue(() => (isPlaying && isVisible ? position.get() : null));
}

/**
 * Returns the index of the sounding step, counting steps of `stepBeatCount` beats. The component
 * renders once per step, so keep it small; prefer an animated style where one will do.
 */
export function usePlaybackStep(position: PlaybackPosition, stepBeatCount = 1): number | null {
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const beats = position.get();
      return beats === null ? null : Math.floor(beats / stepBeatCount);
    },
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setStepIndex, current);
      }
    },
  );
  return stepIndex;
}
