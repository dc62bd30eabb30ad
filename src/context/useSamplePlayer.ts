import { useCallback } from 'react';
import type { Sample } from '../modules/instruments/samples';
import { loadInstruments, selectLoadStatus } from '../modules/playback/playbackSlice';
import { useShowMessage } from './MessageProvider';
import { useServices } from './ServicesContext';
import { useAppStore } from './store';

/** Returns a function that strikes a sample, first loading its instrument if necessary. */
export function useSamplePlayer(): (sample: Sample, gain?: number) => void {
  const { audioEngine } = useServices();
  const store = useAppStore();
  const showMessage = useShowMessage();

  return useCallback(
    async (sample, gain = 1) => {
      const isLoaded =
        selectLoadStatus(store.getState(), sample.instrument) === 'loaded' ||
        (await store.dispatch(loadInstruments([sample.instrument])));
      if (isLoaded) {
        audioEngine.playSample(sample.id, gain);
      } else {
        showMessage('The instrument could not be loaded. Tap again to retry.');
      }
    },
    [audioEngine, store, showMessage],
  );
}
