import type { CountryCode } from './countries';

/** Identifies one row of a published composition table. */
export type SourceReference = { dataset: string; sourceId: string };

/** The similar food whose household measure weight a food borrows. */
export type ServingReference = SourceReference & { description: string };

/** `total` carbohydrate includes fibre; `available` carbohydrate already excludes it. */
export type CarbsBasis = 'total' | 'available';

export type Food = {
  id: string;
  nameAr: string;
  nameEn: string;
  category: string;
  /** Names the measure without its weight, such as "1 cup". In English on a bundled food. */
  servingLabel: string;
  servingG: number;
  /** Carbohydrate in one serving. */
  carbsG: number;
  /** A bundled food is a `feed` food: the feed replaces it by `id`. */
  source: 'feed' | 'user';
  /** ISO 8601 date and time. */
  updatedAt: string;
  servingLabelAr?: string;
  aliases?: string[];
  /** Ranks the food above equally good matches, from 0 (the default) to 2 (a staple). */
  searchPriority?: number;
  carbsPer100G?: number;
  carbsBasis?: CarbsBasis;
  /** Fibre in one serving. Absent when unknown. */
  fiberG?: number;
  /** The country of the composition table. */
  country?: CountryCode;
  sourceReference?: SourceReference;
  /** Present when `servingG` is approximate. */
  servingReference?: ServingReference;
  /** True when `servingG` is a weight before cooking, which a weighed portion must not use. */
  isCookedWeightUnknown?: boolean;
};
