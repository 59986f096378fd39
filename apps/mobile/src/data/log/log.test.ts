import { expect, test } from '@jest/globals';
import { FIRST_PROFILE_ID, type SeedEntry } from '../../../../../dev/demo-data/seed';
import { runQuery, startFixedClockStore } from '../../../../../test/support/app-store';
import { NOW_MS } from '../../../../../test/support/fixtures';
import type { AppStore } from '../../store/create-store';
import { getDayRange } from './local-days';
import { findEntriesInRange } from './repository';
import { selectRecentEntries } from './slice';
import { editEntry, removeEntry } from './thunks';

const TODAY_RANGE = getDayRange(NOW_MS);
const DOSE_ENTRY: SeedEntry = { takenAt: NOW_MS - 1000, insulinUnits: 3, insulinKind: 'rapid' };

function startStore(entries: SeedEntry[]): Promise<AppStore> {
  return startFixedClockStore({ profiles: [{ name: 'Layla' }, { name: 'Omar' }], entries });
}

async function findTodayIds(store: AppStore): Promise<string[]> {
  const entries = await runQuery(store, (transaction) =>
    findEntriesInRange(transaction, FIRST_PROFILE_ID, TODAY_RANGE),
  );
  return entries.map(({ id }) => id);
}

test('findEntriesInRange includes startMs and excludes endMs', async () => {
  const { startMs, endMs } = TODAY_RANGE;
  const store = await startStore(
    [startMs - 1, startMs, endMs - 1, endMs].map((takenAt) => ({ takenAt, carbsG: 10 })),
  );

  expect(await findTodayIds(store)).toEqual(['entry-2', 'entry-3']);
});

test('findEntriesInRange orders entries of one instant by createdAt', async () => {
  const store = await startStore([
    { ...DOSE_ENTRY, createdAt: 2 },
    { ...DOSE_ENTRY, createdAt: 1 },
  ]);

  expect(await findTodayIds(store)).toEqual(['entry-2', 'entry-1']);
});

test("findEntriesInRange omits another person's entries", async () => {
  const store = await startStore([{ ...DOSE_ENTRY, profileId: 'profile-2' }]);

  expect(await findTodayIds(store)).toEqual([]);
});

test('editEntry updates the entries that dose decisions read', async () => {
  const store = await startStore([DOSE_ENTRY]);

  await store.dispatch(editEntry('entry-1', { insulinUnits: 2 }));

  expect(selectRecentEntries(store.getState())).toMatchObject([
    { insulinUnits: 2, createdAt: DOSE_ENTRY.takenAt, updatedAt: NOW_MS },
  ]);
});

test("editEntry rejects another person's entry", async () => {
  const store = await startStore([{ ...DOSE_ENTRY, profileId: 'profile-2' }]);

  await expect(store.dispatch(editEntry('entry-1', { insulinUnits: 2 }))).rejects.toThrow(
    'received entry-1',
  );
});

test('removeEntry removes a dose from the entries that dose decisions read', async () => {
  const store = await startStore([DOSE_ENTRY]);

  await store.dispatch(removeEntry('entry-1'));

  expect(selectRecentEntries(store.getState())).toHaveLength(0);
});
