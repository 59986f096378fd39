import manifest from '../data/manifest.json';
import type { CatalogFile, CatalogRow } from './catalog-file';
import type { Food } from './food';
import { roundToOneDecimal } from './portions';

/** A hash of the bundled foods. */
export const CATALOG_VERSION: string = manifest.version;

function decodeRow(catalog: CatalogFile, category: string, row: CatalogRow): Food {
  const [originIndex, sourceId, nameEn, nameAr, aliases, searchPriority, ...figures] = row;
  const [servingIndex, servingG, carbsPer100G, fiberPer100G] = figures;
  const origin = catalog.origins[originIndex];
  const serving = catalog.servings[servingIndex];
  if (!origin || !serving) {
    throw new RangeError(`originIndex or servingIndex is out of range for sourceId ${sourceId}`);
  }
  const [servingLabel, servingLabelAr, servingReference] = serving;

  return {
    id: `${origin.idPrefix}-${sourceId}`,
    nameAr,
    nameEn,
    category,
    servingLabel,
    servingG,
    carbsG: roundToOneDecimal((carbsPer100G * servingG) / 100),
    source: 'feed',
    updatedAt: manifest.updatedAt,
    servingLabelAr,
    aliases,
    searchPriority,
    carbsPer100G,
    carbsBasis: origin.carbsBasis,
    fiberG: fiberPer100G === null ? undefined : roundToOneDecimal((fiberPer100G * servingG) / 100),
    country: origin.country,
    sourceReference: { dataset: origin.dataset, sourceId },
    servingReference,
  };
}

export function loadBundledFoods(): Food[] {
  // A static import would evaluate the whole list at app launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const catalog: CatalogFile = require('../data/foods.json');
  return Object.entries(catalog.rowsByCategory).flatMap(([category, rows]) =>
    rows.map((row) => decodeRow(catalog, category, row)),
  );
}
