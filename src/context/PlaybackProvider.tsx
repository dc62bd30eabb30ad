import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Transport } from '../modules/playback/transport';
import { useShowMessage } from './MessageProvider';
import { useServices } from './ServicesContext';
import { useAppSelector, useAppStore, type AppState } from './store';
import { useRequiredContext } from './useRequiredContext';

interface Playback {
  readonly transport: Transport<AppState>;
  /** The audible position in beats, updated every frame. null while stopped. */
  readonly position: SharedValue<number | null>;
}

const PlaybackContext = createContext<Playback | null>(null);

/** Copies the audio clock to `position` on the UI thread. Mounted only during playback. */
function ClockReader({ position }: Pick<Playback, 'position'>): null {
  const { getClock } = useServices().audioEngine;
  useFrameCallback(() => {
    const clock = getClock();
    position.set(clock.isPlaying ? clock.positionBeats : null);
  });
  useEffect(() => () => position.set(null), [position]);
  return null;
}

export function PlaybackProvider({ children }: PropsWithChildren): ReactElement {
  const { audioEngine } = useServices();
  const store = useAppStore();
  const isPlaying = useAppSelector(state => state.playback.status === 'playing');
  const position = useSharedValue<number | null>(null);
  const showMessage = useShowMessage();
  const playback = useMemo(() => {
    const reportLoadFailure = (): void =>
      showMessage('An instrument could not be loaded. Stop and play to try again.');
    return { transport: new Transport<AppState>(audioEngine, store, reportLoadFailure), position };
  }, [audioEngine, store, position, showMessage]);
  useEffect(() => playback.transport.connect(), [playback]);

  return (
    <PlaybackContext value={playback}>
      {isPlaying && <ClockReader position={position} />}
      {children}
    </PlaybackContext>
  );
}

export function usePlayback(): Playback {
  return useRequiredContext(PlaybackContext, 'PlaybackProvider');
}
