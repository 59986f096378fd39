import { useState, type ReactNode } from 'react';
import { OutboxGate } from '../../components/outbox-gate';
import { useAppSelector } from '../../data/hooks';
import { selectRegistration } from '../../data/outbox/slice';
import { useTranslation } from '../../i18n';
import { navigateBack, Screen } from '../../ui';
import { RegistrationForm } from './registration-form';
import { RegistrationStatus } from './registration-status';

export function RegistrationScreen(): ReactNode {
  const { t } = useTranslation();
  const registration = useAppSelector(selectRegistration);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen title={t('registration.title')} onBack={navigateBack}>
      <OutboxGate>
        {registration === undefined || isEditing ? (
          <RegistrationForm onSubmitted={() => setIsEditing(false)} />
        ) : (
          <RegistrationStatus registration={registration} onEdit={() => setIsEditing(true)} />
        )}
      </OutboxGate>
    </Screen>
  );
}
