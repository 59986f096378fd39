import { useState, type ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import {
  Button,
  Checkbox,
  ErrorBanner,
  Illustration,
  ListGroup,
  ListRow,
  useAsyncAction,
} from '../../ui';
import { StepScreen } from './step-screen';

const STATEMENTS = [
  { name: 'doctor', icon: 'stethoscope', tone: 'primary' },
  { name: 'inputs', icon: 'calculator', tone: 'primary' },
  { name: 'emergency', icon: 'phone', tone: 'low' },
] as const;

type DisclaimerStepProps = {
  onBack: () => void;
  onAccept: () => Promise<void>;
  onRestore: () => Promise<void>;
};

export function DisclaimerStep({ onBack, onAccept, onRestore }: DisclaimerStepProps): ReactNode {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);
  const acceptAction = useAsyncAction(onAccept);
  const restoreAction = useAsyncAction(onRestore);

  const footer = (
    <>
      {(acceptAction.hasFailed || restoreAction.hasFailed) && (
        <ErrorBanner message={t('common.saveFailed')} />
      )}
      <Checkbox
        label={t('onboarding.disclaimer.accept')}
        isChecked={isAccepted}
        onChange={setIsAccepted}
      />
      <Button
        label={t('onboarding.disclaimer.start')}
        isDisabled={!isAccepted}
        isPending={acceptAction.isPending}
        onPress={acceptAction.run}
      />
      <Button
        isCompact
        variant="plain"
        icon="download"
        label={t('backup.restore.action')}
        isDisabled={!isAccepted || acceptAction.isPending}
        onPress={restoreAction.run}
      />
    </>
  );

  return (
    <StepScreen
      title={t('onboarding.disclaimer.title')}
      stepNumber={3}
      onBack={onBack}
      footer={footer}
    >
      <Illustration icon="shield" size={96} />
      <ListGroup>
        {STATEMENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`onboarding.disclaimer.${name}.title`)}
            subtitle={t(`onboarding.disclaimer.${name}.description`)}
          />
        ))}
      </ListGroup>
    </StepScreen>
  );
}
