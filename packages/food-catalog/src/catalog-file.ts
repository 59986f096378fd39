import type { CountryCode } from './countries';
import type { CarbsBasis, ServingReference } from './food';

export type CatalogOrigin = {
  dataset: string;
  idPrefix: string;
  country: CountryCode;
  carbsBasis?: CarbsBasis;
};

export type CatalogServing = [
  labelEn: string,
  labelAr: string,
  servingReference?: ServingReference,
];

export type CatalogRow = [
  originIndex: number,
  sourceId: string,
  nameEn: string,
  nameAr: string,
  aliases: string[],
  searchPriority: number,
  servingIndex: number,
  servingG: number,
  carbsPer100G: number,
  fiberPer100G: number | null,
];

/** The format of data/foods.json. Tuples and shared tables keep the app bundle small. */
export type CatalogFile = {
  origins: CatalogOrigin[];
  servings: CatalogServing[];
  rowsByCategory: Record<string, CatalogRow[]>;
};
