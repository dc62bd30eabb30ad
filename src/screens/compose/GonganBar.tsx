import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { usePlaybackStep, type PlaybackPosition } from '../../context/usePlaybackPosition';
import { MAX_COMPOSITION_BEAT_COUNT } from '../../modules/composition/composition';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { getMaxGonganCount, growComposition } from '../../modules/composition/editGongan';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { editGongan } from '../../modules/editor/compositionThunks';
import { selectGonganIndex, selectIsFollowingPlayback } from '../../modules/editor/editorSelectors';
import {
  gonganChosen,
  gonganFollowed,
  gonganLoopToggled,
  gonganUnpinned,
} from '../../modules/editor/editorSlice';
import type { OpenSheet } from './composeSheet';
import { GonganChips } from './GonganChips';

interface Props {
  position: PlaybackPosition;
  onOpenSheet: OpenSheet;
}

/** Chooses the shown gongan, and turns to the sounding one while the view follows playback. */
export function GonganBar({ position, onOpenSheet }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showMessage = useShowMessage();
  const shape = useAppSelector(selectCycleShape);
  const gonganCount = useAppSelector(state => selectComposition(state).gonganCount);
  const gonganIndex = useAppSelector(selectGonganIndex);
  const isLooping = useAppSelector(state => state.editor.isLoopingGongan);
  const isFollowing = useAppSelector(selectIsFollowingPlayback);
  const soundingIndex = usePlaybackStep(position, shape.beats);

  useEffect(() => {
    if (isFollowing && soundingIndex !== null) {
      dispatch(gonganFollowed(soundingIndex));
    }
  }, [dispatch, isFollowing, soundingIndex]);

  const showGongan = (index: number): void => {
    dispatch(gonganChosen(index));
    if (index === soundingIndex) {
      dispatch(gonganUnpinned());
    }
  };

  const addGongan = (): void => {
    if (gonganCount >= getMaxGonganCount(shape)) {
      showMessage(`A composition holds up to ${MAX_COMPOSITION_BEAT_COUNT} beats.`);
      return;
    }
    dispatch(
      editGongan(
        'Add gongan',
        composition => growComposition(composition, shape, gonganCount + 1),
        gonganCount,
      ),
    );
  };

  const toggleLoop = (): void => {
    dispatch(gonganLoopToggled());
    showMessage(isLooping ? 'Play runs through every gongan' : 'Play loops the gongan you see');
  };

  return (
    <View style={styles.bar}>
      <View style={styles.title}>
        <Text variant="overline" color={colors.secondaryText} maxFontSizeMultiplier={1.2}>
          Gongan
        </Text>
        <Text color={colors.secondaryText} maxFontSizeMultiplier={1.2} style={styles.gloss}>
          gong cycle
        </Text>
      </View>
      <View style={styles.chips}>
        <GonganChips
          gonganCount={gonganCount}
          shownIndex={gonganIndex}
          soundingIndex={soundingIndex}
          onPress={showGongan}
        />
        <Chip label="Add gongan" text="+" onPress={addGongan} />
      </View>
      {gonganCount > 1 && (
        <IconButton
          icon={Repeat1}
          role="switch"
          label="Loop this gongan"
          aria-checked={isLooping}
          color={isLooping ? colors.accent : colors.secondaryText}
          onPress={toggleLoop}
          style={[styles.loop, isLooping && styles.loopOn]}
        />
      )}
      <IconButton
        icon={EllipsisVertical}
        label="Gongan actions"
        color={colors.secondaryText}
        onPress={() => onOpenSheet({ kind: 'gonganMenu', gonganIndex })}
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
  title: { marginRight: spacing.sm },
  gloss: { fontSize: 10.5, lineHeight: 13 },
  chips: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  loop: { marginLeft: spacing.xs },
  loopOn: { backgroundColor: colors.accentTint },
  menu: { width: 36, marginRight: -spacing.sm },
});
