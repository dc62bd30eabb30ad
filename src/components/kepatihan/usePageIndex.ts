import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { usePlaybackStep, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { clamp } from '../../utils/math';

/** Returns the shown page and its setter. Playback turns to the page that it enters. */
export function usePageIndex(
  position: PlaybackPosition | undefined,
  pageBeatCount: number,
  pageCount: number,
): [number, (pageIndex: number) => void] {
  const stoppedPosition = useSharedValue<number | null>(null);
  const soundingIndex = usePlaybackStep(position ?? stoppedPosition, pageBeatCount);
  const [requestedIndex, setRequestedIndex] = useState(0);
  useEffect(() => {
    if (soundingIndex !== null) {
      setRequestedIndex(soundingIndex);
    }
  }, [soundingIndex]);
  return [clamp(requestedIndex, 0, pageCount - 1), setRequestedIndex];
}
