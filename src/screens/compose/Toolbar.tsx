import BellOff from 'lucide-react-native/icons/bell-off';
import Dices from 'lucide-react-native/icons/dices';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompositionTempo } from '../../components/CompositionTempo';
import { HistoryButton } from '../../components/HistoryButton';
import { PlayButton } from '../../components/PlayButton';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { isNarrowLayout } from '../../components/tracks/trackLayout';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import { selectComposition } from '../../modules/composition/compositionSlice';
import { toggleBaseMuted } from '../../modules/editor/compositionThunks';
import { selectHasTracks } from '../../modules/editor/editorSelectors';
import { gonganUnpinned } from '../../modules/editor/editorSlice';
import { randomizeTracks } from '../../modules/editor/trackThunks';
import { ToolButton } from './ToolButton';
import { useNeedsShortLabels } from './useNeedsShortLabels';

interface Props {
  transport: TransportControls;
  isInHeader: boolean;
}

const EditTools = memo(function Tools() {
  const dispatch = useAppDispatch();
  const isBaseMuted = useAppSelector(state => selectComposition(state).baseMuted);
  const hasTracks = useAppSelector(selectHasTracks);
  const hasShortLabels = useNeedsShortLabels();
  return (
    <View style={styles.tools}>
      <ToolButton
        icon={BellOff}
        role="switch"
        label="Mute base"
        text={hasShortLabels ? 'Base' : undefined}
        accessibilityHint="Silences the gong, kenong, kempul and kethuk of the cycle"
        aria-checked={isBaseMuted}
        color={isBaseMuted ? colors.danger : undefined}
        onPress={() => dispatch(toggleBaseMuted())}
        style={!hasShortLabels && styles.wideTool}
      />
      <ToolButton
        icon={Dices}
        label={hasShortLabels ? 'Dice' : 'Random'}
        description="Randomizes all tracks"
        disabled={!hasTracks}
        isSlow
        onPress={() => dispatch(randomizeTracks(Math.random))}
      />
      <HistoryButton command="undo" buttonComponent={ToolButton} />
      <HistoryButton command="redo" buttonComponent={ToolButton} />
    </View>
  );
});

export const Toolbar = memo(function ComposeToolbar({ transport, isInHeader }: Props) {
  const dispatch = useAppDispatch();
  const pane = useLayout();
  const isNarrow = isNarrowLayout(pane);

  const togglePlayback = (): void => {
    dispatch(gonganUnpinned());
    transport.toggle();
  };

  return (
    <View
      style={[
        styles.toolbar,
        isInHeader ? styles.inHeader : styles.docked,
        isNarrow && styles.narrow,
      ]}
    >
      <PlayButton
        subject="composition"
        status={transport.status}
        size={isNarrow || pane.isShort ? MIN_TOUCH_SIZE : undefined}
        onPress={togglePlayback}
      />
      <CompositionTempo />
      <EditTools />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  docked: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  inHeader: { width: 400 },
  narrow: { gap: spacing.xs, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
  wideTool: { flexGrow: 1.25 },
  tools: { flex: 1, flexDirection: 'row', maxWidth: 300 },
});
