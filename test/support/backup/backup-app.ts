import type { RestoreChoices } from '../../../apps/mobile/src/data/backup/apply-restore-plan';
import type { ProgressListener } from '../../../apps/mobile/src/data/progress';
import {
  previewRestore,
  restoreBackup,
  shareBackup,
  type RestorePreview,
} from '../../../apps/mobile/src/data/backup/thunks';
import { startApp } from '../../../apps/mobile/src/data/session/thunks';
import { createStore, type AppStore } from '../../../apps/mobile/src/store/create-store';
import type { Seed } from '../../../dev/demo-data/seed';
import { FakeDevice, type DeviceOptions } from '../fake-device';

const TABLE_NAMES = [
  'profiles',
  'log_entries',
  'user_foods',
  'saved_meals',
  'favorite_foods',
  'bookmarks',
];

const JSON_COLUMN_NAMES = ['ratio_periods', 'emergency_contacts', 'definition', 'items'];

const ignoreProgress: ProgressListener = () => {};

/** The app's store on a fake device, without screens. */
export class BackupApp {
  readonly device: FakeDevice;
  readonly store: AppStore;

  constructor(device: FakeDevice) {
    this.device = device;
    this.store = createStore(device.services);
  }

  /** Returns the text of the shared file. */
  async createBackup(onProgress = ignoreProgress): Promise<string> {
    await this.store.dispatch(shareBackup(onProgress));
    return this.device.files.textFiles.at(-1)?.text ?? '';
  }

  previewText(text: string, onProgress = ignoreProgress): Promise<RestorePreview> {
    const file = {
      name: 'backup.json',
      sizeBytes: Buffer.byteLength(text),
      readText: async () => text,
    };
    return this.store.dispatch(previewRestore(file, onProgress));
  }

  async restoreText(
    text: string,
    choices: Partial<RestoreChoices> = {},
    onProgress = ignoreProgress,
  ): Promise<void> {
    const { backup } = await this.previewText(text);
    await this.store.dispatch(
      restoreBackup(backup, { people: [], keepsStoredUnits: false, ...choices }, onProgress),
    );
  }

  /** Reads everything that a backup covers directly from SQLite. */
  getStoredRows(): Record<string, unknown[]> {
    const queryRows = (sql: string): unknown[] =>
      this.device.sqlite.prepare<[], object>(sql).all().map(parseJsonColumns);
    return {
      settings: queryRows(
        'SELECT unit_pref, exchange_grams, active_profile_id FROM device_settings',
      ),
      ...Object.fromEntries(
        TABLE_NAMES.map((name) => [name, queryRows(`SELECT * FROM ${name} ORDER BY 1`)]),
      ),
    };
  }
}

export async function launchBackupApp(
  seed: Seed = {},
  options?: DeviceOptions,
): Promise<BackupApp> {
  const app = new BackupApp(new FakeDevice(options));
  await app.device.applySeed(seed);
  await app.store.dispatch(startApp());
  return app;
}

/** Makes a comparison ignore the order of keys in a JSON column. */
function parseJsonColumns(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      JSON_COLUMN_NAMES.includes(name) ? JSON.parse(value) : value,
    ]),
  );
}
