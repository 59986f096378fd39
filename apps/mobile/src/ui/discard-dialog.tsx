import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/use-translation';
import { ConfirmDialog } from './confirm-dialog';

type DiscardDialogProps = { onConfirm: () => void; onCancel: () => void };

export function DiscardDialog(props: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
