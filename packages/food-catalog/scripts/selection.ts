import path from 'node:path';
import { z } from 'zod';
import { FOOD_CATEGORIES } from '../src/categories';
import { readCsv } from './read-csv';

const selectedFoodSchema = z.object({
  id: z.string().min(1),
  sourceDescription: z.string().min(1),
  nameEn: z.string().min(1),
  nameAr: z.string().min(1),
  aliases: z.string().transform((cell) => cell.split(';').filter((alias) => alias !== '')),
  searchPriority: z.coerce.number().int().min(0).max(2),
  measureId: z.string().min(1),
  /** The published portion. Empty for a serving of 100 g. */
  portionDescription: z.string(),
  /** The similar food that publishes the portion. Empty when the food publishes its own. */
  portionFoodId: z.string(),
});

const measureSchema = z.object({
  id: z.string().min(1),
  labelEn: z.string().min(1),
  labelAr: z.string().min(1),
  /** The number of published portions in the measure, such as 10 for "10 pieces". */
  portionCount: z.coerce.number().positive(),
});

export type SelectedFood = z.infer<typeof selectedFoodSchema> & { category: string };
export type Measure = z.infer<typeof measureSchema>;
export type Selection = { foods: SelectedFood[]; measures: Measure[] };

export function readSelection(selectionDirectory: string): Selection {
  return {
    foods: FOOD_CATEGORIES.flatMap(({ id: category }) =>
      readCsv(path.join(selectionDirectory, 'foods', `${category}.csv`), selectedFoodSchema).map(
        (food) => ({ ...food, category }),
      ),
    ),
    measures: readCsv(path.join(selectionDirectory, 'measures.csv'), measureSchema),
  };
}
