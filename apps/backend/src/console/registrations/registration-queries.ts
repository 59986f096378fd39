import type { CountryCode, Relation } from '@miqdar/api-contract';
import { normalizeDigits } from '@miqdar/text';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { registrations, type RegistrationRow } from '../../database/schema';
import { matchSearchText, PAGE_SIZE, calculatePagination, type Page } from '../list-queries';

export type RegistrationFilter = {
  search: string;
  country: CountryCode | undefined;
  relation: Relation | undefined;
  page: string;
};

const NEWEST_FIRST = [desc(registrations.createdAt), registrations.id];

function createCondition({ search, country, relation }: RegistrationFilter): SQL | undefined {
  // Numbers are stored in E.164 form, which has neither the trunk prefix 0 nor the prefix 00.
  const searchWithoutPrefix = normalizeDigits(search).replace(/^0+(?=\d)/, '');
  return and(
    matchSearchText(registrations.searchText, searchWithoutPrefix),
    country && eq(registrations.country, country),
    relation && eq(registrations.relation, relation),
  );
}

export async function listRegistrations(
  database: Database,
  filter: RegistrationFilter,
): Promise<Page<RegistrationRow>> {
  const condition = createCondition(filter);
  const totalCount = await database.$count(registrations, condition);
  const pagination = calculatePagination(filter.page, totalCount);
  const rows = await database
    .select()
    .from(registrations)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE)
    .offset(pagination.offset);
  return { rows, totalCount, pagination };
}

export function listAllRegistrations(
  database: Database,
  filter: RegistrationFilter,
): Promise<RegistrationRow[]> {
  return database
    .select()
    .from(registrations)
    .where(createCondition(filter))
    .orderBy(...NEWEST_FIRST);
}

export async function deleteRegistration(database: Database, id: string): Promise<void> {
  await database.delete(registrations).where(eq(registrations.id, id));
}
