import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../services';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('miqdar.db');
  return {
    execute: (sql) => sqlite.execAsync(sql),
    async query(sql, parameters) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
