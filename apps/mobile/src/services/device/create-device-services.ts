import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { DrizzleQueryError } from 'drizzle-orm';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, I18nManager } from 'react-native';
import type { HapticKind, KeyValueStorage, LayoutDirection, Services } from '../services';
import { deviceDateTimePicker } from './date-time-picker';
import { deviceFiles } from './files';
import { openDeviceSqlConnection } from './sql-connection';
import { startSystemTimer } from './system-timer';

const RELOAD_TIMEOUT_MS = 5000;

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  save: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync,
};

const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  // On iOS, AsyncStorage.clear rejects when its storage directory is already gone.
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};

const layoutDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  setRtl(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  async reloadApp() {
    await reloadAppAsync('Layout direction changed');
    // The reload has only been requested. A caller that continued now would open the database
    // while this runtime's native modules are being destroyed.
    await new Promise((resolve) => setTimeout(resolve, RELOAD_TIMEOUT_MS));
  },
};

export function createDeviceServices(): Services {
  // The default reachability check requests a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    openSqlConnection: openDeviceSqlConnection,
    keyValueStorage,
    httpClient: axios.create({ baseURL: Constants.expoConfig?.extra?.apiUrl }),
    layoutDirection,
    dateTimePicker: deviceDateTimePicker,
    files: deviceFiles,
    getNowMs: () => Date.now(),
    createId: randomUUID,
    getDeviceLanguageCode: () => getLocales()[0].languageCode,
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    async openUrl(url) {
      await openURL(url);
    },
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
    startSystemTimer,
    // A Drizzle error's message lists the query's parameters, which are health values.
    logError: (error) => console.warn(error instanceof DrizzleQueryError ? error.cause : error),
  };
}
