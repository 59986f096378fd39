import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Services } from '../../services/services';
import { ServicesContext } from '../../services/services-context';
import { createStore } from '../../store/create-store';
import { ToastProvider } from '../../ui';
import { PreferencesProvider } from './preferences-provider';
import { StartupGate } from './startup-gate';

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PreferencesProvider>
                <StartupGate store={store}>
                  <ToastProvider>{children}</ToastProvider>
                </StartupGate>
              </PreferencesProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
