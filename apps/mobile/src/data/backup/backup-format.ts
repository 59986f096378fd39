import type {
  Bookmark,
  DeviceSettings,
  FavoriteFood,
  LogEntry,
  Profile,
  SavedMeal,
  UnitSettings,
  UserFood,
} from '../../database/schema';

export const BACKUP_FORMAT = 'miqdar-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupRecords = {
  profiles: Profile[];
  entries: LogEntry[];
  userFoods: UserFood[];
  savedMeals: SavedMeal[];
  favoriteFoods: FavoriteFood[];
  bookmarks: Bookmark[];
};

export type SectionName = keyof BackupRecords;

/** The contents of a backup file; see docs/backup.md. */
export type Backup = BackupRecords & {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: number;
  settings: UnitSettings & Pick<DeviceSettings, 'activeProfileId'>;
};

export type BackupProblem =
  | { kind: 'tooLarge' | 'foreign' | 'truncated' | 'newerVersion' | 'invalidStructure' }
  | {
      kind: 'invalidRecord';
      sectionName: SectionName;
      recordIndex: number;
      fieldName: string;
      /** By which the user can find an entry in the log. */
      takenAt?: number;
    };

/** A backup that is refused, on reading or on writing. The message holds no health value. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup is invalid: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
