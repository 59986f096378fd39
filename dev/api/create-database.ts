import { sql } from 'drizzle-orm';
import { withDatabase } from '../../apps/backend/src/database/connection';
import { migrateDatabase } from '../../apps/backend/src/database/migrate';

/** Creates databaseName on the server unless it exists, migrates it and resolves to its URL. */
export async function createDatabase(serverUrl: string, databaseName: string): Promise<string> {
  await withDatabase(serverUrl, async (server) => {
    const { rowCount } = await server.execute(
      sql`select from pg_database where datname = ${databaseName}`,
    );
    if (rowCount === 0) {
      await server.execute(
        sql`create database ${sql.identifier(databaseName)} encoding 'UTF8' template template0`,
      );
    }
  });

  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = `/${databaseName}`;
  await withDatabase(databaseUrl.href, migrateDatabase);
  return databaseUrl.href;
}
