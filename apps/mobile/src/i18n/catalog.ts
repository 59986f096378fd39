type EnglishPlural = { one: string; other: string };
type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

/** The keys of an English catalog, with Arabic's six forms for each plural. */
export type ArabicCatalog<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends EnglishPlural
      ? ArabicPlural
      : ArabicCatalog<English[Key]>;
};

/** The dotted path of every message in a catalog. */
export type CatalogKey<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends string | EnglishPlural
    ? Key
    : `${Key}.${CatalogKey<Catalog[Key]>}`;
}[keyof Catalog & string];
