import { expect, test } from 'vitest';
import type { FoodInput } from '../../feed/foods';
import { describeFoodChange, type FoodWarning } from './food-changes';
import { createFoodList } from './food-list';

const PIE: FoodInput = {
  id: 'pie',
  nameAr: 'فطيرة',
  nameEn: 'Pie',
  category: 'breads',
  servingLabelAr: 'قطعة',
  servingLabel: '1 piece',
  servingG: 100,
  carbsG: 40,
};

function getWarnings(before: Partial<FoodInput>, after: Partial<FoodInput>): FoodWarning[] {
  const foodList = createFoodList([], [{ ...PIE, ...before }], []);
  const entry = foodList.entriesById.get(PIE.id);
  return describeFoodChange(entry, { ...PIE, ...after }, foodList).warnings;
}

test.each([
  [40, 50],
  [40, 30],
  [1.2, 1.5],
  [0, 0],
])('a change of carbsG from %d to %d needs no confirmation', (beforeG, afterG) => {
  expect(getWarnings({ carbsG: beforeG }, { carbsG: afterG })).toEqual([]);
});

test.each([
  [40, 50.01],
  [40, 29.99],
  [0, 1],
])('a change of carbsG from %d to %d needs confirmation', (beforeG, afterG) => {
  expect(getWarnings({ carbsG: beforeG }, { carbsG: afterG })).toEqual([
    { kind: 'largeChange', basis: 'serving', beforeG, afterG },
  ]);
});

test('a change of servingG alone needs confirmation when it moves the carbs in 100 g', () => {
  expect(getWarnings({}, { servingG: 200 })).toEqual([
    { kind: 'largeChange', basis: 'per100G', beforeG: 40, afterG: 20 },
  ]);
});

test('changing both names needs confirmation', () => {
  expect(getWarnings({}, { nameAr: 'حساء', nameEn: 'Soup' })).toEqual([{ kind: 'renamed' }]);
});

test('changing one name needs no confirmation', () => {
  expect(getWarnings({}, { nameEn: 'Pastry' })).toEqual([]);
});

test('adding a food under another spelling of an existing name needs confirmation', () => {
  const fields = { ...PIE, nameAr: 'الفطيره', nameEn: 'Pastry' };

  const change = describeFoodChange(undefined, fields, createFoodList([], [PIE], []));

  expect(change.warnings).toEqual([{ kind: 'duplicateName', existingFood: PIE }]);
});
