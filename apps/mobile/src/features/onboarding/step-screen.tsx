import type { ReactNode } from 'react';
import { RestartBanner } from '../../components/restart-banner';
import { useTranslation } from '../../i18n';
import { Badge, Screen, ScreenBody, useBackButton } from '../../ui';

const STEP_COUNT = 3;

type StepScreenProps = {
  title: string;
  stepNumber: number;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
};

export function StepScreen({
  title,
  stepNumber,
  onBack,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <Screen
      title={title}
      onBack={onBack}
      actions={
        <Badge tone="primary" label={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })} />
      }
    >
      <ScreenBody footer={footer}>
        <RestartBanner />
        {children}
      </ScreenBody>
    </Screen>
  );
}
