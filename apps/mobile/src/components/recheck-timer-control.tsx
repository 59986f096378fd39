import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { useServices } from '../services/services-context';
import { Button, FieldError, Text, useAsyncAction, useToast } from '../ui';

/** Sets the phone's own timer where that is possible, and otherwise says that nothing will ring. */
export function RecheckTimerControl({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const { startSystemTimer } = useServices();
  const { showSuccess } = useToast();
  const startAction = useAsyncAction(async () => {
    await startSystemTimer?.(remainingSeconds, t('recheck.timerLabel'));
    showSuccess(t('recheck.timerSet'));
  });

  if (startSystemTimer === null) {
    return (
      <Text size="caption" color="textSecondary">
        {t('recheck.doesNotRing')}
      </Text>
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="timer"
        label={t('recheck.setTimer')}
        isPending={startAction.isPending}
        onPress={startAction.run}
      />
      {startAction.hasFailed && <FieldError message={t('recheck.timerFailed')} />}
    </>
  );
}
