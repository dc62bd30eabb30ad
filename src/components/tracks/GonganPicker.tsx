import { useCallback, useEffect, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { usePlaybackStep, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { selectGonganIndex, selectIsFollowingPlayback } from '../../modules/editor/editorSelectors';
import { gonganChosen, gonganFollowed, gonganUnpinned } from '../../modules/editor/editorSlice';
import { GonganChips } from './GonganChips';

/** Chooses the shown gongan, and turns to the sounding one while the view follows playback. */
export function GonganPicker({ position }: { position: PlaybackPosition }): ReactElement {
  const dispatch = useAppDispatch();
  const shape = useAppSelector(selectCycleShape);
  const gonganCount = useAppSelector(state => selectComposition(state).gonganCount);
  const gonganIndex = useAppSelector(selectGonganIndex);
  const isFollowing = useAppSelector(selectIsFollowingPlayback);
  const soundingIndex = usePlaybackStep(position, shape.beats);

  const followedIndex = isFollowing ? soundingIndex : null;
  useEffect(() => {
    if (followedIndex !== null) {
      dispatch(gonganFollowed(followedIndex));
    }
  }, [dispatch, followedIndex]);

  const showGongan = useCallback(
    (index: number, isSounding: boolean) => {
      dispatch(gonganChosen(index));
      if (isSounding) {
        dispatch(gonganUnpinned());
      }
    },
    [dispatch],
  );

  return (
    <GonganChips
      gonganCount={gonganCount}
      shownIndex={followedIndex ?? gonganIndex}
      soundingIndex={soundingIndex}
      onPress={showGongan}
    />
  );
}
