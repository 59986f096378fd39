import { expect, test } from '@jest/globals';
import { FIRST_PROFILE_ID, type SeedEntry } from '../../../../../dev/demo-data/seed';
import { FakeDevice } from '../../../../../test/support/fake-device';
import { NOW_MS } from '../../../../../test/support/fixtures';
import { createStore, type AppStore } from '../../store/create-store';
import { startApp } from '../session/thunks';
import { getDayRange } from './local-days';
import { findEntriesInRange } from './repository';
import { selectRecentEntries } from './slice';
import { editEntry, removeEntry } from './thunks';

const TODAY_RANGE = getDayRange(NOW_MS);
const DOSE_ENTRY: SeedEntry = { takenAt: NOW_MS - 1000, insulinUnits: 3, insulinKind: 'rapid' };

async function startStore(entries: SeedEntry[]): Promise<AppStore> {
  const device = new FakeDevice();
  await device.applySeed({ profiles: [{ name: 'Layla' }, { name: 'Omar' }], entries });
  const store = createStore({ ...device.services, getNowMs: () => NOW_MS });
  await store.dispatch(startApp());
  return store;
}

async function findTodayIds(store: AppStore): Promise<string[]> {
  const entries = await store.dispatch((_dispatch, _getState, { database }) =>
    database.transaction((transaction) =>
      findEntriesInRange(transaction, FIRST_PROFILE_ID, TODAY_RANGE),
    ),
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
