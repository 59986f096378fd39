// PostgreSQL accepts at most 65,535 parameters in one statement.
const BATCH_ROW_COUNT = 1000;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    batches.push(rows.slice(index, index + BATCH_ROW_COUNT));
  }
  return batches;
}
