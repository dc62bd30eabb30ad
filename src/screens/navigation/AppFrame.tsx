import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayoutProvider, useLayout } from '../../context/LayoutProvider';
import { useDeferredSelector } from '../../context/useDeferredSelector';
import { selectIsSidebarOpen } from '../../modules/settings/settingsSlice';
import { getSidebarWidth, Sidebar } from './Sidebar';
import { Tabs } from './Tabs';

const SIDEBAR_MIN_WINDOW_WIDTH = 720;

/** The tabs, with Theory as a sidebar when the window is large enough. */
export function AppFrame(): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, isShort } = useLayout();
  // The sidebar starts to move at once, and every tab is laid out again while it does.
  const isSidebarOpen = useDeferredSelector(selectIsSidebarOpen);
  const hasSidebar = !isShort && width >= SIDEBAR_MIN_WINDOW_WIDTH;
  const sidebarWidth = hasSidebar ? getSidebarWidth(width, isSidebarOpen) : 0;

  return (
    <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View role="main" style={[styles.tabs, { paddingTop: insets.top }]}>
        <LayoutProvider width={width - sidebarWidth} height={height}>
          <Tabs hasTheoryTab={!hasSidebar} />
        </LayoutProvider>
      </View>
      {hasSidebar && <Sidebar />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  tabs: { flex: 1, overflow: 'hidden' },
});
