import { normalizeSearchText } from '@miqdar/text';
import { validateForm, type FormErrors } from '../http/forms';
import type { Strings } from '../i18n';
import { describeFoodChange, type FoodChange } from './food-changes';
import {
  CSV_COLUMN_NAMES,
  readFoodCsv,
  type CsvColumnName,
  type CsvFileError,
  type CsvRow,
  type CsvTable,
} from './food-csv';
import { createFoodSchema } from './food-fields';
import type { FoodEntry, FoodList } from './food-list';

export type CellError = {
  rowNumber: number;
  columnLetter: string;
  columnName: CsvColumnName | undefined;
  value: string;
  message: string;
};

export type RowChange = FoodChange & { rowNumber: number };

export type ImportPlan =
  | { kind: 'changes'; changes: RowChange[]; unchangedCount: number }
  | { kind: 'cellErrors'; cellErrors: CellError[] }
  | { kind: 'fileError'; message: string };

/** The food that a row replaces; neither field is set for a new food. */
type RowTarget = { entry?: FoodEntry; idError?: string };

const LETTER_COUNT = 26;
const MAX_SHOWN_VALUE_LENGTH = 200;

function getColumnLetter(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % LETTER_COUNT));
  return getColumnLetter(Math.floor(columnIndex / LETTER_COUNT) - 1) + letter;
}

function describeFileError(error: CsvFileError, strings: Strings): string {
  const messages = strings.foodImport.fileErrors;
  switch (error.kind) {
    case 'missingColumns':
    case 'repeatedColumns':
      return messages[error.kind](
        error.rowNumber,
        error.columnNames.map((name) => strings.foods.fields[name]),
      );
    case 'invalidQuotes':
      return messages.invalidQuotes(error.rowNumber);
    case 'tooManyRows':
      return messages.tooManyRows(error.maxRowCount);
    default:
      return messages[error.kind];
  }
}

/** A row without an id is matched by both names, so importing a file twice adds no duplicates. */
function findRowTarget({ values }: CsvRow, foodList: FoodList, strings: Strings): RowTarget {
  const messages = strings.foodImport.cellErrors;
  if (values.id !== '') {
    const entry = foodList.entriesById.get(values.id);
    return entry ? { entry } : { idError: messages.unknownId };
  }
  const englishMatches = new Set(foodList.findByName(values.nameEn));
  const matches = foodList.findByName(values.nameAr).filter((entry) => englishMatches.has(entry));
  return matches.length > 1 ? { idError: messages.ambiguousName } : { entry: matches[0] };
}

function listCellErrors(row: CsvRow, table: CsvTable, errors: FormErrors): CellError[] {
  return CSV_COLUMN_NAMES.flatMap((columnName) => {
    const message = errors[columnName];
    if (message === undefined) return [];
    const columnLetter = getColumnLetter(table.header.indexOf(columnName));
    return {
      rowNumber: row.rowNumber,
      columnLetter,
      columnName,
      value: row.values[columnName].slice(0, MAX_SHOWN_VALUE_LENGTH),
      message,
    };
  });
}

function planRows(table: CsvTable, foodList: FoodList, strings: Strings): ImportPlan {
  const messages = strings.foodImport.cellErrors;
  const schema = createFoodSchema(strings);
  const rowNumbersByFood = new Map<string, number>();
  const cellErrors: CellError[] = [];
  const changes: RowChange[] = [];

  for (const row of table.rows) {
    const { rowNumber, values, extraCell } = row;
    if (extraCell) {
      const columnLetter = getColumnLetter(extraCell.columnIndex);
      cellErrors.push({
        rowNumber,
        columnLetter,
        columnName: undefined,
        value: extraCell.value,
        message: messages.extraCell,
      });
      continue;
    }

    const form = validateForm(schema, values);
    const errors = form.kind === 'invalid' ? form.errors : {};
    const { entry, idError } = findRowTarget(row, foodList, strings);
    if (idError) errors.id = idError;

    const foodKey =
      entry?.food.id ?? [values.nameAr, values.nameEn].map(normalizeSearchText).join('\n');
    const firstRowNumber = rowNumbersByFood.get(foodKey);
    if (firstRowNumber === undefined) rowNumbersByFood.set(foodKey, rowNumber);
    else errors[values.id === '' ? 'nameAr' : 'id'] ??= messages.repeatedFood(firstRowNumber);

    cellErrors.push(...listCellErrors(row, table, errors));
    if (form.kind === 'valid') {
      const change = describeFoodChange(entry, form.data, foodList);
      // An old export still lists a food that was since unpublished, perhaps for a wrong figure.
      if (change.kind === 'republished') change.warnings.push({ kind: 'republished' });
      if (change.kind !== 'unchanged') changes.push({ ...change, rowNumber });
    }
  }

  return cellErrors.length > 0
    ? { kind: 'cellErrors', cellErrors }
    : { kind: 'changes', changes, unchangedCount: table.rows.length - changes.length };
}

/** Works out what importing the file would change. One invalid row rejects the whole file. */
export function planImport(bytes: Buffer, foodList: FoodList, strings: Strings): ImportPlan {
  const result = readFoodCsv(bytes);
  return result.kind === 'table'
    ? planRows(result, foodList, strings)
    : { kind: 'fileError', message: describeFileError(result, strings) };
}
