import { Fragment, type ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { ConfirmDialog, Divider, Text } from '../../ui';
import { ChangeTable } from './change-table';
import type { ValueChange } from './value-changes';

export type Replacement = { title: string; changes: ValueChange[] };

type ReplaceDialogProps = {
  replacements: Replacement[];
  onConfirm: () => void;
  onCancel: () => void;
};

export function ReplaceDialog({
  replacements,
  onConfirm,
  onCancel,
}: ReplaceDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('backup.changes.confirmTitle')}
      message={t('backup.changes.confirmMessage')}
      confirmLabel={t('backup.changes.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {replacements.map(({ title, changes }, index) => (
        <Fragment key={index}>
          <Divider />
          <Text size="subheading" weight="bold" className="self-start">
            {title}
          </Text>
          <ChangeTable changes={changes} keepsStoredValues={false} />
        </Fragment>
      ))}
    </ConfirmDialog>
  );
}
