import {
  BounceError,
  type AudioEngine,
  type BounceOptions,
  type BounceRequest,
  type PlaybackEndReason,
} from '../playback/audioEngine';
import { encodeSchedule } from '../playback/encodeSchedule';
import type { Spec } from './NativeAudioEngine';

type WorkletFunctions = Pick<AudioEngine, 'playSample' | 'getClock'>;

export function createPhoneAudioEngine(nativeEngine: Spec): AudioEngine {
  // These stay unwrapped: a worklet can call a host function, but not a JavaScript closure.
  const { playSample, getClock } = nativeEngine.createWorkletFunctions() as WorkletFunctions;
  const endListeners = new Set<(reason: PlaybackEndReason) => void>();
  let latestPlaybackId = 0;
  let latestBounceId = 0;

  nativeEngine.setPlaybackEndListener((playbackId, isInterrupted) => {
    // The event is asynchronous, so a later start or stop can overtake it.
    if (playbackId === latestPlaybackId) {
      [...endListeners].forEach(listener => listener(isInterrupted ? 'interrupted' : 'finished'));
    }
  });

  async function bounceToFile(
    { schedule, frameCount, fadeFrameCount, outputs }: BounceRequest,
    { onProgress, signal }: BounceOptions = {},
  ): Promise<void> {
    if (signal?.aborted) {
      throw new BounceError('CANCELLED', 'signal was aborted before the bounce started');
    }
    const bounceId = ++latestBounceId;
    const cancelBounce = (): void => nativeEngine.cancelBounce(bounceId);
    signal?.addEventListener('abort', cancelBounce);
    let failure;
    try {
      failure = await nativeEngine.bounceToFiles(
        bounceId,
        encodeSchedule(schedule).buffer,
        frameCount,
        fadeFrameCount,
        outputs,
        fraction => onProgress?.(fraction),
      );
    } catch (error) {
      throw new BounceError('FAILED', String(error));
    } finally {
      signal?.removeEventListener('abort', cancelBounce);
    }
    if (failure) {
      throw new BounceError(failure.code, failure.message);
    }
  }

  return {
    playSample,
    getClock,
    bounceToFile,
    loadSamples: instruments => nativeEngine.loadInstruments(instruments),
    scheduleEvents: schedule => nativeEngine.scheduleEvents(encodeSchedule(schedule).buffer),

    startPlayback(schedule) {
      const playbackId = latestPlaybackId + 1;
      nativeEngine.startPlayback(playbackId, encodeSchedule(schedule).buffer);
      latestPlaybackId = playbackId;
    },

    stopPlayback() {
      nativeEngine.stopPlayback();
      latestPlaybackId++;
    },

    addPlaybackEndListener(listener) {
      endListeners.add(listener);
      return () => {
        endListeners.delete(listener);
      };
    },
  };
}
