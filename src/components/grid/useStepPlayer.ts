import { useCallback } from 'react';
import { useSamplePlayer } from '../../context/useSamplePlayer';
import { getStepSamples, type Step, type Track } from '../../modules/composition/track';
import type { Sample } from '../../modules/instruments/samples';
import type { Tuning } from '../../modules/instruments/tuning';

/** Sounds a step once, with its track's octave, stroke and doubling. */
export function playStep(
  track: Track,
  step: Step,
  tuning: Tuning,
  playSample: (sample: Sample, gain: number) => void,
): void {
  const samples = step ? getStepSamples(track, step, tuning) : [];
  samples.forEach(sample => playSample(sample, 1 / Math.sqrt(samples.length)));
}

/** Returns `playStep` on the app's engine. */
export function useStepPlayer(): (track: Track, step: Step, tuning: Tuning) => void {
  const playSample = useSamplePlayer();
  return useCallback(
    (track, step, tuning) => playStep(track, step, tuning, playSample),
    [playSample],
  );
}
