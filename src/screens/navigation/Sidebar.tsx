import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenErrorBoundary } from '../../components/ScreenErrorBoundary';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { LayoutProvider, useLayout } from '../../context/LayoutProvider';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectIsSidebarOpen, settingsChanged } from '../../modules/settings/settingsSlice';
import { clamp } from '../../utils/math';
import { TheorySidebar } from '../theory/TheorySidebar';

const COLLAPSED_WIDTH = 60;

export function getSidebarWidth(windowWidth: number, isOpen: boolean): number {
  return isOpen ? Math.round(clamp(windowWidth * 0.3, 320, 380)) : COLLAPSED_WIDTH;
}

/** Theory beside the tabs on a tablet. Collapsed, it is a rail with one button. */
export function Sidebar(): ReactElement {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(selectIsSidebarOpen);
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const width = getSidebarWidth(layout.width, isOpen);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, { duration: 220 }) }));
  const setIsOpen = (sidebarOpen: boolean): void => {
    dispatch(settingsChanged({ sidebarOpen }));
  };

  return (
    <Animated.View role="complementary" aria-label="Theory" style={[styles.sidebar, widthStyle]}>
      <View
        style={[styles.content, { width, paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        {isOpen ? (
          <LayoutProvider width={width} height={layout.height}>
            <ScreenErrorBoundary>
              <TheorySidebar onCollapse={() => setIsOpen(false)} />
            </ScreenErrorBoundary>
          </LayoutProvider>
        ) : (
          <Touchable label="Show Theory" onPress={() => setIsOpen(true)} style={styles.rail}>
            <BookOpen size={22} color={colors.secondaryText} strokeWidth={1.8} />
            <Text variant="caption" color={colors.secondaryText} maxFontSizeMultiplier={1.2}>
              Theory
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.sidebar,
  },
  content: { flex: 1 },
  rail: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.md },
});
