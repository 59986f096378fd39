import type { AxiosStatic } from 'axios';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createRequire } from 'node:module';
import type { Language } from '../../apps/mobile/src/i18n/language';
import type { HapticKind, Services, Unsubscribe } from '../../apps/mobile/src/services/services';
import { applySeed, type Seed } from '../../dev/demo-data/seed';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeFiles } from './fake-files';
import { createSqlConnection } from './sqlite-connection';

// The phone presets resolve `axios` to its browser build, which cannot open a socket.
const axios: AxiosStatic = createRequire(__filename)('axios/dist/node/axios.cjs');

export type DeviceOptions = {
  /** The phone's system language. */
  language?: Language;
  /** Without it, every request fails as a network error and no socket is opened. */
  apiUrl?: string;
  isOnline?: boolean;
  databasePath?: string;
};

/** A phone with real SQLite, whose storage outlives each launch of the app. */
export class FakeDevice {
  readonly services: Services;
  readonly sqlite: Sqlite.Database;
  readonly dateTimePicker = new FakeDateTimePicker();
  readonly files = new FakeFiles();
  readonly storedItems = new Map<string, string>();
  readonly openedUrls: string[] = [];
  readonly playedHaptics: HapticKind[] = [];
  readonly loggedErrors: unknown[] = [];
  reloadCount = 0;
  isRtl: boolean;
  private isRtlAfterReload: boolean;
  private isOnline: boolean;
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor({
    language = 'en',
    apiUrl,
    isOnline = true,
    databasePath = ':memory:',
  }: DeviceOptions = {}) {
    this.sqlite = new Sqlite(databasePath);
    this.isOnline = isOnline;
    this.isRtl = language === 'ar';
    this.isRtlAfterReload = this.isRtl;
    this.services = {
      openSqlConnection: async () => createSqlConnection(this.sqlite),
      keyValueStorage: {
        getItem: async (key) => this.storedItems.get(key) ?? null,
        setItem: async (key, value) => void this.storedItems.set(key, value),
        removeItem: async (key) => void this.storedItems.delete(key),
        clear: async () => this.storedItems.clear(),
      },
      httpClient: axios.create({
        baseURL: apiUrl,
        proxy: false,
        adapter:
          apiUrl === undefined
            ? () => Promise.reject(new axios.AxiosError('apiUrl is not set', 'ERR_NETWORK'))
            : 'http',
      }),
      layoutDirection: {
        isRtl: () => this.isRtl,
        setRtl: (isRtl) => {
          this.isRtlAfterReload = isRtl;
        },
        reloadApp: async () => {
          this.reloadCount += 1;
          this.isRtl = this.isRtlAfterReload;
        },
      },
      dateTimePicker: this.dateTimePicker,
      files: this.files,
      getNowMs: () => Date.now(),
      createId: randomUUID,
      getDeviceLanguageCode: () => language,
      subscribeToNetwork: (listener) => {
        listener(this.isOnline);
        return this.subscribe('network', listener);
      },
      subscribeToForeground: (listener) => this.subscribe('foreground', listener),
      openUrl: async (url) => void this.openedUrls.push(url),
      playHaptic: (kind) => void this.playedHaptics.push(kind),
      startSystemTimer: null,
      logError: (error) => void this.loggedErrors.push(error),
    };
  }

  applySeed(seed: Seed): Promise<void> {
    return applySeed(seed, createSqlConnection(this.sqlite), this.services);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.events.emit('network', isOnline);
  }

  setForeground(isForeground: boolean): void {
    this.events.emit('foreground', isForeground);
  }

  /** While true, SQLite refuses every write, as it does on a full disk. */
  setReadOnly(isReadOnly: boolean): void {
    this.sqlite.pragma(`query_only = ${isReadOnly}`);
  }

  /** Returns a table's rows, keyed by their snake_case column names. */
  getRows(tableName: string): Record<string, unknown>[] {
    const rows = this.sqlite.prepare<[], object>(`SELECT * FROM ${tableName}`).all();
    return Array.from(rows, (row) => ({ ...row }));
  }

  private subscribe(eventName: string, listener: (value: boolean) => void): Unsubscribe {
    this.events.on(eventName, listener);
    return () => void this.events.off(eventName, listener);
  }
}
