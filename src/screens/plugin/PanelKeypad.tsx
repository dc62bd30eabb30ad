import type { ReactElement } from 'react';
import { Keypad } from '../../components/grid/Keypad';
import { playStep } from '../../components/grid/useStepPlayer';
import { usePanelDispatch, usePanelSelector, usePanelServices } from '../../context/PanelContext';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { getTrackName, type Step } from '../../modules/composition/track';
import { selectSelection, selectTracks } from '../../modules/editor/editorSelectors';
import { selectionCleared } from '../../modules/editor/editorSlice';
import { enterStep } from '../../modules/editor/stepThunks';
import { selectTuning } from '../../modules/settings/settingsSlice';

/** Shows the keypad while a step is selected. Its notes sound through the host's track. */
export function PanelKeypad(): ReactElement | null {
  const { instance } = usePanelServices();
  const dispatch = usePanelDispatch();
  const tuning = usePanelSelector(selectTuning);
  const cycle = usePanelSelector(selectCycleShape);
  const tracks = usePanelSelector(selectTracks);
  const selection = usePanelSelector(selectSelection);
  if (!selection) {
    return null;
  }

  const { track } = selection;
  const playAndEnterStep = (step: Step): void => {
    playStep(track, step, tuning, (sample, gain) => instance.playSample(sample.id, gain));
    dispatch(enterStep(step));
  };
  return (
    <Keypad
      key={track.id}
      {...selection}
      trackName={getTrackName(tracks, track)}
      cycle={cycle}
      tuning={tuning}
      onEnter={playAndEnterStep}
      onDone={() => dispatch(selectionCleared())}
    />
  );
}
