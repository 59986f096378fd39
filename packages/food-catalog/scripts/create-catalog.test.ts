import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { CatalogFile } from '../src/catalog-file';
import { createCatalog } from './create-catalog';
import type { SelectedFood } from './selection';
import { DATASETS, readSourceFoods } from './source-tables';

const FOOD_HEADER =
  'source_id,description,carbohydrate_g,fiber_g,country,carbohydrate_basis,quality_flag';
const PORTION_HEADER = 'source_id,portion_description,gram_weight';

const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'food-sources-'));

function writeTable(tableName: string, lines: string[]): void {
  writeFileSync(path.join(sourceDirectory, `${tableName}.csv`), lines.join('\n'));
}

function buildCatalog(overrides: Partial<SelectedFood>): CatalogFile {
  const food: SelectedFood = {
    id: 'sr-01',
    sourceDescription: 'Grain',
    nameEn: 'Grain',
    nameAr: 'حبوب',
    aliases: [],
    searchPriority: 0,
    category: 'grains',
    measureId: 'half-cup',
    portionDescription: '1 cup',
    portionFoodId: '',
    ...overrides,
  };
  const measures = [{ id: 'half-cup', labelEn: '½ cup', labelAr: 'نصف كوب', portionCount: 0.5 }];
  return createCatalog({ foods: [food], measures }, readSourceFoods(sourceDirectory));
}

beforeAll(() => {
  for (const { dataset } of DATASETS) {
    writeTable(dataset, [FOOD_HEADER]);
    writeTable(`${dataset}-portions`, [PORTION_HEADER]);
  }
  writeTable('usda-sr28', [
    FOOD_HEADER,
    '01,Grain,28,,,,',
    '02,Flagged,9,1,,,revised',
    '03,Unknown,,1,,,',
  ]);
  writeTable('usda-sr28-portions', [PORTION_HEADER, '01,1 cup,160']);
  writeTable('arab-dishes', [FOOD_HEADER, 'eg-1,Dish,25,1,Egypt,available,']);
});

afterAll(() => rmSync(sourceDirectory, { recursive: true }));

test('takes the weight and nutrients from the source, with null for unknown fibre', () => {
  const catalog = buildCatalog({});

  expect(catalog.rowsByCategory).toEqual({
    grains: [[0, '01', 'Grain', 'حبوب', [], 0, 0, 80, 28, null]],
  });
});

const ARAB_DISH = { id: 'arab-eg-1', sourceDescription: 'Dish', portionFoodId: 'sr-01' };

test('cites the food that a portion is borrowed from', () => {
  expect(buildCatalog(ARAB_DISH).servings).toEqual([
    ['½ cup', 'نصف كوب', { dataset: 'usda-sr28', sourceId: '01', description: 'Grain' }],
  ]);
});

test('reads the country and carbohydrate basis of an Arab row', () => {
  expect(buildCatalog(ARAB_DISH).origins).toMatchObject([
    { country: 'EG', carbsBasis: 'available' },
  ]);
});

test.each([
  [{ id: 'sr-99' }, 'no source row'],
  [{ id: 'sr-02', sourceDescription: 'Flagged' }, 'quality_flag must be empty'],
  [{ id: 'sr-03', sourceDescription: 'Unknown' }, 'carbohydrate_g is empty'],
  [{ sourceDescription: 'Grain, raw' }, 'sourceDescription must be "Grain"'],
  [{ portionDescription: '1 bowl' }, 'must match 1 portion'],
  [{ measureId: 'bowl' }, 'is not in measures.csv'],
])('rejects the selection %o', (overrides, expectedMessage) => {
  expect(() => buildCatalog(overrides)).toThrow(expectedMessage);
});
