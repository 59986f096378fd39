import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppSelector } from '../../data/hooks';
import {
  networkChanged,
  selectIsSetupComplete,
  selectStartupStatus,
} from '../../data/session/slice';
import { startApp } from '../../data/session/thunks';
import { useServices } from '../../services/services-context';
import { startBackgroundTasks } from '../../store/background-tasks';
import type { AppStore } from '../../store/create-store';
import { FONT_ASSETS } from '../../ui/fonts';
import { FailureScreen } from './failure-screen';

/** Keeps the splash screen up until fonts and stored data are loaded. */
export function StartupGate({
  store,
  children,
}: {
  store: AppStore;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const startupStatus = useAppSelector(selectStartupStatus);
  const isSetupComplete = useAppSelector(selectIsSetupComplete);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app still opens, in the system font.
  const isLoading = startupStatus === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    void store.dispatch(startApp());
    return services.subscribeToNetwork((isOnline) => store.dispatch(networkChanged(isOnline)));
  }, [store, services]);

  useEffect(() => {
    if (isSetupComplete) return startBackgroundTasks(store, services);
  }, [isSetupComplete, store, services]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startupStatus === 'failed') {
    return <FailureScreen cause="database" onRetry={() => store.dispatch(startApp())} />;
  }
  return children;
}
