import type { Transaction } from '../../database/database';
import {
  bookmarks,
  favoriteFoods,
  logEntries,
  savedMeals,
  userFoods,
  type Profile,
} from '../../database/schema';
import { deleteProfile, upsertProfile } from '../profile/repository';
import { updateSettings } from '../settings/repository';
import { isAmbiguousName } from './merge-profiles';
import type { ProgressListener } from '../progress';
import type { PersonPlan, RecordChanges, RestorePlan } from './restore-plan';
import { upsertRows } from './upsert-rows';

export type PersonChoices = { profileId: string; name: string; keepsStoredValues: boolean };

/** The user's answers in the preview. A person who is not listed is restored as planned. */
export type RestoreChoices = { people: PersonChoices[]; keepsStoredUnits: boolean };

export async function applyRestorePlan(
  transaction: Transaction,
  plan: RestorePlan,
  choices: RestoreChoices,
  onProgress: ProgressListener,
): Promise<void> {
  const profiles = plan.people.map((person) => resolveProfile(person, choices));
  if (profiles.map(({ name }) => name).some(isAmbiguousName)) {
    throw new Error(`choices must give each of the ${profiles.length} people a distinct name`);
  }
  const { activeProfileId } = plan.settings;

  for (const profile of profiles) await upsertProfile(transaction, profile);
  await updateSettings(transaction, choices.keepsStoredUnits ? { activeProfileId } : plan.settings);
  if (plan.blankProfileId !== null) await deleteProfile(transaction, plan.blankProfileId);
  await upsertRows(
    transaction,
    logEntries,
    plan.people.flatMap(({ entries }) => getChangedRows(entries)),
    onProgress,
  );
  await upsertRows(transaction, userFoods, getChangedRows(plan.userFoods));
  await upsertRows(transaction, savedMeals, getChangedRows(plan.savedMeals));
  await upsertRows(transaction, favoriteFoods, getChangedRows(plan.favoriteFoods));
  await upsertRows(transaction, bookmarks, getChangedRows(plan.bookmarks));
}

function resolveProfile(person: PersonPlan, { people }: RestoreChoices): Profile {
  const choices = people.find(({ profileId }) => profileId === person.profile.id);
  if (choices === undefined) return person.profile;
  const profile =
    person.kind === 'replaced' && choices.keepsStoredValues ? person.storedProfile : person.profile;
  // updatedAt stays: a new name must not make old factors outrank those of a later backup.
  return { ...profile, name: choices.name };
}

function getChangedRows<Row>({ added, updated }: RecordChanges<Row>): Row[] {
  return added.concat(updated);
}
