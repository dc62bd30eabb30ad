import Dices from 'lucide-react-native/icons/dices';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../components/theme';
import { TuningToggle } from '../../components/TuningToggle';
import { useLayout } from '../../context/LayoutProvider';
import { usePanelDispatch, usePanelSelector } from '../../context/PanelContext';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { editRedone, editUndone } from '../../modules/composition/compositionSlice';
import { selectHasTracks } from '../../modules/editor/editorSelectors';
import { randomizeTracks } from '../../modules/editor/trackThunks';
import { CompositionButton } from './CompositionButton';
import { PreviewButton } from './PreviewButton';

export const HEADER_HEIGHT = 56;

const REDO_MIN_WIDTH = 440;

interface Props {
  isCompact: boolean;
  position: PlaybackPosition;
  onChooseComposition: () => void;
}

export function PanelHeader({ isCompact, position, onChooseComposition }: Props): ReactElement {
  const dispatch = usePanelDispatch();
  const { width } = useLayout();
  const hasTracks = usePanelSelector(selectHasTracks);
  const undoLabel = usePanelSelector(state => state.composition.undoEntries.at(-1)?.label);
  const redoLabel = usePanelSelector(state => state.composition.redoEntries.at(-1)?.label);

  return (
    <View style={[styles.header, !isCompact && styles.wideHeader]}>
      <CompositionButton
        wheelPosition={isCompact ? position : null}
        onPress={onChooseComposition}
      />
      <IconButton
        icon={Dices}
        label="Randomize all"
        isSlow
        disabled={!hasTracks}
        onPress={() => dispatch(randomizeTracks(Math.random))}
      />
      <IconButton
        icon={Undo2}
        label="Undo"
        accessibilityHint={undoLabel}
        disabled={undoLabel === undefined}
        onPress={() => dispatch(editUndone())}
      />
      {width >= REDO_MIN_WIDTH && (
        <IconButton
          icon={Redo2}
          label="Redo"
          accessibilityHint={redoLabel}
          disabled={redoLabel === undefined}
          onPress={() => dispatch(editRedone())}
        />
      )}
      {!isCompact && <TuningToggle />}
      <PreviewButton isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideHeader: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
