import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

export async function countRows(
  transaction: Transaction,
  table: SQLiteTable,
  condition?: SQL,
): Promise<number> {
  const row = await transaction.select({ rowCount: count() }).from(table).where(condition).get();
  return row?.rowCount ?? 0;
}
