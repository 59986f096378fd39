import { useState } from 'react';
import type { RestoreChoices } from '../../data/backup/apply-restore-plan';
import { BackupError } from '../../data/backup/backup-format';
import { previewRestore, restoreBackup, type RestorePreview } from '../../data/backup/thunks';
import { useAppDispatch } from '../../data/hooks';
import { useServices } from '../../services/services-context';
import { useAsyncAction } from '../../ui';
import type { RestoreProblem } from './problem-text';

export type RestoreStep =
  | { kind: 'reading' | 'writing'; fraction: number }
  | { kind: 'refused'; problem: RestoreProblem }
  | { kind: 'preview'; preview: RestorePreview; failedChoices?: RestoreChoices }
  | { kind: 'restored'; backupCreatedAt: number };

export type RestoreFlow = {
  /** Null until a file is picked. */
  step: RestoreStep | null;
  pickFile: () => void;
  restorePreview: (preview: RestorePreview, choices: RestoreChoices) => void;
  closeFlow: () => void;
};

export function useRestoreFlow(): RestoreFlow {
  const dispatch = useAppDispatch();
  const { files, logError, playHaptic } = useServices();
  const [step, setStep] = useState<RestoreStep | null>(null);

  const pickAction = useAsyncAction(async () => {
    try {
      const file = await files.pickFile();
      if (file === null) return;
      const showProgress = (fraction: number): void => setStep({ kind: 'reading', fraction });
      showProgress(0);
      setStep({ kind: 'preview', preview: await dispatch(previewRestore(file, showProgress)) });
    } catch (error) {
      logError(error);
      playHaptic('warning');
      setStep({
        kind: 'refused',
        problem: error instanceof BackupError ? error.problem : { kind: 'unreadable' },
      });
    }
  });

  const restoreAction = useAsyncAction(async (preview: RestorePreview, choices: RestoreChoices) => {
    const showProgress = (fraction: number): void => setStep({ kind: 'writing', fraction });
    try {
      showProgress(0);
      await dispatch(restoreBackup(preview.backup, choices, showProgress));
      playHaptic('save');
      setStep({ kind: 'restored', backupCreatedAt: preview.backup.createdAt });
    } catch (error) {
      logError(error);
      setStep({ kind: 'preview', preview, failedChoices: choices });
    }
  });

  return {
    step,
    pickFile: pickAction.run,
    restorePreview: restoreAction.run,
    closeFlow: () => setStep(null),
  };
}
