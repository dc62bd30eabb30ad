import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { GonganPicker } from '../../components/tracks/GonganPicker';
import { useShowMessage } from '../../context/MessageProvider';
import { useAppSelector, useAppStore } from '../../context/store';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { MAX_COMPOSITION_BEAT_COUNT } from '../../modules/composition/composition';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { getMaxGonganCount, growComposition } from '../../modules/composition/editGongan';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import { editGongan } from '../../modules/editor/compositionThunks';
import { selectGonganIndex } from '../../modules/editor/editorSelectors';
import { gonganLoopToggled } from '../../modules/editor/editorSlice';
import type { OpenSheet } from './composeSheet';

interface Props {
  position: PlaybackPosition;
  onOpenSheet: OpenSheet;
}

/** The gongan picker, with the buttons that add, loop and edit gongan. */
export function GonganBar({ position, onOpenSheet }: Props): ReactElement {
  const { dispatch, getState } = useAppStore();
  const showMessage = useShowMessage();
  const shape = useAppSelector(selectCycleShape);
  const gonganCount = useAppSelector(state => selectComposition(state).gonganCount);
  const isLooping = useAppSelector(state => state.editor.isLoopingGongan);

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
        <GonganPicker position={position} />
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
        onPress={() =>
          onOpenSheet({ kind: 'gonganMenu', gonganIndex: selectGonganIndex(getState()) })
        }
        style={styles.menu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', height: MIN_TOUCH_SIZE },
  title: { marginRight: spacing.sm },
  gloss: { fontSize: 10.5, lineHeight: 13 },
  chips: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  loop: { marginLeft: spacing.xs },
  loopOn: { backgroundColor: colors.accentTint },
  menu: { width: 36, marginRight: -spacing.sm },
});
