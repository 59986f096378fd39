import { isBlank, tokenizeSearchText } from '@miqdar/text';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { STRINGS } from '../i18n';
import { cleanText, FOOD_FIELD_NAMES, hasArabicLetter } from './food-fields';

export const CSV_COLUMN_NAMES = ['id', ...FOOD_FIELD_NAMES] as const;
export type CsvColumnName = (typeof CSV_COLUMN_NAMES)[number];

export const MAX_CSV_MEGABYTES = 4;
export const MAX_CSV_ROW_COUNT = 10_000;

export type CsvRow = {
  /** As a spreadsheet numbers it, counting title and empty rows. */
  rowNumber: number;
  values: Record<CsvColumnName, string>;
  /** A cell under no heading, which means that the row's cells may have shifted. */
  extraCell: { columnIndex: number; value: string } | undefined;
};

export type CsvTable = { kind: 'table'; header: Header; rows: CsvRow[] };

export type CsvFileError =
  | { kind: 'notUtf8' | 'noHeader' | 'noRows' }
  | { kind: 'tooManyRows'; maxRowCount: number }
  | { kind: 'missingColumns' | 'repeatedColumns'; rowNumber: number; columnNames: CsvColumnName[] }
  | { kind: 'invalidQuotes'; rowNumber: number };

/** By column index: a known column, `ignored` for another heading, or undefined for none. */
type Header = (CsvColumnName | 'ignored' | undefined)[];
type HeaderLocation = { delimiter: string; rowIndex: number; header: Header };

const DELIMITERS = [',', ';', '\t', '|', '؛'];
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 20_000;

function normalizeHeading(heading: string): string {
  return tokenizeSearchText(heading).join('');
}

const COLUMN_NAMES_BY_HEADING = new Map(
  CSV_COLUMN_NAMES.flatMap((name) =>
    [name, STRINGS.ar.foods.fields[name], STRINGS.en.foods.fields[name]].map(
      (heading) => [normalizeHeading(heading), name] as const,
    ),
  ),
);

function readHeader(cells: string[]): Header {
  return cells.map((cell) =>
    cleanText(cell) === ''
      ? undefined
      : (COLUMN_NAMES_BY_HEADING.get(normalizeHeading(cell)) ?? 'ignored'),
  );
}

/**
 * Finds the delimiter and row that give the most known headings. Guessing the delimiter from cell
 * counts would fail on a title row or on decimal commas.
 */
function locateHeader(text: string): HeaderLocation | undefined {
  let bestLocation: HeaderLocation | undefined;
  let bestMatchCount = 1;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    for (const [rowIndex, cells] of data.entries()) {
      const header = readHeader(cells);
      const matchCount = CSV_COLUMN_NAMES.filter((name) => header.includes(name)).length;
      if (matchCount > bestMatchCount) {
        bestMatchCount = matchCount;
        bestLocation = { delimiter, rowIndex, header };
      }
    }
  }
  return bestLocation;
}

function findHeaderError({ header, rowIndex }: HeaderLocation): CsvFileError | undefined {
  const rowNumber = rowIndex + 1;
  const missingNames = FOOD_FIELD_NAMES.filter((name) => !header.includes(name));
  if (missingNames.length > 0) {
    return { kind: 'missingColumns', rowNumber, columnNames: missingNames };
  }

  const columnNames = CSV_COLUMN_NAMES.filter(
    (name) => header.indexOf(name) !== header.lastIndexOf(name),
  );
  return columnNames.length > 0 ? { kind: 'repeatedColumns', rowNumber, columnNames } : undefined;
}

/** An unquoted decimal comma splits a number: "158,5,44" would publish 5 g of carbs for 44 g. */
function findExtraCell(cells: string[], header: Header): CsvRow['extraCell'] {
  // If the last column may be empty, a shifted row ends in an empty cell, so that counts too.
  const isLastColumnRequired = FOOD_FIELD_NAMES.some((name) => name === header.at(-1));
  const columnIndex = cells.findIndex((cell, index) =>
    cell === '' ? index >= header.length && !isLastColumnRequired : header[index] === undefined,
  );
  return columnIndex === -1 ? undefined : { columnIndex, value: cells[columnIndex] ?? '' };
}

function readRows(
  records: string[][],
  { header, rowIndex }: HeaderLocation,
): CsvTable | CsvFileError {
  const rows: CsvRow[] = [];
  for (const [index, record] of records.entries()) {
    if (index <= rowIndex || record.every(isBlank)) continue;
    if (rows.length === MAX_CSV_ROW_COUNT) {
      return { kind: 'tooManyRows', maxRowCount: MAX_CSV_ROW_COUNT };
    }

    const cells = record.map(cleanText);
    const entries = CSV_COLUMN_NAMES.map((name) => [name, cells[header.indexOf(name)] ?? '']);
    rows.push({
      rowNumber: index + 1,
      values: Object.fromEntries(entries),
      extraCell: findExtraCell(cells, header),
    });
  }
  return rows.length === 0 ? { kind: 'noRows' } : { kind: 'table', header, rows };
}

/** Splits a file into rows of text. It does not validate their values. */
export function readFoodCsv(bytes: Buffer): CsvTable | CsvFileError {
  // UTF-16 without a byte order mark can be valid UTF-8, but it holds NUL bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) return { kind: 'notUtf8' };
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  // Excel's plain "CSV" format replaces each letter outside the system code page with "?".
  if (text.includes('???') && !hasArabicLetter(text)) return { kind: 'notUtf8' };

  const location = locateHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  if (!location) return { kind: 'noHeader' };
  const headerError = findHeaderError(location);
  if (headerError) return headerError;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: location.delimiter });
  const [quoteError] = errors;
  return quoteError
    ? { kind: 'invalidQuotes', rowNumber: (quoteError.row ?? 0) + 1 }
    : readRows(data, location);
}
