import { BackHandler, TextInput } from 'react-native';
import type { Services } from '../../../apps/mobile/src/services/services';
import { createDevServices } from '../create-dev-services';
import { browserDateTimePicker } from './date-time-picker';
import { browserFiles } from './files';
import { createBrowserLayoutDirection } from './layout-direction';

/** Replaces each device service that a browser lacks. */
export function createBrowserServices(): Services {
  // BottomSheetTextInput calls this on blur, and react-native-web does not implement it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });

  return {
    ...createDevServices(),
    layoutDirection: createBrowserLayoutDirection(),
    dateTimePicker: browserDateTimePicker,
    files: browserFiles,
    subscribeToNetwork(listener) {
      const reportStatus = (): void => listener(navigator.onLine);
      const abortController = new AbortController();
      addEventListener('online', reportStatus, { signal: abortController.signal });
      addEventListener('offline', reportStatus, { signal: abortController.signal });
      reportStatus();
      return () => abortController.abort();
    },
    playHaptic() {},
    startSystemTimer: globalThis.miqdarLaunchOptions?.hasSystemTimer ? async () => {} : null,
  };
}
