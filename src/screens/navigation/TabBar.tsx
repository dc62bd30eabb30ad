import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Library from 'lucide-react-native/icons/library';
import Piano from 'lucide-react-native/icons/piano';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../../components/IconView';
import { Text } from '../../components/Text';
import { colors, CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../context/LayoutProvider';
import type { TabRoutes } from '../../context/routes';
import { waitForPaint } from '../../utils/waitForPaint';

const TAB_ICONS: Record<keyof TabRoutes, Icon> = {
  Play: Piano,
  Kotekan: Blend,
  Compose: Grid3x3,
  Theory: BookOpen,
  Library,
};

const TabFace = memo(function Face({
  name,
  isSelected,
}: {
  name: keyof TabRoutes;
  isSelected: boolean;
}): ReactElement {
  const TabIcon = TAB_ICONS[name];
  const color = isSelected ? colors.accent : colors.secondaryText;
  return (
    <>
      <TabIcon size={22} color={color} strokeWidth={1.8} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
        {name}
      </Text>
    </>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isShort } = useLayout();
  const [pendingName, setPendingName] = useState<string | null>(null);
  const selectedName = pendingName ?? state.routes[state.index].name;

  /** Highlights the tab first, since showing a whole screen takes several frames. */
  const selectTab = async (route: { key: string; name: string }): Promise<void> => {
    // A nested stack listens to this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route.name !== selectedName) {
      setPendingName(route.name);
      await waitForPaint();
      navigation.navigate(route.name);
      setPendingName(null);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(route => {
        const isSelected = route.name === selectedName;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isShort && styles.shortTab]}
          >
            <TabFace name={route.name as keyof TabRoutes} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shortTab: { flexDirection: 'row', height: MIN_TOUCH_SIZE, gap: spacing.sm },
});
