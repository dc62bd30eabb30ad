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

/** Copies a value from the UI thread, and renders the component whenever it changes. */
function useRenderedValue<Value>(derivedValue: DerivedValue<Value | null>): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useAnimatedReaction(
    () => derivedValue.get(),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setValue, current);
      }
    },
  );
  return value;
}

/**
 * Returns the index of the sounding step, counting steps of `stepBeatCount` beats. The component
 * renders once per step, so keep it small; prefer an animated style where one will do.
 */
export function usePlaybackStep(position: PlaybackPosition, stepBeatCount = 1): number | null {
  const stepIndex = useDerivedValue(() => {
    const beats = position.get();
    return beats === null ? null : Math.floor(beats / stepBeatCount);
  });
  return useRenderedValue(stepIndex);
}

/** Returns whether the position is before beat 0, or null while stopped. */
export function useIsInLeadIn(position: PlaybackPosition): boolean | null {
  const isInLeadIn = useDerivedValue(() => {
    const beats = position.get();
    return beats === null ? null : beats < 0;
  });
  return useRenderedValue(isInLeadIn);
}
