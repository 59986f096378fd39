import type {
  Bookmark,
  FavoriteFood,
  LogEntry,
  Profile,
  SavedMeal,
  UserFood,
} from '../../database/schema';
import type { Backup } from './backup-format';
import { isDefaultProfile, mergeProfiles, type ProfileMerge } from './merge-profiles';
import type { DataWithoutEntries, EntryVersion } from './repository';

export type StoredSnapshot = DataWithoutEntries & { entries: EntryVersion[] };
export type RecordChanges<Row> = { added: Row[]; updated: Row[] };

export type PersonPlan = ProfileMerge & {
  storedEntryCount: number;
  entries: RecordChanges<LogEntry>;
};

export type RestorePlan = {
  /** A new phone's untouched profile, which the restored people replace; otherwise null. */
  blankProfileId: string | null;
  /** The device settings after the restore. */
  settings: Backup['settings'];
  /** Everyone who is on the phone after the restore. */
  people: PersonPlan[];
  /** Backup entries that are skipped because their id is in another person's log. */
  skippedEntryCount: number;
  userFoods: RecordChanges<UserFood>;
  savedMeals: RecordChanges<SavedMeal>;
  favoriteFoods: RecordChanges<FavoriteFood>;
  bookmarks: RecordChanges<Bookmark>;
};

/** The sections that all people on a phone share. */
export const SHARED_SECTION_NAMES = [
  'userFoods',
  'savedMeals',
  'favoriteFoods',
  'bookmarks',
] as const;

export function createRestorePlan(stored: StoredSnapshot, backup: Backup): RestorePlan {
  const blankProfileId = findReplacedBlankProfileId(stored, backup);
  const isNewPhone = blankProfileId !== null;
  const storedProfiles = isNewPhone ? [] : stored.profiles;
  // A backup of foods alone must not add its untouched profile as a second person.
  const backupProfiles = !isNewPhone && findBlankProfile(backup) ? [] : backup.profiles;

  const storedEntries = indexById(stored.entries);
  const entries = backup.entries.filter(
    ({ id, profileId }) => (storedEntries.get(id)?.profileId ?? profileId) === profileId,
  );
  const storedArticleIds = new Set(stored.bookmarks.map(({ articleId }) => articleId));

  return {
    blankProfileId,
    settings: isNewPhone ? backup.settings : stored.settings,
    people: mergeProfiles(storedProfiles, backupProfiles).map((merge) => {
      const isOwnEntry = ({ profileId }: EntryVersion): boolean => profileId === merge.profile.id;
      return {
        ...merge,
        storedEntryCount: stored.entries.filter(isOwnEntry).length,
        entries: compareRecords(storedEntries, entries.filter(isOwnEntry)),
      };
    }),
    skippedEntryCount: backup.entries.length - entries.length,
    userFoods: compareRecords(indexById(stored.userFoods), backup.userFoods),
    savedMeals: compareRecords(indexById(stored.savedMeals), backup.savedMeals),
    favoriteFoods: compareRecords(indexById(stored.favoriteFoods), backup.favoriteFoods),
    bookmarks: {
      added: backup.bookmarks.filter(({ articleId }) => !storedArticleIds.has(articleId)),
      updated: [],
    },
  };
}

export function countChanges({ added, updated }: RecordChanges<unknown>): number {
  return added.length + updated.length;
}

export function hasChanges(plan: RestorePlan): boolean {
  return (
    plan.people.some(
      ({ kind, entries }) => kind === 'added' || kind === 'replaced' || countChanges(entries) > 0,
    ) || SHARED_SECTION_NAMES.some((sectionName) => countChanges(plan[sectionName]) > 0)
  );
}

function findReplacedBlankProfileId(stored: StoredSnapshot, backup: Backup): string | null {
  const blankProfile = findBlankProfile(stored);
  if (blankProfile === undefined) return null;
  return backup.profiles.some(({ id }) => id === blankProfile.id) ? null : blankProfile.id;
}

/** Returns the profile that the app created at first launch, if it is alone and still unused. */
function findBlankProfile({
  profiles,
  entries,
}: Pick<StoredSnapshot, 'profiles' | 'entries'>): Profile | undefined {
  return profiles.length === 1 && entries.length === 0
    ? profiles.find(isDefaultProfile)
    : undefined;
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

function compareRecords<Row extends { id: string; updatedAt: number }>(
  storedRows: Map<string, { updatedAt: number }>,
  backupRows: Row[],
): RecordChanges<Row> {
  const changes: RecordChanges<Row> = { added: [], updated: [] };
  for (const row of backupRows) {
    const storedRow = storedRows.get(row.id);
    if (storedRow === undefined) {
      changes.added.push(row);
    } else if (row.updatedAt > storedRow.updatedAt) {
      changes.updated.push(row);
    }
  }
  return changes;
}
