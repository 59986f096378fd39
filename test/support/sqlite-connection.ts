import type { Database as Sqlite } from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../apps/mobile/src/services/services';

export function createSqlConnection(sqlite: Sqlite): SqlConnection {
  return {
    async execute(sql) {
      sqlite.exec(sql);
    },
    async query(sql, parameters) {
      const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
  };
}
