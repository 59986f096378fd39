import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { DoseColumn } from './dose-columns';
import {
  createDoseTables,
  findLowLimitMgdl,
  type DoseRow,
  type DoseTables,
  type DoseTableSettings,
} from './dose-tables';
import { formatGlucose } from './glucose';

const SETTINGS: DoseTableSettings = {
  tdd: 25,
  targetMgdl: 120,
  targetLowMgdl: 70,
  doseIncrementUnits: 0.5,
  glucoseUnit: 'mgdl',
};
const TOLERANCE = 1e-9;

function createColumn(carbRatio: number | null, isf: number | null): DoseColumn {
  return { name: null, range: null, carbRatio, isf };
}

function createTables(
  columns: DoseColumn[],
  settings: Partial<DoseTableSettings> = {},
): DoseTables {
  const tables = createDoseTables(columns, { ...SETTINGS, ...settings });
  if (tables === null) throw new Error('columns must include one with factors');
  return tables;
}

function formatRows(rows: DoseRow[], formatValue: (value: number) => string = String): string[] {
  return rows.map(
    ({ min, max, doses }) =>
      `${formatValue(min)}-${formatValue(max)}: ${doses.map(String).join(' ')}`,
  );
}

describe('carb table', () => {
  test('starts each row at the first gram that earns its dose', () => {
    const { carbRows } = createTables([createColumn(15, 72)]);

    expect(formatRows(carbRows).slice(0, 4)).toEqual([
      '0-7: 0',
      '8-14: 0.5',
      '15-22: 1',
      '23-29: 1.5',
    ]);
  });

  test('lists only whole units for a whole-unit pen', () => {
    const { carbRows } = createTables([createColumn(20, 72)], { doseIncrementUnits: 1 });

    expect(formatRows(carbRows).slice(0, 3)).toEqual(['0-19: 0', '20-39: 1', '40-59: 2']);
  });

  test("uses each column's own ratio", () => {
    const { carbRows } = createTables([createColumn(10, 72), createColumn(30, 72)]);

    expect(formatRows(carbRows)).toContain('60-69: 6 2');
  });

  test('ends at 150 g', () => {
    const { carbRows } = createTables([createColumn(40, 72)]);

    expect(formatRows(carbRows).at(-1)).toBe('140-150: 3.5');
  });

  test('ends at 40% of the total daily dose', () => {
    const { carbRows } = createTables([createColumn(10, 72)], { tdd: 10 });

    expect(formatRows(carbRows).at(-1)).toBe('40-49: 4');
  });

  test('withholds a large dose in one column and keeps the other', () => {
    const { carbRows } = createTables([createColumn(10, 72), createColumn(20, 72)], { tdd: 10 });

    expect(formatRows(carbRows)).toContain('50-59: null 2.5');
  });

  test('lists no dose in a column without factors', () => {
    const { carbRows } = createTables([createColumn(10, 72), createColumn(null, null)]);

    expect(formatRows(carbRows)).toContain('20-29: 2 null');
  });
});

describe('correction table', () => {
  test('runs from the low limit to 359 mg/dL and splits at the ketone threshold', () => {
    const { correctionRows } = createTables([createColumn(20, 72)], { doseIncrementUnits: 1 });

    expect(formatRows(correctionRows)).toEqual([
      '70-191: 0',
      '192-250: 1',
      '251-263: 1',
      '264-335: 2',
      '336-359: 3',
    ]);
  });

  test('uses the values of a mmol/L meter and ends under 20', () => {
    const { correctionRows } = createTables([createColumn(20, 72)], {
      doseIncrementUnits: 1,
      glucoseUnit: 'mmol',
    });

    expect(formatRows(correctionRows, (value) => formatGlucose(value, 'mmol'))).toEqual([
      '3.9-10.6: 0',
      '10.7-13.9: 1',
      '14.0-14.6: 1',
      '14.7-18.6: 2',
      '18.7-19.9: 3',
    ]);
  });
});

test('gives no tables without factors', () => {
  expect(createDoseTables([createColumn(null, null)], SETTINGS)).toBeNull();
});

test.each([
  { tdd: 25, expectedUnits: 10 },
  { tdd: 11, expectedUnits: 4 },
  { tdd: 200, expectedUnits: 30 },
  { tdd: null, expectedUnits: 5 },
])('limits the total to $expectedUnits units for tdd $tdd', ({ tdd, expectedUnits }) => {
  const { maxTotalUnits } = createTables([createColumn(10, 72), createColumn(40, 72)], { tdd });

  expect(maxTotalUnits).toBe(expectedUnits);
});

test('states a low limit of 80 mg/dL as 4.5 mmol/L, since 4.4 is low', () => {
  expect(formatGlucose(findLowLimitMgdl(80, 'mmol'), 'mmol')).toBe('4.5');
});

describe('for any accepted profile', () => {
  const profileArbitrary = fc
    .record({
      factors: fc.array(
        fc.record({
          carbRatio: fc
            .oneof(fc.integer({ min: 10, max: 400 }), fc.integer({ min: 10, max: 5000 }))
            .map((tenths) => tenths / 10),
          isf: fc.oneof(fc.integer({ min: 5, max: 200 }), fc.integer({ min: 5, max: 1800 })),
        }),
        { minLength: 1, maxLength: 4 },
      ),
      tdd: fc.option(fc.integer({ min: 1, max: 300 })),
      targetMgdl: fc.integer({ min: 80, max: 200 }),
      targetLowMgdl: fc.integer({ min: 70, max: 100 }),
      doseIncrementUnits: fc.constantFrom(0.5, 1),
      glucoseUnit: fc.constantFrom('mgdl', 'mmol'),
    })
    .filter(({ targetMgdl, targetLowMgdl }) => targetMgdl > targetLowMgdl);

  const samples = fc
    .sample(profileArbitrary, { seed: 1, numRuns: 2000 })
    .map(({ factors, ...settings }) => {
      const tables = createTables(
        factors.map(({ carbRatio, isf }) => createColumn(carbRatio, isf)),
        settings,
      );
      return { factors, ...settings, ...tables };
    });

  const listedDoses = samples.flatMap(
    ({ factors, carbRows, correctionRows, targetMgdl, tdd, doseIncrementUnits }) =>
      factors.flatMap(({ carbRatio, isf }, index) =>
        [
          ...carbRows.map(({ min, doses }) => ({
            units: doses[index],
            exactUnits: min / carbRatio,
          })),
          ...correctionRows.map(({ min, doses }) => ({
            units: doses[index],
            exactUnits: Math.max(0, min - targetMgdl) / isf,
          })),
        ].flatMap(({ units, exactUnits }) =>
          typeof units === 'number'
            ? { units, exactUnits, doseIncrementUnits, tdd: tdd ?? 500 / carbRatio }
            : [],
        ),
      ),
  );

  test("no dose exceeds the formula at its row's lower bound", () => {
    expect(listedDoses.length).toBeGreaterThan(samples.length);
    expect(listedDoses.filter(({ units, exactUnits }) => units > exactUnits + TOLERANCE)).toEqual(
      [],
    );
  });

  test("every dose is a multiple of the pen's increment", () => {
    expect(
      listedDoses.filter(({ units, doseIncrementUnits }) => units % doseIncrementUnits !== 0),
    ).toEqual([]);
  });

  test('no dose is above 30 units or 40% of the total daily dose', () => {
    expect(
      listedDoses.filter(({ units, tdd }) => units > Math.min(30, 0.4 * tdd) + TOLERANCE),
    ).toEqual([]);
  });

  test('rows leave no gap and never overlap', () => {
    const isContiguous = (rows: DoseRow[], step: number): boolean =>
      rows
        .slice(1)
        .every(({ min }, index) => Math.abs(min - step - (rows[index]?.max ?? NaN)) < TOLERANCE);

    const faults = samples.filter(
      ({ carbRows, correctionRows, glucoseUnit }) =>
        !isContiguous(carbRows, 1) ||
        !isContiguous(correctionRows, glucoseUnit === 'mmol' ? 1.8 : 1),
    );

    expect(faults).toEqual([]);
  });

  test('each table has from 1 to 13 rows', () => {
    const rowCounts = samples.flatMap(({ carbRows, correctionRows }) => [
      carbRows.length,
      correctionRows.length,
    ]);

    expect([Math.min(...rowCounts), Math.max(...rowCounts)]).toEqual([1, 13]);
  });
});
