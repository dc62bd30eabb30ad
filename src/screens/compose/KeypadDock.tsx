import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, type ReactElement } from 'react';
import { Keypad } from '../../components/grid/Keypad';
import { useStepPlayer } from '../../components/grid/useStepPlayer';
import { useBackButton } from '../../components/useBackButton';
import { useAppSelector, useAppStore } from '../../context/store';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { getTrackName, type Step } from '../../modules/composition/track';
import { selectSelection, selectTracks } from '../../modules/editor/editorSelectors';
import { selectionCleared } from '../../modules/editor/editorSlice';
import { enterStep } from '../../modules/editor/stepThunks';
import { loadInstruments } from '../../modules/playback/playbackSlice';
import { selectTuning } from '../../modules/settings/settingsSlice';

/** Shows the keypad while a step is selected. */
export function KeypadDock(): ReactElement | null {
  const { dispatch, getState } = useAppStore();
  const selection = useAppSelector(selectSelection);
  const tracks = useAppSelector(selectTracks);
  const cycle = useAppSelector(selectCycleShape);
  const tuning = useAppSelector(selectTuning);
  const playStep = useStepPlayer();
  const isFocused = useIsFocused();
  // The keypad opens together with the track's large cells, which render at low priority.
  const isOpen = useDeferredValue(selection !== null);

  // Loads ahead, so that the first key sounds at once.
  const instrument = selection?.track.instrument;
  useEffect(() => {
    if (instrument) {
      void dispatch(loadInstruments([instrument]));
    }
  }, [dispatch, instrument]);

  const playAndEnterStep = useCallback(
    (step: Step) => {
      const track = selectSelection(getState())?.track;
      if (track) {
        playStep(track, step, selectTuning(getState()));
        dispatch(enterStep(step));
      }
    },
    [dispatch, getState, playStep],
  );

  const closeKeypad = (): void => {
    dispatch(selectionCleared());
  };
  useBackButton(closeKeypad, isFocused && selection !== null);

  if (!selection || !isOpen) {
    return null;
  }
  return (
    <Keypad
      key={selection.track.id}
      track={selection.track}
      trackName={getTrackName(tracks, selection.track)}
      stepIndex={selection.stepIndex}
      cycle={cycle}
      tuning={tuning}
      onEnter={playAndEnterStep}
      onDone={closeKeypad}
    />
  );
}
