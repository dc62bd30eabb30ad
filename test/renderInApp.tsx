import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { LibraryProvider } from '../src/components/library/LibraryProvider';
import { RootLayout } from '../src/components/RootLayout';
import { AppProviders } from '../src/context/AppProviders';
import { createAppStore } from '../src/context/store';
import { createFakeServices } from './fakeServices';

/** Renders a view inside the app's providers, on fake services. */
export async function renderInApp(view: ReactElement, services = createFakeServices()) {
  const store = createAppStore(services);
  await renderAsync(
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <RootLayout>
          <LibraryProvider>{view}</LibraryProvider>
        </RootLayout>
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, store };
}
