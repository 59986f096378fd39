import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../services';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  // Android mounts the app again when it recreates the activity. A cached connection would be
  // closed as soon as the previous mount's handle is garbage-collected.
  const sqlite = await openDatabaseAsync('miqdar.db', { useNewConnection: true });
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
