import { useCallback } from 'react';
import { useSamplePlayer } from '../../context/useSamplePlayer';
import { getStepSamples, type Step, type Track } from '../../modules/composition/track';
import type { Tuning } from '../../modules/instruments/tuning';

/** Returns a function that sounds a step once, with its track's octave, stroke and doubling. */
export function useStepPlayer(): (track: Track, step: Step, tuning: Tuning) => void {
  const playSample = useSamplePlayer();
  return useCallback(
    (track, step, tuning) => {
      const samples = step ? getStepSamples(track, step, tuning) : [];
      samples.forEach(sample => playSample(sample, 1 / Math.sqrt(samples.length)));
    },
    [playSample],
  );
}
