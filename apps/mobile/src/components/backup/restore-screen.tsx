import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Illustration,
  ProgressBar,
  Screen,
  ScreenBody,
  useAnnouncement,
  useBackButton,
} from '../../ui';
import { describeRestoreProblem, type RestoreProblem } from './problem-text';
import { RestorePreviewForm } from './restore-preview-form';
import { RestoreResult } from './restore-result';
import type { RestoreFlow } from './use-restore-flow';

type RestoreScreenProps = { flow: RestoreFlow; onFinish: () => unknown };

/** Everything that follows the choice of a file, in Settings and in first-run setup. */
export function RestoreScreen({ flow, onFinish }: RestoreScreenProps): ReactNode {
  const { t } = useTranslation();
  const isBusy = flow.step?.kind === 'reading' || flow.step?.kind === 'writing';
  const onBack =
    flow.step?.kind === 'refused' || flow.step?.kind === 'preview' ? flow.closeFlow : undefined;

  // Leaving during the write would let the calculator use factors that are about to change.
  usePreventRemove(isBusy, () => {});
  useBackButton(onBack);

  return (
    <Screen title={t('backup.restore.title')} onBack={onBack}>
      <StepContent flow={flow} onFinish={onFinish} />
    </Screen>
  );
}

function StepContent({
  flow: { step, pickFile, restorePreview, closeFlow },
  onFinish,
}: RestoreScreenProps): ReactNode {
  const { t } = useTranslation();
  switch (step?.kind) {
    case 'reading':
    case 'writing':
      return (
        <View className="flex-1 justify-center gap-6 px-screen pb-24">
          <Illustration icon="download" />
          <Card>
            <ProgressBar label={t(`backup.restore.${step.kind}`)} fraction={step.fraction} />
          </Card>
        </View>
      );
    case 'refused':
      return <RefusedFile problem={step.problem} onPickFile={pickFile} />;
    case 'preview':
      return (
        <RestorePreviewForm
          preview={step.preview}
          failedChoices={step.failedChoices}
          onRestore={(choices) => restorePreview(step.preview, choices)}
          onClose={closeFlow}
        />
      );
    case 'restored':
      return <RestoreResult backupCreatedAt={step.backupCreatedAt} onFinish={onFinish} />;
  }
}

function RefusedFile({
  problem,
  onPickFile,
}: {
  problem: RestoreProblem;
  onPickFile: () => void;
}): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const title = t(`backup.problems.${problem.kind}.title`);
  useAnnouncement(title);
  return (
    <ScreenBody footer={<Button label={t('backup.restore.chooseAnother')} onPress={onPickFile} />}>
      <EmptyState
        icon="warning"
        tone="neutral"
        title={title}
        description={describeRestoreProblem(problem, translator)}
      />
      <Banner icon="shield" title={t('backup.restore.unchanged')} />
    </ScreenBody>
  );
}
