import type { AxiosInstance } from 'axios';
import type { DateTimePickerService } from './date-time-picker';
import type { FileService } from './files';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
};

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type LayoutDirection = {
  isRtl: () => boolean;
  /** Stores the direction, which takes effect at the next launch or `reloadApp`. */
  setRtl: (isRtl: boolean) => void;
  /** Resolves only when the reload does not happen. */
  reloadApp: () => Promise<void>;
};

export type HapticKind = 'save' | 'warning' | 'selection';

/** Everything that the app uses outside its own JavaScript. The entry point supplies it. */
export type Services = {
  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  httpClient: AxiosInstance;
  layoutDirection: LayoutDirection;
  dateTimePicker: DateTimePickerService;
  files: FileService;
  getNowMs: () => number;
  /** Returns a random UUID. */
  createId: () => string;
  getDeviceLanguageCode: () => string | null;
  /** Calls `listener` with the current state, then on every change. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Opens `url` in the system browser; rejects when it cannot. */
  openUrl: (url: string) => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
  /** Starts a timer in the phone's clock app. Null on iOS, where the app sets none. */
  startSystemTimer: ((durationSeconds: number, label: string) => Promise<void>) | null;
  /** Writes the cause of a failure that the user is shown to the device's own log. */
  logError: (error: unknown) => void;
};
