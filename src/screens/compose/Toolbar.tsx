import BellOff from 'lucide-react-native/icons/bell-off';
import Dices from 'lucide-react-native/icons/dices';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { TempoControl } from '../../components/TempoControl';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { isNarrowLayout } from '../../components/tracks/trackLayout';
import { useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import type { TransportControls } from '../../context/useTransport';
import {
  editRedone,
  editUndone,
  selectComposition,
} from '../../modules/composition/compositionSlice';
import { setTempo, toggleBaseMuted } from '../../modules/editor/compositionThunks';
import { selectHasTracks } from '../../modules/editor/editorSelectors';
import { gonganUnpinned } from '../../modules/editor/editorSlice';
import { randomizeTracks } from '../../modules/editor/trackThunks';
import { ToolButton } from './ToolButton';
import { useNeedsShortLabels } from './useNeedsShortLabels';

interface Props {
  transport: TransportControls;
  isInHeader: boolean;
}

// These controls subscribe for themselves, so that an edit does not render the whole toolbar.

const CompositionTempo = memo(function Tempo() {
  const dispatch = useAppDispatch();
  const tempo = useAppSelector(state => selectComposition(state).tempo);
  return (
    <TempoControl
      tempo={tempo}
      onChange={(next, gestureId) => dispatch(setTempo(next, gestureId))}
    />
  );
});

function UndoButton(): ReactElement {
  const dispatch = useAppDispatch();
  const editLabel = useAppSelector(state => state.composition.undoEntries.at(-1)?.label);
  return (
    <ToolButton
      icon={Undo2}
      label="Undo"
      accessibilityHint={editLabel}
      disabled={editLabel === undefined}
      onPress={() => dispatch(editUndone())}
    />
  );
}

function RedoButton(): ReactElement {
  const dispatch = useAppDispatch();
  const editLabel = useAppSelector(state => state.composition.redoEntries.at(-1)?.label);
  return (
    <ToolButton
      icon={Redo2}
      label="Redo"
      accessibilityHint={editLabel}
      disabled={editLabel === undefined}
      onPress={() => dispatch(editRedone())}
    />
  );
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
      <UndoButton />
      <RedoButton />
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
