import {
  formatQuantity,
  THRESHOLDS,
  type FactorConfirmationReason,
  type GlucoseUnit,
} from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { useAppSelector } from '../data/hooks';
import { selectGlucoseUnit } from '../data/settings/slice';
import { useTranslation, type Translate } from '../i18n';
import { ConfirmDialog } from '../ui';
import { ReasonList } from './reason-list';

type FactorConfirmDialogProps = {
  reasons: FactorConfirmationReason[];
  onConfirm: () => unknown;
  onCancel: () => void;
};

export function FactorConfirmDialog({ reasons, ...props }: FactorConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  return (
    <ConfirmDialog
      title={t('factors.confirmation.title')}
      message={t('factors.confirmation.message')}
      confirmLabel={t('factors.confirmation.confirm')}
      {...props}
    >
      <ReasonList messages={reasons.flatMap((reason) => describeReason(reason, unit, t))} />
    </ConfirmDialog>
  );
}

function describeReason(
  reason: FactorConfirmationReason,
  unit: GlucoseUnit,
  t: Translate,
): string | string[] {
  switch (reason.kind) {
    case 'largeChange':
      return t('factors.confirmation.largeChange', {
        name: t(`factors.names.${reason.name}`),
        percent: THRESHOLDS.factorChangePercent,
        savedValue: formatQuantity(reason.name, reason.savedValue, unit),
        newValue: formatQuantity(reason.name, reason.newValue, unit),
      });
    case 'unusualValue':
      return t('factors.confirmation.unusualValue', {
        name: t(`factors.names.${reason.name}`),
        value: formatQuantity(reason.name, reason.value, unit),
        min: formatQuantity(reason.name, reason.min, unit),
        max: formatQuantity(reason.name, reason.max, unit),
      });
    case 'overridesReplaced':
      return reason.names.map((name) =>
        t('factors.confirmation.overrideReplaced', { name: t(`factors.names.${name}`) }),
      );
  }
}
