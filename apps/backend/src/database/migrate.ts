import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { join } from 'node:path';
import type { Database } from './connection';

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: join(__dirname, 'migrations') });
}
