import { useMemo } from 'react';

import { usePlayback } from '../../context/PlaybackProvider';
import { useAppStore } from '../../context/store';
import { usePlaybackPosition, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { useTransport, type TransportControls } from '../../context/useTransport';
import { createExampleSelector, type ExampleId } from '../../modules/theory/examples';

const SOURCE_ID_PREFIX = 'theory:';

/**
 * Controls an example. It outlives its view, because a resize remounts the article when Theory
 * moves between the tab and the sidebar. Whatever hides the article calls `useStopExample`.
 */
export function useExample(exampleId: ExampleId): TransportControls {
  const selectSchedule = useMemo(() => createExampleSelector(exampleId), [exampleId]);
  return useTransport(SOURCE_ID_PREFIX + exampleId, selectSchedule, { stopsOnUnmount: false });
}

export function useExamplePosition(exampleId: ExampleId): PlaybackPosition {
  return usePlaybackPosition(SOURCE_ID_PREFIX + exampleId);
}

/** Returns a function that stops playback if an example holds the transport. */
export function useStopExample(): () => void {
  const { transport } = usePlayback();
  const store = useAppStore();
  return () => {
    if (store.getState().playback.sourceId?.startsWith(SOURCE_ID_PREFIX)) {
      transport.stop();
    }
  };
}
