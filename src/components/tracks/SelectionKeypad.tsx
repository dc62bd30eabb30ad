import { useCallback, type ReactElement } from 'react';
import { useAppSelector, useAppStore } from '../../context/store';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { getStepSamples, getTrackName, type Step } from '../../modules/composition/track';
import {
  selectSelection,
  selectTracks,
  type Selection,
} from '../../modules/editor/editorSelectors';
import { selectionCleared } from '../../modules/editor/editorSlice';
import { enterStep } from '../../modules/editor/stepThunks';
import type { Sample } from '../../modules/instruments/samples';
import { selectTuning } from '../../modules/settings/settingsSlice';
import { Keypad } from '../grid/Keypad';

interface Props {
  /** Sounds an entered note. Memoize it. */
  playSample: (sample: Sample, gain: number) => void;
}

/**
 * Within one track, the selection changes together with `TrackList`. Another track shows at once,
 * because the next tap needs its keys.
 */
function useShownSelection(): Selection | null {
  const deferred = useDeferredSelector(selectSelection);
  return useAppSelector(state => {
    const current = selectSelection(state);
    if (!current || !deferred) {
      return null;
    }
    const { id, instrument } = current.track;
    return id === deferred.track.id && instrument === deferred.track.instrument
      ? deferred
      : current;
  });
}

/** Shows the keypad while a step is selected. */
export function SelectionKeypad({ playSample }: Props): ReactElement | null {
  const { dispatch, getState } = useAppStore();
  const selection = useShownSelection();
  const trackName = useAppSelector(state =>
    selection ? getTrackName(selectTracks(state), selection.track) : '',
  );
  const cycle = useDeferredSelector(selectCycleShape);
  const tuning = useDeferredSelector(selectTuning);

  const playAndEnterStep = useCallback(
    (step: Step) => {
      const track = selectSelection(getState())?.track;
      if (!track) {
        return;
      }
      const samples = step ? getStepSamples(track, step, selectTuning(getState())) : [];
      samples.forEach(sample => playSample(sample, 1 / Math.sqrt(samples.length)));
      dispatch(enterStep(step));
    },
    [dispatch, getState, playSample],
  );

  if (!selection) {
    return null;
  }
  return (
    <Keypad
      key={selection.track.id}
      {...selection}
      trackName={trackName}
      cycle={cycle}
      tuning={tuning}
      onEnter={playAndEnterStep}
      onDone={() => dispatch(selectionCleared())}
    />
  );
}
