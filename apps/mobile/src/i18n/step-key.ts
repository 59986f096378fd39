import type { TranslationKey } from './translator';

type ParentKey<Key, Leaf extends string> = Key extends `${infer Parent}.${Leaf}` ? Parent : never;

/** The path of a catalog entry that has both a `title` and a `description`. */
export type StepKey = ParentKey<TranslationKey, 'title'> & ParentKey<TranslationKey, 'description'>;
