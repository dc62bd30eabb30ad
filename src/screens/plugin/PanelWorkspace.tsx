import { memo, useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../components/theme';
import { SelectionKeypad } from '../../components/tracks/SelectionKeypad';
import { CycleWheel } from '../../components/wheel/CycleWheel';
import { LayoutProvider, useLayout } from '../../context/LayoutProvider';
import { usePanelSelector, usePanelServices } from '../../context/PanelContext';
import type { PlaybackPosition } from '../../context/usePlaybackPosition';
import { selectCycleShape } from '../../modules/composition/selectCycleShape';
import type { Sample } from '../../modules/instruments/samples';
import { clamp } from '../../utils/math';
import { InstanceOptions } from './InstanceOptions';
import { HEADER_HEIGHT, PanelHeader } from './PanelHeader';
import { PanelTracks } from './PanelTracks';
import { SyncSwitch } from './SyncSwitch';
import { useInstancePosition } from './useInstancePosition';

const SIDEBAR_MIN_PANEL_WIDTH = 700;
const SIDEBAR_WIDTH = 284;
const WHEEL_SIZE_RANGE = [116, 244] as const;

function Sidebar({ position }: { position: PlaybackPosition }): ReactElement {
  const { height } = useLayout();
  const cycle = usePanelSelector(selectCycleShape);
  return (
    <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
      <View style={styles.wheel}>
        <CycleWheel
          cycle={cycle}
          size={clamp(Math.round(height * 0.4), ...WHEEL_SIZE_RANGE)}
          position={position}
        />
      </View>
      <SyncSwitch />
      <InstanceOptions />
    </ScrollView>
  );
}

/** The panel with a composition. A narrow one has a sheet and a small wheel for its sidebar. */
export const PanelWorkspace = memo(function Workspace(props: { onChooseComposition: () => void }) {
  const { width, height } = useLayout();
  const position = useInstancePosition();
  const { instance } = usePanelServices();
  const playSample = useCallback(
    (sample: Sample, gain: number) => instance.playSample(sample.id, gain),
    [instance],
  );
  const hasSidebar = width >= SIDEBAR_MIN_PANEL_WIDTH;

  return (
    <>
      <PanelHeader isCompact={!hasSidebar} position={position} {...props} />
      <View style={styles.body}>
        {hasSidebar && <Sidebar position={position} />}
        <View style={styles.editor}>
          <LayoutProvider
            width={hasSidebar ? width - SIDEBAR_WIDTH : width}
            height={height - HEADER_HEIGHT}
          >
            <PanelTracks hasSyncRow={!hasSidebar} position={position} />
            <SelectionKeypad playSample={playSample} />
          </LayoutProvider>
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  sidebar: {
    flexGrow: 0,
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.sidebar,
  },
  sidebarContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  wheel: { alignItems: 'center' },
  editor: { flex: 1 },
});
