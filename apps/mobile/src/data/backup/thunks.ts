import { lightFormat } from 'date-fns/lightFormat';
import type { Transaction } from '../../database/database';
import type { PickedFile } from '../../services/files';
import { startupFailed } from '../session/slice';
import { reloadStoredData } from '../session/thunks';
import type { AppThunk } from '../state';
import { applyRestorePlan, type RestoreChoices } from './apply-restore-plan';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backup-format';
import { parseBackup, serializeBackup } from './backup-text';
import { scaleProgress, type ProgressListener } from '../progress';
import { findAllEntries, findDataWithoutEntries, findEntryVersions } from './repository';
import { createRestorePlan, type RestorePlan } from './restore-plan';

export type RestorePreview = { backup: Backup; plan: RestorePlan };

/** Writes the backup file and opens the share sheet. */
export function shareBackup(onProgress: ProgressListener): AppThunk {
  return async (_dispatch, _getState, { database, files, getNowMs }) => {
    const eraseCount = database.getEraseCount();
    const createdAt = getNowMs();
    const backup = await database.transaction(async (transaction): Promise<Backup> => ({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt,
      ...(await findDataWithoutEntries(transaction)),
      entries: await findAllEntries(transaction, scaleProgress(onProgress, 0, 0.5)),
    }));
    const text = await serializeBackup(backup, scaleProgress(onProgress, 0.5, 1));
    // No file may appear after "Delete all my data".
    if (database.getEraseCount() !== eraseCount) return;

    const fileName = `${BACKUP_FORMAT}-${lightFormat(createdAt, 'yyyy-MM-dd-HHmm')}.json`;
    await files.shareTextFile({ fileName, mimeType: 'application/json', text });
  };
}

/** Writes nothing. Rejects with a BackupError when `file` is refused. */
export function previewRestore(
  file: PickedFile,
  onProgress: ProgressListener,
): AppThunk<Promise<RestorePreview>> {
  return async (_dispatch, _getState, { database }) => {
    if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
    const backup = await parseBackup(await file.readText(), scaleProgress(onProgress, 0, 0.8));
    const plan = await database.transaction((transaction) =>
      planRestore(transaction, backup, scaleProgress(onProgress, 0.8, 1)),
    );
    return { backup, plan };
  };
}

/** Merges `backup` in one transaction. It rejects only when nothing has changed. */
export function restoreBackup(
  backup: Backup,
  choices: RestoreChoices,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, _getState, { database, logError }) => {
    await database.transaction(async (transaction) => {
      // The preview's plan may be outdated, and could delete a profile that is no longer blank.
      const plan = await planRestore(transaction, backup, scaleProgress(onProgress, 0, 0.1));
      await applyRestorePlan(transaction, plan, choices, scaleProgress(onProgress, 0.1, 1));
    });
    try {
      await dispatch(reloadStoredData());
    } catch (error) {
      // Redux still holds the replaced factors, so no screen may stay open.
      logError(error);
      dispatch(startupFailed());
    }
  };
}

async function planRestore(
  transaction: Transaction,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const data = await findDataWithoutEntries(transaction);
  const entries = await findEntryVersions(transaction, onProgress);
  return createRestorePlan({ ...data, entries }, backup);
}
