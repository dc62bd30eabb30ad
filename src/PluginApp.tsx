import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RootLayout } from './components/RootLayout';
import { ScreenErrorBoundary } from './components/ScreenErrorBoundary';
import { MessageProvider } from './context/MessageProvider';
import { PanelContext, type PanelServices } from './context/PanelContext';
import { InstanceLink } from './modules/plugin/instanceLink';
import { createPanelStore } from './modules/plugin/panelStore';
import { PluginScreen } from './screens/plugin/PluginScreen';

/** The root of one plug-in instance's panel. */
export function PluginApp({
  instance,
  sharedContainer,
}: Omit<PanelServices, 'link'>): ReactElement {
  const { store, services } = useMemo(() => {
    const panelStore = createPanelStore();
    const link = new InstanceLink(instance, panelStore);
    return { store: panelStore, services: { instance, sharedContainer, link } };
  }, [instance, sharedContainer]);
  useEffect(() => services.link.connect(), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PanelContext value={services}>
          <StoreProvider store={store}>
            <MessageProvider>
              <RootLayout>
                <ScreenErrorBoundary>
                  <PluginScreen />
                </ScreenErrorBoundary>
              </RootLayout>
            </MessageProvider>
          </StoreProvider>
        </PanelContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
