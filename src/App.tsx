import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { LibraryProvider } from './components/library/LibraryProvider';
import { LibraryMirror } from './components/plugin/LibraryMirror';
import { RootLayout } from './components/RootLayout';
import { colors } from './components/theme';
import { AppProviders } from './context/AppProviders';
import type { Services } from './context/services';
import { createAppStore } from './context/store';
import { AppFrame } from './screens/navigation/AppFrame';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <AppProviders services={services} store={store}>
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <RootLayout>
          <LibraryProvider>
            <LibraryMirror />
            <AppFrame />
          </LibraryProvider>
        </RootLayout>
      </NavigationContainer>
    </AppProviders>
  );
}
