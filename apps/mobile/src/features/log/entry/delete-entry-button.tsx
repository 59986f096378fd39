import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { removeEntry } from '../../../data/log/thunks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import type { LogEntry } from '../../../database/schema';
import { formatDate, useTranslation } from '../../../i18n';
import { DeleteDialog, IconButton, navigateBack, Text, useToast } from '../../../ui';
import { describeQuantities, formatDay } from '../log-text';

type DeleteEntryButtonProps = { entry: LogEntry; nowMs: number; disableGuard: () => void };

export function DeleteEntryButton({
  entry,
  nowMs,
  disableGuard,
}: DeleteEntryButtonProps): ReactNode {
  const translator = useTranslation();
  const { t, language } = translator;
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectGlucoseUnit);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndClose(): Promise<void> {
    await dispatch(removeEntry(entry.id));
    setIsConfirming(false);
    disableGuard();
    showSuccess(t('log.entry.deleted'));
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="trash"
        color="low"
        label={t('log.entry.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('log.entry.deleteTitle')}
          message={entry.insulinKind === 'rapid' ? t('log.entry.deleteRapidWarning') : undefined}
          onConfirm={deleteAndClose}
          onCancel={() => setIsConfirming(false)}
        >
          <View accessible className="gap-0.5 rounded-input bg-background p-3">
            <Text size="label" color="textSecondary">
              {`${formatDay(entry.takenAt, nowMs, translator)} · ${formatDate(entry.takenAt, 'time', language)}`}
            </Text>
            {Object.values(describeQuantities(entry, unit, t)).map((phrase) => (
              <Text key={phrase} weight="semibold">
                {phrase}
              </Text>
            ))}
          </View>
        </DeleteDialog>
      )}
    </>
  );
}
