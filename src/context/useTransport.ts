import { useCallback, useEffect, useMemo } from 'react';
import { selectTransportStatus, type TransportStatus } from '../modules/playback/playbackSlice';
import type { ScheduleSelector } from '../modules/playback/transport';
import { useShowMessage } from './MessageProvider';
import { usePlayback } from './PlaybackProvider';
import { useAppSelector, type AppState } from './store';

export interface TransportControls {
  readonly status: TransportStatus;
  readonly start: () => void;
  readonly stop: () => void;
  readonly toggle: () => void;
}

/**
 * Controls the app's one transport for `sourceId`. While it plays, the engine follows both the
 * store and a changed `selectSchedule`.
 */
export function useTransport(
  sourceId: string,
  selectSchedule: ScheduleSelector<AppState>,
  { stopsOnUnmount = true } = {},
): TransportControls {
  const { transport } = usePlayback();
  const showMessage = useShowMessage();
  const status = useAppSelector(state => selectTransportStatus(state, sourceId));

  const start = useCallback(async () => {
    if (!(await transport.start(sourceId, selectSchedule))) {
      showMessage('The instruments could not be loaded. Press Play to try again.');
    }
  }, [transport, sourceId, selectSchedule, showMessage]);
  const stop = useCallback(() => transport.stop(sourceId), [transport, sourceId]);

  useEffect(
    () => transport.update(sourceId, selectSchedule),
    [transport, sourceId, selectSchedule],
  );
  useEffect(() => (stopsOnUnmount ? stop : undefined), [stop, stopsOnUnmount]);

  return useMemo(
    () => ({ status, start, stop, toggle: status === 'stopped' ? start : stop }),
    [status, start, stop],
  );
}
