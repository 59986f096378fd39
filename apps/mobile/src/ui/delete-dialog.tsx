import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { ConfirmDialog } from './confirm-dialog';

type DeleteDialogProps = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'onConfirm' | 'onCancel' | 'children'
> & { confirmLabel?: string };

export function DeleteDialog({ confirmLabel, ...props }: DeleteDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      icon="trash"
      confirmLabel={confirmLabel ?? t('common.delete')}
      {...props}
    />
  );
}
