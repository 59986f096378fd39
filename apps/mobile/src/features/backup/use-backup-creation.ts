import { useState } from 'react';
import { BackupError, type BackupProblem } from '../../data/backup/backup-format';
import { shareBackup } from '../../data/backup/thunks';
import { useAppDispatch } from '../../data/hooks';
import { useServices } from '../../services/services-context';
import { useAsyncAction } from '../../ui';

export type CreationStatus =
  | { kind: 'idle' | 'shared' }
  | { kind: 'pending'; fraction: number }
  /** `problem` is null when the database or the file system failed. */
  | { kind: 'failed'; problem: BackupProblem | null };

export function useBackupCreation(): { status: CreationStatus; createBackup: () => void } {
  const dispatch = useAppDispatch();
  const { logError } = useServices();
  const [status, setStatus] = useState<CreationStatus>({ kind: 'idle' });

  const createAction = useAsyncAction(async () => {
    try {
      setStatus({ kind: 'pending', fraction: 0 });
      await dispatch(shareBackup((fraction) => setStatus({ kind: 'pending', fraction })));
      setStatus({ kind: 'shared' });
    } catch (error) {
      logError(error);
      setStatus({ kind: 'failed', problem: error instanceof BackupError ? error.problem : null });
    }
  });

  return { status, createBackup: createAction.run };
}
