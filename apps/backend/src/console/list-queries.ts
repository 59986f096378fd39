import { tokenizeSearchText } from '@miqdar/text';
import { and, like, sql, type Column, type SQL } from 'drizzle-orm';

export type Pagination = { pageNumber: number; pageCount: number; offset: number };
export type Page<Row> = { rows: Row[]; totalCount: number; pagination: Pagination };

export const PAGE_SIZE = 24;

/** Clamps the requested page, so erasing the last row of the last page shows the one before. */
export function calculatePagination(requestedPage: string, totalCount: number): Pagination {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pageNumber = Math.min(Math.max(Number.parseInt(requestedPage, 10) || 1, 1), pageCount);
  return { pageNumber, pageCount, offset: (pageNumber - 1) * PAGE_SIZE };
}

/** Tokens hold only letters and digits, so they need no LIKE escaping. */
export function matchSearchText(column: Column, search: string): SQL | undefined {
  if (search === '') return undefined;
  return (
    and(...tokenizeSearchText(search).map((token) => like(column, `%${token}%`))) ?? sql`false`
  );
}
