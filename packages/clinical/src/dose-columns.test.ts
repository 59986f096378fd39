import { expect, test } from 'vitest';
import { createRatioPeriod } from '../../../test/support/ratio-periods';
import { paginateDoseColumns, type DoseColumn } from './dose-columns';
import type { RatioPeriod } from './ratio-periods';

function paginatePeriods(ratioPeriods: RatioPeriod[]): DoseColumn[][] {
  return paginateDoseColumns({ carbRatio: 20, isf: 72, ratioPeriods });
}

test('gives one column without periods', () => {
  expect(paginatePeriods([])).toEqual([[{ name: null, range: null, carbRatio: 20, isf: 72 }]]);
});

test('orders periods by start and merges every gap into a last column', () => {
  const pages = paginatePeriods([
    createRatioPeriod('Night', 22, 4, 25),
    createRatioPeriod('Breakfast', 6, 10, 12),
  ]);

  expect(pages).toMatchObject([
    [
      { name: 'Breakfast', carbRatio: 12 },
      { name: 'Night', carbRatio: 25 },
      { name: null, range: null, carbRatio: 20 },
    ],
  ]);
});

test("omits the profile's own factors when periods cover the day", () => {
  const pages = paginatePeriods([
    createRatioPeriod('Day', 6, 18),
    createRatioPeriod('Night', 18, 6),
  ]);

  expect(pages).toMatchObject([[{ name: 'Day' }, { name: 'Night' }]]);
});

test('gives every column its hours when they need several pages', () => {
  const pages = paginatePeriods([
    createRatioPeriod('A', 6, 9),
    createRatioPeriod('B', 9, 12),
    createRatioPeriod('C', 14, 17),
    createRatioPeriod('D', 17, 20),
  ]);

  const hours = pages.map((columns) =>
    columns.map(({ range }) => range && `${range.startMinute / 60}-${range.endMinute / 60}`),
  );
  expect(hours).toEqual([
    ['6-9', '9-12', '12-14'],
    ['14-17', '17-20', '20-6'],
  ]);
});
