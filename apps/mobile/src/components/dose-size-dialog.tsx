import { THRESHOLDS, type DoseSizeReason } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { useTranslation, type Translate } from '../i18n';
import { ConfirmDialog } from '../ui';
import { formatUnits } from './quantity-text';
import { ReasonList } from './reason-list';

export function describeDoseSizeReason(reason: DoseSizeReason, t: Translate): string {
  return reason.kind === 'largeDose'
    ? t('calculator.confirmation.largeDose', { units: THRESHOLDS.largeDoseUnits })
    : t('calculator.confirmation.largeShareOfTdd', {
        percent: THRESHOLDS.dailyDosePercent,
        dose: formatUnits(reason.tdd, t),
      });
}

type DoseSizeDialogProps = {
  insulinUnits: number;
  reasons: DoseSizeReason[];
  onConfirm: () => unknown;
  onCancel: () => void;
};

/** Asks before an unusually large typed rapid dose is logged. */
export function DoseSizeDialog({
  insulinUnits,
  reasons,
  ...props
}: DoseSizeDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('calculator.confirmation.sizeTitle', { dose: formatUnits(insulinUnits, t) })}
      confirmLabel={t('calculator.confirmation.sizeConfirm')}
      {...props}
    >
      <ReasonList messages={reasons.map((reason) => describeDoseSizeReason(reason, t))} />
    </ConfirmDialog>
  );
}
