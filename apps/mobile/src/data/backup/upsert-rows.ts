import { getTableColumns, sql } from 'drizzle-orm';
import { alias, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from '../../database/database';
import { splitIntoBatches } from '../../database/insert-rows';
import { runInSteps, type ProgressListener } from '../progress';

type Row = Record<string, unknown>;
type BatchWriter = { rowCount: number; writeRows: (rows: Row[]) => Promise<unknown> };

/** Inserts `rows`, each replacing the stored row with the same primary key. */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferSelect'][],
  onProgress: ProgressListener = () => {},
): Promise<void> {
  let writer: BatchWriter | undefined;
  await runInSteps(rows.length, onProgress, async (startIndex, endIndex) => {
    for (const batch of splitIntoBatches(rows.slice(startIndex, endIndex))) {
      // Building a statement costs more than running it, so batches of one size share theirs.
      if (writer?.rowCount !== batch.length)
        writer = createBatchWriter(transaction, table, batch.length);
      await writer.writeRows(batch);
    }
  });
}

function createBatchWriter(
  transaction: Transaction,
  table: SQLiteTable,
  rowCount: number,
): BatchWriter {
  const columns = getTableColumns(table);
  const fieldNames = Object.keys(columns);
  // Each placeholder is named by its position in the flattened batch.
  const placeholderRows = Array.from({ length: rowCount }, (_, rowIndex) =>
    Object.fromEntries(
      fieldNames.map((name, fieldIndex) => [
        name,
        sql.placeholder(String(rowIndex * fieldNames.length + fieldIndex)),
      ]),
    ),
  );
  const statement = transaction
    .insert(table)
    .values(placeholderRows)
    .onConflictDoUpdate({
      target: Object.values(columns).filter((column) => column.primary),
      set: getTableColumns(alias(table, 'excluded')),
    })
    .prepare();

  return {
    rowCount,
    writeRows(rows) {
      const values: Record<number, unknown> = rows.flatMap((row) =>
        fieldNames.map((name) => row[name]),
      );
      return statement.run(values);
    },
  };
}
