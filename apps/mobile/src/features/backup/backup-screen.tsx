import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { describeCreationProblem } from '../../components/backup/problem-text';
import { RestoreScreen } from '../../components/backup/restore-screen';
import { useRestoreFlow } from '../../components/backup/use-restore-flow';
import { useTranslation } from '../../i18n';
import {
  Banner,
  Button,
  Card,
  ListGroup,
  ListRow,
  navigateBack,
  ProgressBar,
  Screen,
  ScreenBody,
  SectionTitle,
  StepList,
} from '../../ui';
import { ContentsCard } from './contents-card';
import { useBackupCreation, type CreationStatus } from './use-backup-creation';

const NEW_PHONE_STEPS = ['create', 'send', 'restore'] as const;

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, createBackup } = useBackupCreation();
  const restoreFlow = useRestoreFlow();
  if (restoreFlow.step !== null) {
    return <RestoreScreen flow={restoreFlow} onFinish={() => router.dismissTo('/')} />;
  }

  const footer = (
    <>
      <CreationFeedback status={status} />
      <Button
        icon="share"
        label={t('backup.create.action')}
        isPending={status.kind === 'pending'}
        onPress={createBackup}
      />
    </>
  );

  return (
    <Screen title={t('backup.title')} onBack={navigateBack}>
      <ScreenBody footer={footer}>
        <ContentsCard />
        <Banner
          tone="neutral"
          icon="info"
          title={t('backup.create.privacyTitle')}
          description={t('backup.create.privacyDescription')}
        />
        <ListGroup>
          <ListRow
            icon="download"
            title={t('backup.restore.action')}
            subtitle={t('backup.restore.description')}
            onPress={restoreFlow.pickFile}
          />
        </ListGroup>
        <SectionTitle>{t('backup.newPhone.title')}</SectionTitle>
        <StepList
          steps={NEW_PHONE_STEPS.map((name) => ({
            title: t(`backup.newPhone.${name}.title`),
            description: t(`backup.newPhone.${name}.description`),
          }))}
        />
      </ScreenBody>
    </Screen>
  );
}

function CreationFeedback({ status }: { status: CreationStatus }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  switch (status.kind) {
    case 'idle':
      return null;
    case 'pending':
      return (
        <Card>
          <ProgressBar label={t('backup.create.progress')} fraction={status.fraction} />
        </Card>
      );
    case 'shared':
      // The share sheet does not report whether the user saved the file.
      return (
        <Banner
          isAlert
          icon="check"
          title={t('backup.create.doneTitle')}
          description={t('backup.create.doneDescription')}
        />
      );
    case 'failed':
      return (
        <Banner
          isAlert
          tone="low"
          icon="warning"
          title={t('backup.create.failed')}
          description={
            status.problem
              ? describeCreationProblem(status.problem, translator)
              : t('backup.create.storageHint')
          }
        />
      );
  }
}
