import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Button, Card, ErrorBanner, ProgressBar } from '../../ui';
import { useFileSharing, type FileCreator } from './use-file-sharing';

type ShareFooterProps = { label: string; isDisabled: boolean; createFile: FileCreator };

export function ShareFooter({ label, isDisabled, createFile }: ShareFooterProps): ReactNode {
  const { t } = useTranslation();
  const { run, isPending, hasFailed, fraction } = useFileSharing(createFile);
  return (
    <>
      {isPending && (
        <Card>
          <ProgressBar label={t('documents.progress')} fraction={fraction} />
        </Card>
      )}
      {hasFailed && <ErrorBanner message={t('documents.failed')} />}
      <Button
        icon="share"
        label={label}
        isDisabled={isDisabled}
        isPending={isPending}
        onPress={run}
      />
    </>
  );
}
