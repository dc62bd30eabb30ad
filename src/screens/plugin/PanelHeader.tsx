import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HistoryButton } from '../../components/HistoryButton';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../components/theme';
import { TuningToggle } from '../../components/TuningToggle';
import { useLayout } from '../../context/LayoutProvider';
import { usePanelDispatch, usePanelSelector } from '../../context/PanelContext';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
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
      <HistoryButton command="undo" buttonComponent={IconButton} />
      {width >= REDO_MIN_WIDTH && <HistoryButton command="redo" buttonComponent={IconButton} />}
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
