import type { Store } from '@reduxjs/toolkit';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { Toast } from '../components/Toast';
import { ServicesContext } from '../hooks/useServices';
import type { AppServices } from '../lib/services/AppServices';
import { createStore } from '../store/createStore';
import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { PreferencesProvider } from './PreferencesProvider';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Overlays, drawn above every screen with the app's theme and store. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const [store, setStore] = useState<Store | null>(null);

  useEffect(() => {
    void createStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (store) SplashScreen.hide();
  }, [store]);

  if (!store) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PreferencesProvider>
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
              <Toast />
              {children}
            </PreferencesProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
