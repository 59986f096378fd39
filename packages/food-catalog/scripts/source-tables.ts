import path from 'node:path';
import { z } from 'zod';
import type { CatalogOrigin } from '../src/catalog-file';
import { COUNTRIES, type CountryCode } from '../src/countries';
import type { CarbsBasis } from '../src/food';
import { readCsv } from './read-csv';

export type SourceFood = {
  origin: CatalogOrigin;
  sourceId: string;
  description: string;
  carbsPer100G: number | null;
  fiberPer100G: number | null;
  qualityFlag: string;
  portions: { description: string; weightG: number }[];
};

/** Keyed by food id, such as `fndds-56205008`. */
export type SourceFoods = Map<string, SourceFood>;

type Dataset = Omit<CatalogOrigin, 'country'> & { country?: CountryCode; hasPortions?: boolean };

/** `arab-dishes` states its country and carbohydrate basis in each row. */
export const DATASETS: Dataset[] = [
  { dataset: 'arab-dishes', idPrefix: 'arab' },
  {
    dataset: 'usda-fndds-2021-2023',
    idPrefix: 'fndds',
    country: 'US',
    carbsBasis: 'total',
    hasPortions: true,
  },
  { dataset: 'usda-sr28', idPrefix: 'sr', country: 'US', carbsBasis: 'total', hasPortions: true },
  { dataset: 'anses-ciqual-2025', idPrefix: 'ciqual', country: 'FR', carbsBasis: 'available' },
  { dataset: 'uk-cofid-2021', idPrefix: 'cofid', country: 'GB', carbsBasis: 'available' },
];

// An empty cell is an unknown value, which Number() would turn into 0.
const nutrientSchema = z
  .string()
  .transform((cell) => (cell.trim() === '' ? null : Number(cell)))
  .pipe(z.number().nullable());

const foodRowSchema = z.object({
  source_id: z.string(),
  description: z.string(),
  carbohydrate_g: nutrientSchema,
  fiber_g: nutrientSchema,
  country: z.string().default(''),
  carbohydrate_basis: z.string().default(''),
  quality_flag: z.string().default(''),
});

const portionRowSchema = z.object({
  source_id: z.string(),
  portion_description: z.string(),
  gram_weight: z.coerce.number().positive(),
});

function parseCountry(countryName: string): CountryCode {
  const countryCodes = Object.keys(COUNTRIES) as CountryCode[];
  const country = countryCodes.find((code) => countryName.startsWith(COUNTRIES[code].nameEn));
  if (!country) {
    throw new Error(`country must be listed in COUNTRIES, received "${countryName}"`);
  }
  return country;
}

function parseCarbsBasis(basis: string): CarbsBasis | undefined {
  if (basis.startsWith('total')) {
    return 'total';
  }
  return /^available|excluding listed fibre/.test(basis) ? 'available' : undefined;
}

export function readSourceFoods(sourceDirectory: string): SourceFoods {
  const sourceFoods: SourceFoods = new Map();
  for (const { dataset, idPrefix, country, carbsBasis, hasPortions } of DATASETS) {
    for (const row of readCsv(path.join(sourceDirectory, `${dataset}.csv`), foodRowSchema)) {
      sourceFoods.set(`${idPrefix}-${row.source_id}`, {
        origin: {
          dataset,
          idPrefix,
          country: country ?? parseCountry(row.country),
          carbsBasis: carbsBasis ?? parseCarbsBasis(row.carbohydrate_basis),
        },
        sourceId: row.source_id,
        description: row.description,
        carbsPer100G: row.carbohydrate_g,
        fiberPer100G: row.fiber_g,
        qualityFlag: row.quality_flag,
        portions: [],
      });
    }
    if (hasPortions) {
      const portionsPath = path.join(sourceDirectory, `${dataset}-portions.csv`);
      for (const row of readCsv(portionsPath, portionRowSchema)) {
        sourceFoods
          .get(`${idPrefix}-${row.source_id}`)
          ?.portions.push({ description: row.portion_description, weightG: row.gram_weight });
      }
    }
  }
  return sourceFoods;
}
