import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    batches.push(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT));
  }
  return batches;
}

export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(table).values(batch);
  }
}
