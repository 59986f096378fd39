import type { ContentLanguage } from '@miqdar/api-contract';
import { eq, isNull, or, type Column, type SQL } from 'drizzle-orm';

/** Matches items in `language` and items without one. A null `language` matches every item. */
export function matchLanguage(column: Column, language: ContentLanguage | null): SQL | undefined {
  return language === null ? undefined : or(eq(column, language), isNull(column));
}
