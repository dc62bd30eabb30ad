import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../context/store';
import { selectComposition } from '../modules/composition/compositionSlice';
import { setTempo } from '../modules/editor/compositionThunks';
import { TempoControl } from './TempoControl';

/** The open composition's tempo. It subscribes by itself, so that the bar around it does not. */
export const CompositionTempo = memo(function Tempo() {
  const dispatch = useAppDispatch();
  const tempo = useAppSelector(state => selectComposition(state).tempo);
  return (
    <TempoControl
      tempo={tempo}
      onChange={(next, gestureId) => dispatch(setTempo(next, gestureId))}
    />
  );
});
