import { gt, literal, number, object } from 'zod/mini';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backup-format';
import type { ProgressListener } from '../progress';
import { validateBackup } from './validate-backup';

const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

const formatSchema = object({ format: literal(BACKUP_FORMAT) });
const newerVersionSchema = object({ version: number().check(gt(BACKUP_VERSION)) });

/** Rejects with a BackupError when `text` is not a backup that this release can restore. */
export async function parseBackup(text: string, onProgress: ProgressListener): Promise<Backup> {
  // trim also removes a byte-order mark.
  const content = parseJson(text.trim());
  if (!formatSchema.safeParse(content).success) throw new BackupError({ kind: 'foreign' });
  if (newerVersionSchema.safeParse(content).success)
    throw new BackupError({ kind: 'newerVersion' });
  return validateBackup(content, onProgress);
}

/** Rejects with a BackupError instead of returning a text that a restore would refuse. */
export async function serializeBackup(
  backup: Backup,
  onProgress: ProgressListener,
): Promise<string> {
  const text = JSON.stringify(await validateBackup(backup, onProgress));
  if (exceedsSizeLimit(text)) throw new BackupError({ kind: 'tooLarge' });
  return text;
}

function exceedsSizeLimit(text: string): boolean {
  // A UTF-16 code unit takes at most 3 bytes, so most texts need not be encoded.
  return (
    3 * text.length > MAX_BACKUP_BYTES && new TextEncoder().encode(text).length > MAX_BACKUP_BYTES
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isPartOfBackup = FILE_PREFIX.startsWith(text) || text.includes(`"${BACKUP_FORMAT}"`);
    throw new BackupError({ kind: isPartOfBackup ? 'truncated' : 'foreign' });
  }
}
