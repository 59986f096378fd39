import { describe, expect, test } from 'vitest';
import type { FoodInput } from '../../feed/foods';
import { STRINGS } from '../i18n';
import { MAX_CSV_ROW_COUNT } from './food-csv';
import { createFoodList } from './food-list';
import { planImport, type ImportPlan } from './import-plan';

const HEADER =
  'Food ID,Arabic name,English name,Category,Serving in Arabic,Serving in English,Serving weight (g),Carbs per serving (g)';
const ARABIC_HEADER =
  'معرف الطعام,الاسم بالعربية,الاسم بالانجليزية,التصنيف,الحصة بالعربية,الحصة بالانجليزية,وزن الحصة (غ),كربوهيدرات الحصة (غ)';
const PIE_ROW = 'pie,فطيرة,Pie,breads,قطعة,1 piece,80,32.5';
const SOUP_ROW = ',حساء,Soup,soups,طبق,1 bowl,250.5,18';
const CLEAN_FILE = `${HEADER}\n${PIE_ROW}\n${SOUP_ROW}\n`;
const SEMICOLON_FILE = CLEAN_FILE.replaceAll(',', ';');
const PIE: FoodInput = {
  id: 'pie',
  nameAr: 'فطيرة',
  nameEn: 'Pie',
  category: 'breads',
  servingLabelAr: 'قطعة',
  servingLabel: '1 piece',
  servingG: 80,
  carbsG: 30,
};

function planFile(file: string | Buffer, foods: FoodInput[] = [PIE]): ImportPlan {
  return planImport(Buffer.from(file), createFoodList([], foods, []), STRINGS.en);
}

/** Omits row numbers, which title and empty rows shift. */
function getChanges(plan: ImportPlan): unknown {
  return plan.kind === 'changes' ? plan.changes.map(({ rowNumber, ...change }) => change) : plan;
}

function getErrorCells(plan: ImportPlan): unknown {
  if (plan.kind !== 'cellErrors') return plan;
  return plan.cellErrors.map((error) => `${error.columnLetter}${error.rowNumber}`);
}

test('plans a correction for a known id and an addition for an empty one', () => {
  expect(getChanges(planFile(CLEAN_FILE))).toMatchObject([
    { kind: 'corrected', before: PIE, after: { carbsG: 32.5 } },
    { kind: 'added', after: { nameAr: 'حساء', category: 'soups', servingG: 250.5, carbsG: 18 } },
  ]);
});

test.each([
  ['a byte order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF line endings', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
  ['semicolons', SEMICOLON_FILE],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\n${SEMICOLON_FILE}`],
  ['semicolons and decimal commas', SEMICOLON_FILE.replaceAll('.', ',')],
  ['quoted decimal commas', CLEAN_FILE.replace('32.5', '"32,5"')],
  ['Arabic-Indic digits', CLEAN_FILE.replace('80,32.5', '٨٠,٣٢٫٥')],
  ['gram units', CLEAN_FILE.replace('80,32.5', '80 g,32.5 غ')],
  ['direction marks and spaces', CLEAN_FILE.replace('pie,فطيرة', ' pie\u200e,\u200fفطيرة\u00a0')],
  ['upper-case headings', CLEAN_FILE.replace(HEADER, HEADER.toUpperCase())],
  ['Arabic headings', CLEAN_FILE.replace(HEADER, ARABIC_HEADER)],
  ['category names', CLEAN_FILE.replace('breads', 'خبز ومعجنات').replace('soups', 'SOUPS')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,,,,,\n')],
  ['a title row', `Foods, January;;;;;;;\n\n${SEMICOLON_FILE}`],
  ['an empty first column', CLEAN_FILE.replace(/^/gm, ',')],
  ['an additional column', CLEAN_FILE.replaceAll('\n', ',Source\n')],
])('a file with %s gives the result of the clean file', (_description, file) => {
  expect(getChanges(planFile(file))).toEqual(getChanges(planFile(CLEAN_FILE)));
});

describe('file errors', () => {
  const windows1256Word = Buffer.from([0xc3, 0xd1, 0xd2]);

  test.each([
    ['Windows-1256', Buffer.concat([Buffer.from(`${HEADER}\n,`), windows1256Word])],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
    ['a code page without Arabic', CLEAN_FILE.replace(/\p{Script=Arabic}/gu, '?')],
  ])('a file in %s is refused with how to save it', (_encoding, file) => {
    expect(planFile(file)).toEqual({
      kind: 'fileError',
      message: expect.stringContaining('Save As, then “CSV UTF-8'),
    });
  });

  test.each([
    ['no header', PIE_ROW, 'No row of column headings'],
    ['no rows', HEADER, 'no foods under them'],
    ['carbs per 100 g', CLEAN_FILE.replace('per serving', 'per 100 g'), 'lack: Carbs per serving'],
    ['a repeated column', `${HEADER},carbs_g\n${PIE_ROW},5`, 'repeat: Carbs per serving'],
    ['an unclosed quote', CLEAN_FILE.replace('Soup', '"Soup'), 'Row 3 has a quotation mark'],
    ['too many rows', HEADER + `\n${SOUP_ROW}`.repeat(MAX_CSV_ROW_COUNT + 1), 'more than 10,000'],
  ])('a file with %s is refused with the cause', (_description, file, cause) => {
    expect(planFile(file)).toEqual({ kind: 'fileError', message: expect.stringContaining(cause) });
  });
});

describe('cell errors', () => {
  test.each([
    ['an unknown id', 'pie,', 'pei,', 'A2'],
    ['an Arabic name without Arabic letters', 'فطيرة', 'Fatira', 'B2'],
    ['an unknown category', 'breads', 'bakery', 'D2'],
    ['a label that contradicts the weight', '1 piece', '100 g', 'F2'],
    ['an empty weight', ',80,', ',,', 'G2'],
    ['a weight of zero', ',80,', ',0,', 'G2'],
    ['a weight in kilograms', ',80,', ',1 kg,', 'G2'],
    ['a possible thousands separator', '250.5', '1.250', 'G3'],
    ['empty carbs', '32.5', '', 'H2'],
    ['negative carbs', '32.5', '-3', 'H2'],
    ['carbs above the weight', '32.5', '80.1', 'H2'],
    ['an unquoted decimal comma', '250.5', '250,5', 'I3'],
  ])('%s is reported at its cell', (_description, text, replacement, expectedCell) => {
    expect(getErrorCells(planFile(CLEAN_FILE.replace(text, replacement)))).toEqual([expectedCell]);
  });

  test('an unquoted decimal comma is reported when it shifts cells into an ignored column', () => {
    const plan = planFile(`${HEADER},Notes\n${SOUP_ROW.replace('250.5', '250,5')},`);

    expect(getErrorCells(plan)).toEqual(['J2']);
  });

  test('every error is reported, with row numbers that count title and empty rows', () => {
    const plan = planFile(`Title\n${HEADER}\npie,فطيرة,Pie,x,قطعة,1 piece,80,90\n\n${SOUP_ROW}x`);

    expect(getErrorCells(plan)).toEqual(['D3', 'H3', 'H5']);
  });

  test('a food in two rows is reported even if only one has its id', () => {
    const plan = planFile(`${HEADER}\n${PIE_ROW}\n${PIE_ROW.replace('pie', '')}`);

    expect(plan).toMatchObject({
      cellErrors: [{ rowNumber: 3, message: expect.stringContaining('also in row 2') }],
    });
  });

  test('a row without an id is reported if several foods have its names', () => {
    const plan = planFile(CLEAN_FILE.replace('pie', ''), [PIE, { ...PIE, id: 'other-pie' }]);

    expect(getErrorCells(plan)).toEqual(['A2']);
  });
});

test('a row without an id corrects the food that has both of its names', () => {
  const plan = planFile(`${HEADER}\n${PIE_ROW.replace('pie', '')}`);

  expect(getChanges(plan)).toMatchObject([{ kind: 'corrected', before: PIE }]);
});

test('a row equal to the current food is counted as unchanged', () => {
  const plan = planFile(`${HEADER}\n${PIE_ROW.replace('32.5', '30.0')}`);

  expect(plan).toEqual({ kind: 'changes', changes: [], unchangedCount: 1 });
});

test('a row for an unpublished food needs confirmation', () => {
  const foodList = createFoodList([], [PIE], [PIE.id]);

  const plan = planImport(Buffer.from(`${HEADER}\n${PIE_ROW}`), foodList, STRINGS.en);

  expect(getChanges(plan)).toMatchObject([{ warnings: [{ kind: 'republished' }] }]);
});
