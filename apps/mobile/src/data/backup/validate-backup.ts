import { custom, gte, literal, object, type ZodMiniType } from 'zod/mini';
import type { LogEntry, Profile } from '../../database/schema';
import { favoriteFoodSchema, savedMealSchema, userFoodSchema } from '../foods/record-schemas';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  type Backup,
  type SectionName,
} from './backup-format';
import { runInSteps, type ProgressListener } from '../progress';
import {
  bookmarkSchema,
  entrySchema,
  profileSchema,
  settingsSchema,
  timeSchema,
} from './record-schemas';

const SECTIONS_WITH_IDS = [
  'profiles',
  'entries',
  'userFoods',
  'savedMeals',
  'favoriteFoods',
] as const;

/** Refuses times converted to seconds, which would date every dose in 1970. */
const MIN_CREATED_AT_MS = Date.UTC(1971, 0);

// Records are parsed one at a time, so that validation stops at the first invalid one.
const sectionSchema = custom<unknown[]>(Array.isArray);

const entryTimeSchema = object({ takenAt: timeSchema });

const structureSchema = object({
  format: literal(BACKUP_FORMAT),
  version: literal(BACKUP_VERSION),
  createdAt: timeSchema.check(gte(MIN_CREATED_AT_MS)),
  settings: settingsSchema,
  profiles: sectionSchema,
  entries: sectionSchema,
  userFoods: sectionSchema,
  savedMeals: sectionSchema,
  favoriteFoods: sectionSchema,
  bookmarks: sectionSchema,
});

/** Returns `content` without unknown keys, or rejects with a BackupError for its first fault. */
export async function validateBackup(
  content: unknown,
  onProgress: ProgressListener,
): Promise<Backup> {
  const { data: structure } = structureSchema.safeParse(content);
  if (structure === undefined) throw new BackupError({ kind: 'invalidStructure' });

  const profiles = parseRecords('profiles', profileSchema, structure.profiles);
  if (!profiles.some(({ id }) => id === structure.settings.activeProfileId)) {
    throw new BackupError({ kind: 'invalidStructure' });
  }

  const backup: Backup = {
    ...structure,
    profiles,
    userFoods: parseRecords('userFoods', userFoodSchema, structure.userFoods),
    savedMeals: parseRecords('savedMeals', savedMealSchema, structure.savedMeals),
    favoriteFoods: parseRecords('favoriteFoods', favoriteFoodSchema, structure.favoriteFoods),
    bookmarks: parseRecords('bookmarks', bookmarkSchema, structure.bookmarks),
    entries: await parseEntries(structure.entries, onProgress),
  };
  assertKnownProfileIds(backup.entries, profiles);
  for (const sectionName of SECTIONS_WITH_IDS) assertUniqueIds(sectionName, backup[sectionName]);
  return backup;
}

async function parseEntries(records: unknown[], onProgress: ProgressListener): Promise<LogEntry[]> {
  const entries: LogEntry[] = [];
  await runInSteps(records.length, onProgress, (startIndex, endIndex) => {
    entries.push(
      ...parseRecords('entries', entrySchema, records.slice(startIndex, endIndex), startIndex),
    );
  });
  return entries;
}

function parseRecords<Row>(
  sectionName: SectionName,
  schema: ZodMiniType<Row>,
  records: unknown[],
  startIndex = 0,
): Row[] {
  return records.map((record, index) => {
    const result = schema.safeParse(record);
    if (result.success) return result.data;
    throw new BackupError({
      kind: 'invalidRecord',
      sectionName,
      recordIndex: startIndex + index,
      fieldName: String(result.error.issues[0]?.path[0] ?? ''),
      ...entryTimeSchema.safeParse(record).data,
    });
  });
}

function assertKnownProfileIds(entries: LogEntry[], profiles: Profile[]): void {
  const profileIds = new Set(profiles.map(({ id }) => id));
  const recordIndex = entries.findIndex(({ profileId }) => !profileIds.has(profileId));
  if (recordIndex !== -1) {
    throw new BackupError({
      kind: 'invalidRecord',
      sectionName: 'entries',
      recordIndex,
      fieldName: 'profileId',
    });
  }
}

function assertUniqueIds(sectionName: SectionName, records: { id: string }[]): void {
  const seenIds = new Set<string>();
  records.forEach(({ id }, recordIndex) => {
    if (seenIds.has(id)) {
      throw new BackupError({ kind: 'invalidRecord', sectionName, recordIndex, fieldName: 'id' });
    }
    seenIds.add(id);
  });
}
