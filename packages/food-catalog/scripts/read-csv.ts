import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

export function readCsv<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (errors[0]) {
    throw new Error(`${filePath}, row index ${errors[0].row}: ${errors[0].message}`);
  }
  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`${filePath}, row index ${rowIndex}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
