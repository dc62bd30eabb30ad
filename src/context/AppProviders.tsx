import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { MessageProvider } from './MessageProvider';
import { PlaybackProvider } from './PlaybackProvider';
import type { Services } from './services';
import { ServicesContext } from './ServicesContext';
import type { AppStore } from './store';

type Props = PropsWithChildren<{ services: Services; store: AppStore }>;

/** The providers that every React root needs. */
export function AppProviders({ services, store, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <MessageProvider>
              <PlaybackProvider>{children}</PlaybackProvider>
            </MessageProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
