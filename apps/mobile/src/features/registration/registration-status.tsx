import { COUNTRY_NAMES } from '@miqdar/api-contract';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  DELIVERY_STYLES,
  RetryDeliveryButton,
  useDeliveryProgress,
} from '../../components/delivery-status';
import { PrivacyNote } from '../../components/inbox-form';
import type { RegistrationItem } from '../../data/outbox/repository';
import { isolateLtr, isolateText, useTranslation } from '../../i18n';
import {
  Button,
  Illustration,
  ListGroup,
  ScreenBody,
  SectionTitle,
  Text,
  useAnnouncement,
} from '../../ui';

type RegistrationStatusProps = { registration: RegistrationItem; onEdit: () => void };

export function RegistrationStatus({ registration, onEdit }: RegistrationStatusProps): ReactNode {
  const { t, language } = useTranslation();
  const progress = useDeliveryProgress(registration);
  const { status, name, country, phone, relation, childBirthYear } = registration;
  const statusLabel = t(`outbox.statuses.${status}`);
  useAnnouncement(statusLabel);

  return (
    <ScreenBody>
      <Illustration {...DELIVERY_STYLES[status]} />
      <View className="gap-1 px-card">
        <Text role="heading" size="heading" weight="bold" isCentered>
          {statusLabel}
        </Text>
        <Text color="textSecondary" isCentered>
          {progress ?? t('registration.received')}
        </Text>
      </View>
      {status === 'failed' && <RetryDeliveryButton item={registration} />}
      <SectionTitle>{t('registration.details')}</SectionTitle>
      <ListGroup>
        <DetailRow label={t('outbox.name')} value={isolateText(name)} />
        <DetailRow label={t('registration.country')} value={COUNTRY_NAMES[country][language]} />
        <DetailRow
          label={t('registration.phone')}
          value={isolateLtr(formatIncompletePhoneNumber(phone))}
        />
        <DetailRow
          label={t('registration.relation')}
          value={t(`registration.relations.${relation}`)}
        />
        {childBirthYear !== null && (
          <DetailRow label={t('registration.childBirthYear')} value={String(childBirthYear)} />
        )}
      </ListGroup>
      <Button variant="secondary" icon="edit" label={t('registration.edit')} onPress={onEdit} />
      <PrivacyNote>{t('registration.privacy')}</PrivacyNote>
    </ScreenBody>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-gap px-card py-3"
    >
      <Text size="label" color="textSecondary">
        {label}
      </Text>
      <Text weight="semibold" className="shrink">
        {value}
      </Text>
    </View>
  );
}
