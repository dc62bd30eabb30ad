import { useCallback, type ReactElement } from 'react';
import { useAppSelector, useAppStore } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { getStepSamples, getTrackName, type Step } from '../../modules/composition/track';
import { selectSelection, selectTracks } from '../../modules/editor/editorSelectors';
import { selectionCleared } from '../../modules/editor/editorSlice';
import { enterStep } from '../../modules/editor/stepThunks';
import type { Sample } from '../../modules/instruments/samples';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { Keypad } from '../grid/Keypad';

interface Props {
  /** Sounds an entered note. Memoize it. */
  playSample: (sample: Sample, gain: number) => void;
}

/** The keypad of the selected step. It closes at once, and otherwise changes with `TrackList`. */
export function SelectionKeypad({ playSample }: Props): ReactElement | null {
  const { dispatch, getState } = useAppStore();
  const hasSelection = useAppSelector(state => selectSelection(state) !== null);
  const selection = useDeferredSelector(selectSelection);
  const tracks = useDeferredSelector(selectTracks);
  const cycle = useDeferredSelector(selectCycleShape);
  const tuning = useDeferredSelector(selectTuning);

  const shownInstrument = selection?.track.instrument;
  const playAndEnterStep = useCallback(
    (step: Step) => {
      const track = selectSelection(getState())?.track;
      // The keys can still be those of the previously selected track.
      if (!track || track.instrument !== shownInstrument) {
        return;
      }
      const samples = step ? getStepSamples(track, step, selectTuning(getState())) : [];
      samples.forEach(sample => playSample(sample, 1 / Math.sqrt(samples.length)));
      dispatch(enterStep(step));
    },
    [dispatch, getState, playSample, shownInstrument],
  );

  if (!hasSelection || !selection) {
    return null;
  }
  return (
    <Keypad
      key={selection.track.id}
      {...selection}
      trackName={getTrackName(tracks, selection.track)}
      cycle={cycle}
      tuning={tuning}
      onEnter={playAndEnterStep}
      onDone={() => dispatch(selectionCleared())}
    />
  );
}
