import type { SqlConnection } from '../services/services';

export async function runTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await runStatements();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    await connection.execute('ROLLBACK');
    throw error;
  }
}
