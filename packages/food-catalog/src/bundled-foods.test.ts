import { normalizeSearchText } from '@miqdar/text';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readSelection } from '../scripts/selection';
import { CATALOG_VERSION, loadBundledFoods } from './bundled-foods';
import { FOOD_CATEGORIES } from './categories';
import type { Food } from './food';
import { findSourceCredit } from './source-credits';

const foods = loadBundledFoods();
const selection = readSelection(path.join(__dirname, '../selection'));

function listNames(predicate: (food: Food) => boolean): string[] {
  return foods.filter(predicate).map((food) => food.nameEn);
}

test('has more than 1,000 foods', () => {
  expect(foods.length).toBeGreaterThan(1000);
});

test('has at least 230 foods from Arab tables', () => {
  const arabFoods = foods.filter((food) => food.sourceReference?.dataset === 'arab-dishes');

  expect(arabFoods.length).toBeGreaterThanOrEqual(230);
});

test.each(['id', 'nameAr', 'nameEn'] as const)('has no duplicate %s', (fieldName) => {
  const values = foods.map((food) => normalizeSearchText(food[fieldName]));

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test.each(['nameAr', 'servingLabelAr'] as const)('writes every %s in Arabic', (fieldName) => {
  expect(listNames((food) => !/^[^a-z]*[ء-ي][^a-z]*$/i.test(food[fieldName] ?? ''))).toEqual([]);
});

test.each(['nameEn', 'servingLabel'] as const)('writes every %s in English', (fieldName) => {
  expect(listNames((food) => !/^[^ء-ي]*[a-z][^ء-ي]*$/i.test(food[fieldName]))).toEqual([]);
});

test('keeps carbsG consistent with servingG and carbsPer100G', () => {
  const isConsistent = ({ carbsG, servingG, carbsPer100G = NaN }: Food): boolean =>
    Math.abs(carbsG - (carbsPer100G * servingG) / 100) < 0.0501;

  expect(listNames((food) => !isConsistent(food))).toEqual([]);
});

test('keeps carbsG between 0 and a positive servingG', () => {
  expect(
    listNames(({ carbsG, servingG }) => servingG <= 0 || carbsG < 0 || carbsG > servingG),
  ).toEqual([]);
});

test('fills every category, in display order', () => {
  const categoryIds = [...new Set(foods.map((food) => food.category))];

  expect(categoryIds).toEqual(FOOD_CATEGORIES.map((category) => category.id));
});

test('has a credit for every sourceReference', () => {
  expect(
    listNames((food) => !food.sourceReference || !findSourceCredit(food.sourceReference)),
  ).toEqual([]);
});

test('serves 100 g of a food outside the USDA tables unless it cites a servingReference', () => {
  expect(
    listNames((food) => food.country !== 'US' && !food.servingReference && food.servingG !== 100),
  ).toEqual([]);
});

test('borrows only cup and spoon weights', () => {
  expect(
    listNames((food) => !!food.servingReference && !/cup|spoon/.test(food.servingLabel)),
  ).toEqual([]);
});

test('leaves fiberG undefined when the source row has none', () => {
  expect(foods.find((food) => food.id === 'arab-sa-076')).toMatchObject({ fiberG: undefined });
});

test('selects no source row that names pork or alcohol', () => {
  const excludedWords = /\b(pork|porc|ham|jambon|bacon|lard|pepperoni|beer|wine|rum|liqueur)\b/i;

  expect(selection.foods.filter((food) => excludedWords.test(food.sourceDescription))).toEqual([]);
});

test('was built from the current selection', () => {
  const expectedFoods = selection.foods.map(
    ({ sourceDescription, measureId, portionDescription, portionFoodId, ...food }) => ({
      ...food,
      servingLabel: selection.measures.find((measure) => measure.id === measureId)?.labelEn,
    }),
  );

  expect(foods).toMatchObject(expectedFoods);
});

test('derives CATALOG_VERSION from the content of foods.json', () => {
  const catalogJson = readFileSync(path.join(__dirname, '../data/foods.json'));

  expect(createHash('sha256').update(catalogJson).digest('hex').slice(0, 16)).toBe(CATALOG_VERSION);
});
