import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import {
  connectDatabase,
  withDatabase,
  type Database,
} from '../../apps/backend/src/database/connection';
import { migrateDatabase } from '../../apps/backend/src/database/migrate';

export type TestDatabase = { database: Database; databaseUrl: string; drop: () => Promise<void> };

/** Creates an empty, migrated database with a random name on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error('DATABASE_URL must name a PostgreSQL server to test on');

  const databaseName = `miqdar_test_${randomBytes(8).toString('hex')}`;
  const identifier = sql.identifier(databaseName);
  await withDatabase(serverUrl, (server) =>
    server.execute(sql`create database ${identifier} encoding 'UTF8' template template0`),
  );

  const url = new URL(serverUrl);
  url.pathname = `/${databaseName}`;
  const { database, close } = connectDatabase(url.href);
  await migrateDatabase(database);

  return {
    database,
    databaseUrl: url.href,
    drop: async () => {
      await close();
      await withDatabase(serverUrl, (server) =>
        server.execute(sql`drop database ${identifier} with (force)`),
      );
    },
  };
}
