import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { SelectionKeypad } from '../../components/tracks/SelectionKeypad';
import { useBackButton } from '../../components/useBackButton';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useSamplePlayer } from '../../context/useSamplePlayer';
import { selectSelection } from '../../modules/editor/editorSelectors';
import { selectionCleared } from '../../modules/editor/editorSlice';
import { loadInstruments } from '../../modules/playback/playbackSlice';

/** The keypad on the app's engine. Android's Back button closes it. */
export function KeypadDock(): ReactElement {
  const dispatch = useAppDispatch();
  const instrument = useAppSelector(state => selectSelection(state)?.track.instrument);
  const playSample = useSamplePlayer();
  const isFocused = useIsFocused();

  // Loads ahead, so that the first key sounds at once.
  useEffect(() => {
    if (instrument) {
      void dispatch(loadInstruments([instrument]));
    }
  }, [dispatch, instrument]);
  useBackButton(() => dispatch(selectionCleared()), isFocused && instrument !== undefined);

  return <SelectionKeypad playSample={playSample} />;
}
