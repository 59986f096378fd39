import { getDoseSizeReasons, isCurrentReading, type DoseSizeReason } from '@miqdar/clinical';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DoseSizeDialog } from '../../../components/dose-size-dialog';
import { glucoseChanged, loggedReadingSent } from '../../../data/dose-draft/slice';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { selectRecentEntries } from '../../../data/log/slice';
import { addEntry, editEntry, type EntryFields } from '../../../data/log/thunks';
import { selectActiveProfile } from '../../../data/profile/selectors';
import type { LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services-context';
import { navigateBack, useAsyncAction, useToast } from '../../../ui';
import { SavedAlertDialog } from './saved-alert-dialog';
import type { EntryFormState } from './use-entry-form';
import type { ReadingAlert } from './use-reading-alert';

type UnconfirmedDose = { fields: EntryFields; insulinUnits: number; reasons: DoseSizeReason[] };

type SubmissionOptions = {
  entry: LogEntry | null;
  form: EntryFormState;
  alert: ReadingAlert;
  disableGuard: () => void;
};

type EntrySubmission = {
  saveEntry: () => Promise<void>;
  treatLow: () => Promise<void>;
  isPending: boolean;
  isSaved: boolean;
  hasFailed: boolean;
  dialogs: ReactNode;
};

export function useEntrySubmission(options: SubmissionOptions): EntrySubmission {
  const { entry, form, alert, disableGuard } = options;
  const { t } = useTranslation();
  const { getNowMs, logError } = useServices();
  const { showSuccess, showError } = useToast();
  const dispatch = useAppDispatch();
  const { tdd, carbRatio } = useAppSelector(selectActiveProfile);
  const recentEntries = useAppSelector(selectRecentEntries);
  const [unconfirmedDose, setUnconfirmedDose] = useState<UnconfirmedDose | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);
  const [isAlertOpen, setIsAlertOpen] = useState(false);
  const entryId = savedId ?? entry?.id ?? null;

  function findUnconfirmedDose(fields: EntryFields): UnconfirmedDose | null {
    const { insulinKind, insulinUnits } = fields;
    if (insulinKind !== 'rapid' || insulinUnits === null) return null;
    if (entry?.insulinKind === 'rapid' && entry.insulinUnits === insulinUnits) return null;
    const reasons = getDoseSizeReasons({
      totalUnits: insulinUnits,
      tdd,
      carbRatio,
      entries: recentEntries.filter(({ id }) => id !== entryId),
      nowMs: getNowMs(),
    });
    return reasons.length > 0 ? { fields, insulinUnits, reasons } : null;
  }

  async function writeEntry(fields: EntryFields): Promise<string> {
    let id = entryId;
    if (id === null) {
      id = (await dispatch(addEntry(fields))).id;
    } else {
      await dispatch(editEntry(id, fields));
    }
    setSavedId(id);
    setUnconfirmedDose(null);
    disableGuard();
    showSuccess(t('common.saved'));
    return id;
  }

  async function writeAndClose(fields: EntryFields): Promise<void> {
    await writeEntry(fields);
    const hasUnseenAlert = alert.isTyping && (alert.isLow || alert.warning !== null);
    if (hasUnseenAlert) {
      setIsAlertOpen(true);
    } else {
      navigateBack();
    }
  }

  /** With `loggedId`, Low treatment adds its carbs to that entry; without, it logs the reading. */
  function openLowTreatment(loggedId: string | null): void {
    const reading = { text: form.values.glucose, meterLimit: form.values.meterLimit };
    const takenAtMs = Math.min(form.values.takenAt ?? Infinity, getNowMs());
    if (isCurrentReading(takenAtMs, getNowMs())) {
      dispatch(
        loggedId === null
          ? glucoseChanged({ ...reading, nowMs: takenAtMs })
          : loggedReadingSent({ ...reading, takenAtMs, entryId: loggedId }),
      );
    }
    router.dismissTo('/calculator/low');
  }

  const saveAction = useAsyncAction(() =>
    form.handleSubmit(async (fields) => {
      const dose = findUnconfirmedDose(fields);
      setUnconfirmedDose(dose);
      if (dose === null) await writeAndClose(fields);
    })(),
  );

  // Nothing blocks a low. When a field is invalid or unconfirmed, the discard guard asks about it.
  const treatLowAction = useAsyncAction(async () => {
    let loggedId = form.isReadingEdited ? null : entryId;
    try {
      await form.handleSubmit(async (fields) => {
        if (findUnconfirmedDose(fields) === null) loggedId = await writeEntry(fields);
      })();
    } catch (error) {
      logError(error);
      showError(t('common.saveFailed'));
      disableGuard();
    }
    openLowTreatment(loggedId);
  });

  return {
    saveEntry: saveAction.run,
    treatLow: treatLowAction.run,
    isPending: saveAction.isPending || treatLowAction.isPending,
    isSaved: savedId !== null,
    hasFailed: saveAction.hasFailed,
    dialogs: (
      <>
        {unconfirmedDose && (
          <DoseSizeDialog
            insulinUnits={unconfirmedDose.insulinUnits}
            reasons={unconfirmedDose.reasons}
            onConfirm={() => writeAndClose(unconfirmedDose.fields)}
            onCancel={() => setUnconfirmedDose(null)}
          />
        )}
        {isAlertOpen && (
          <SavedAlertDialog
            alert={alert}
            onTreatLow={() => openLowTreatment(savedId)}
            onClose={() => setIsAlertOpen(false)}
          />
        )}
      </>
    ),
  };
}
