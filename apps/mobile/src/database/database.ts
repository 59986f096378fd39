import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../services/services';
import { applyMigrations, MIGRATIONS } from './migrate';
import { runTransaction } from './run-transaction';

/** The handle that every repository function takes as its first parameter. */
export type Transaction = Omit<SqliteRemoteDatabase, 'transaction'>;

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

const TABLE_NAMES_QUERY =
  "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'";

/**
 * The app's SQLite database. All access shares one connection, where concurrent transactions
 * would not be isolated, so a mutex runs them one at a time.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly openConnection: () => Promise<SqlConnection>;
  private connection: SqlConnection | null = null;
  private eraseCount = 0;

  private readonly handle: Transaction = drizzle(
    async (sql, parameters, method) => {
      const rows = await this.getConnection().query(sql, parameters);
      // For `get`, Drizzle expects the row itself, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  constructor(openConnection: () => Promise<SqlConnection>) {
    this.openConnection = openConnection;
  }

  /** Connects and migrates. After a failure the file is unchanged and `open` may be called again. */
  open(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.connection ??= await this.openConnection();
      await this.connection.execute(CONNECTION_PRAGMAS);
      await applyMigrations(this.connection, MIGRATIONS);
    });
  }

  /** Calling `transaction` again from inside `runStatements` deadlocks; pass the handle on. */
  transaction<Result>(
    runStatements: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() =>
      runTransaction(this.getConnection(), () => runStatements(this.handle)),
    );
  }

  /** Deletes every row, then rewrites the file and its write-ahead log so that no value remains. */
  erase(): Promise<void> {
    this.eraseCount += 1;
    return this.mutex.runExclusive(async () => {
      const connection = this.getConnection();
      await runTransaction(connection, async () => {
        await connection.execute('PRAGMA defer_foreign_keys = ON');
        for (const [tableName] of await connection.query(TABLE_NAMES_QUERY, [])) {
          await connection.execute(`DELETE FROM "${tableName}"`);
        }
      });
      await connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
    });
  }

  /** A task compares this before and after it awaits the network, and drops its write on a change. */
  getEraseCount(): number {
    return this.eraseCount;
  }

  private getConnection(): SqlConnection {
    if (this.connection === null) {
      throw new Error('Database.open must resolve before the database is used');
    }
    return this.connection;
  }
}
