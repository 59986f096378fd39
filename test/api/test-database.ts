import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import {
  connectDatabase,
  withDatabase,
  type Database,
} from '../../apps/backend/src/database/connection';
import { createDatabase } from '../../dev/api/create-database';

export type TestDatabase = { database: Database; databaseUrl: string; drop: () => Promise<void> };

/** Creates an empty, migrated database with a random name on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error('DATABASE_URL must name a PostgreSQL server to test on');

  const databaseName = `miqdar_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await createDatabase(serverUrl, databaseName);
  const { database, close } = connectDatabase(databaseUrl);

  return {
    database,
    databaseUrl,
    drop: async () => {
      await close();
      await withDatabase(serverUrl, (server) =>
        server.execute(sql`drop database ${sql.identifier(databaseName)} with (force)`),
      );
    },
  };
}
