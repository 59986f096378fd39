import { getTableColumns } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { deviceSettings, type DeviceSettings } from '../../database/schema';

const SETTINGS_ROW_ID = 1;

export async function findSettings(transaction: Transaction): Promise<DeviceSettings | undefined> {
  const { id, ...columns } = getTableColumns(deviceSettings);
  return transaction.select(columns).from(deviceSettings).get();
}

export async function insertSettings(
  transaction: Transaction,
  settings: DeviceSettings,
): Promise<void> {
  await transaction.insert(deviceSettings).values({ ...settings, id: SETTINGS_ROW_ID });
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await transaction.update(deviceSettings).set(changes);
}
