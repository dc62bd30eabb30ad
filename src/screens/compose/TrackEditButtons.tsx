import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { MAX_TRACK_COUNT } from '../../modules/composition/composition';
import { editComposition } from '../../modules/composition/compositionSlice';
import { clearSteps, countNotes } from '../../modules/composition/editTrack';
import { duplicateTrack, moveTrack, removeTrack } from '../../modules/composition/editTracks';
import { selectTracks } from '../../modules/editor/editorSelectors';
import { editTrack } from '../../modules/editor/trackThunks';
import type { TrackSheetProps } from './composeSheet';
import { ToolButton } from './ToolButton';
import { useUndoMessage } from './useUndoMessage';

/** Moves, duplicates, clears or removes a track. Moving leaves the sheet open, to move again. */
export function TrackEditButtons({ track, name, onClose }: TrackSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showUndoMessage = useUndoMessage();
  const tracks = useAppSelector(selectTracks);
  const index = tracks.findIndex(candidate => candidate.id === track.id);

  const moveTo = (toIndex: number): void =>
    dispatch(editComposition('Move track', composition => moveTrack(composition, index, toIndex)));
  const handleDuplicate = (): void => {
    onClose();
    dispatch(
      editComposition('Duplicate track', composition => duplicateTrack(composition, track.id)),
    );
  };
  const handleClear = (): void => {
    onClose();
    dispatch(editTrack('Clear track', track.id, clearSteps));
    showUndoMessage(`${name} cleared`);
  };
  const handleRemove = (): void => {
    onClose();
    dispatch(editComposition('Remove track', composition => removeTrack(composition, track.id)));
    showUndoMessage(`${name} removed`);
  };

  return (
    <View style={styles.buttons}>
      <ToolButton
        icon={ArrowUp}
        label="Move up"
        text="Up"
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
        style={styles.button}
      />
      <ToolButton
        icon={ArrowDown}
        label="Move down"
        text="Down"
        disabled={index === tracks.length - 1}
        onPress={() => moveTo(index + 1)}
        style={styles.button}
      />
      <ToolButton
        icon={Copy}
        label="Duplicate"
        disabled={tracks.length >= MAX_TRACK_COUNT}
        onPress={handleDuplicate}
        style={styles.button}
      />
      <ToolButton
        icon={Eraser}
        label="Clear notes"
        text="Clear"
        disabled={countNotes(track) === 0}
        onPress={handleClear}
        style={styles.button}
      />
      <ToolButton
        icon={Trash2}
        label="Remove"
        color={colors.danger}
        onPress={handleRemove}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.raised },
  button: { paddingVertical: spacing.sm + 2 },
});
