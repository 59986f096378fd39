import { isDeepStrictEqual } from 'node:util';
import type { CatalogFile, CatalogServing } from '../src/catalog-file';
import { roundToOneDecimal } from '../src/portions';
import type { Measure, SelectedFood, Selection } from './selection';
import type { SourceFood, SourceFoods } from './source-tables';

const HUNDRED_GRAM_MEASURE_ID = '100g';

function getSourceFood(sourceFoods: SourceFoods, foodId: string): SourceFood {
  const sourceFood = sourceFoods.get(foodId);
  if (!sourceFood) {
    throw new Error(`${foodId}: no source row has this id`);
  }
  if (sourceFood.qualityFlag !== '') {
    throw new Error(`${foodId}: quality_flag must be empty, received "${sourceFood.qualityFlag}"`);
  }
  return sourceFood;
}

function resolveServing(
  food: SelectedFood,
  measures: Measure[],
  sourceFoods: SourceFoods,
): { serving: CatalogServing; servingG: number } {
  const measure = measures.find(({ id }) => id === food.measureId);
  if (!measure) {
    throw new Error(`${food.id}: measureId "${food.measureId}" is not in measures.csv`);
  }
  const { labelEn, labelAr, portionCount } = measure;
  if (measure.id === HUNDRED_GRAM_MEASURE_ID) {
    return { serving: [labelEn, labelAr], servingG: 100 };
  }

  const portionFood = getSourceFood(sourceFoods, food.portionFoodId || food.id);
  const portions = portionFood.portions.filter(
    ({ description }) => description === food.portionDescription,
  );
  if (!portions[0] || portions.length > 1) {
    throw new Error(
      `${food.id}: portionDescription "${food.portionDescription}" must match 1 portion, matched ${portions.length}`,
    );
  }

  const { origin, sourceId, description } = portionFood;
  return {
    serving: food.portionFoodId
      ? [labelEn, labelAr, { dataset: origin.dataset, sourceId, description }]
      : [labelEn, labelAr],
    servingG: roundToOneDecimal(portions[0].weightG * portionCount),
  };
}

/** Returns the index of `value` in `table`, appending it when absent. */
function internValue<Value>(table: Value[], value: Value): number {
  const index = table.findIndex((entry) => isDeepStrictEqual(entry, value));
  return index === -1 ? table.push(value) - 1 : index;
}

/** Joins the selection, which holds no nutrient or weight, to the source rows. */
export function createCatalog(selection: Selection, sourceFoods: SourceFoods): CatalogFile {
  const catalog: CatalogFile = { origins: [], servings: [], rowsByCategory: {} };
  for (const food of selection.foods) {
    const sourceFood = getSourceFood(sourceFoods, food.id);
    if (sourceFood.description !== food.sourceDescription) {
      throw new Error(
        `${food.id}: sourceDescription must be "${sourceFood.description}", received "${food.sourceDescription}"`,
      );
    }
    if (sourceFood.carbsPer100G === null) {
      throw new Error(`${food.id}: carbohydrate_g is empty in the source row`);
    }
    const { serving, servingG } = resolveServing(food, selection.measures, sourceFoods);

    (catalog.rowsByCategory[food.category] ??= []).push([
      internValue(catalog.origins, sourceFood.origin),
      sourceFood.sourceId,
      food.nameEn,
      food.nameAr,
      food.aliases,
      food.searchPriority,
      internValue(catalog.servings, serving),
      servingG,
      sourceFood.carbsPer100G,
      sourceFood.fiberPer100G,
    ]);
  }
  return catalog;
}
