import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { Screen } from '../../components/Screen';
import { ScreenErrorBoundary } from '../../components/ScreenErrorBoundary';
import type { LibraryRoutes, TabRoutes } from '../../context/routes';
import { ComposeScreen } from '../compose/ComposeScreen';
import { KotekanScreen } from '../kotekan/KotekanScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { PasteNotationScreen } from '../paste/PasteNotationScreen';
import { PieceScreen } from '../piece/PieceScreen';
import { PlayScreen } from '../play/PlayScreen';
import { TheoryScreen } from '../theory/TheoryScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<LibraryRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreen({ children }: { children: ReactElement }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

/** Answers the first tap on a tab with its header. */
function renderTab({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return <Deferred fallback={<Screen title={route.name} />}>{renderScreen({ children })}</Deferred>;
}

function LibraryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreen}>
      <Stack.Screen name="LibraryHome" component={LibraryScreen} />
      <Stack.Screen name="Piece" component={PieceScreen} />
      <Stack.Screen name="PasteNotation" component={PasteNotationScreen} />
    </Stack.Navigator>
  );
}

export const Tabs = memo(function TabNavigator({ hasTheoryTab }: { hasTheoryTab: boolean }) {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar} screenLayout={renderTab}>
      <Tab.Screen name="Play" component={PlayScreen} />
      <Tab.Screen name="Kotekan" component={KotekanScreen} />
      <Tab.Screen name="Compose" component={ComposeScreen} />
      {hasTheoryTab && <Tab.Screen name="Theory" component={TheoryScreen} />}
      <Tab.Screen name="Library" component={LibraryStack} />
    </Tab.Navigator>
  );
});
