import { THRESHOLDS } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../../i18n';
import { ConfirmDialog, navigateBack } from '../../../ui';
import type { ReadingAlert } from './use-reading-alert';

type SavedAlertDialogProps = { alert: ReadingAlert; onTreatLow: () => void; onClose: () => void };

/** Shows the alert of a reading that was saved before the pause in typing that reveals it. */
export function SavedAlertDialog({ alert, onTreatLow, onClose }: SavedAlertDialogProps): ReactNode {
  const { t } = useTranslation();
  const { warning, isLow } = alert;
  const title = warning ? t(`glucose.warnings.${warning}.title`) : t('log.entry.low.title');
  const message = warning
    ? t(`glucose.warnings.${warning}.description`)
    : t('log.entry.low.advice', { minutes: THRESHOLDS.recheckMinutes });

  function openNextStep(): void {
    onClose();
    if (isLow) {
      onTreatLow();
    } else {
      router.replace('/safety/ketones');
    }
  }

  return (
    <ConfirmDialog
      icon={isLow ? 'lowGlucose' : 'warning'}
      isDestructive={isLow}
      title={t('log.entry.savedAlert', { alert: title })}
      message={message}
      confirmLabel={t(isLow ? 'log.entry.low.action' : 'log.entry.openSteps')}
      cancelLabel={t('common.close')}
      onConfirm={openNextStep}
      onCancel={() => {
        onClose();
        navigateBack();
      }}
    />
  );
}
