import type { SqlConnection } from '../services/services';
import generatedMigrations from './migrations/migrations';
import { runTransaction } from './run-transaction';

export const MIGRATIONS: string[] = Object.values(generatedMigrations.migrations);

/** Applies each pending migration in its own transaction; `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${appliedCount}`);
  }

  for (const [index, migrationSql] of migrations.slice(appliedCount).entries()) {
    await runTransaction(connection, async () => {
      await connection.execute(migrationSql);
      await connection.execute(`PRAGMA user_version = ${appliedCount + index + 1}`);
    });
  }
}
