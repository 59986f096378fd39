import { MINUTE_MS } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../data/hooks';
import { selectProfiles } from '../../data/profile/selectors';
import { selectActiveProfileId, selectGlucoseUnit } from '../../data/settings/slice';
import { formatRecentTime, useTranslation } from '../../i18n';
import { useNowMs } from '../../services/use-now-ms';
import {
  Badge,
  Banner,
  Card,
  Illustration,
  SaveButton,
  ScreenBody,
  Text,
  useAnnouncement,
  useAsyncAction,
} from '../../ui';
import { CardHeading } from './card-heading';
import { FactorSummary } from './factor-summary';
import { getPersonTitle } from './person-card';

type RestoreResultProps = { backupCreatedAt: number; onFinish: () => unknown };

export function RestoreResult({ backupCreatedAt, onFinish }: RestoreResultProps): ReactNode {
  const { t, language } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const unit = useAppSelector(selectGlucoseUnit);
  const backupTime = formatRecentTime(backupCreatedAt, useNowMs(MINUTE_MS), language);
  const finishAction = useAsyncAction(async () => onFinish());
  useAnnouncement(t('backup.done.title'));

  const footer = (
    <SaveButton
      label={t('common.continue')}
      isPending={finishAction.isPending}
      hasFailed={finishAction.hasFailed}
      onPress={finishAction.run}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <Illustration icon="check" size={112} />
      <Text role="heading" size="heading" weight="bold" isCentered>
        {t('backup.done.title')}
      </Text>
      <Banner
        tone="high"
        icon="syringe"
        title={t('backup.done.dosesTitle')}
        description={t('backup.done.dosesDescription', { time: backupTime })}
      />
      <Text color="textSecondary" className="px-1">
        {t('backup.done.description')}
      </Text>
      {profiles.map((profile) => (
        <Card key={profile.id} className="gap-gap">
          <CardHeading
            icon="person"
            title={getPersonTitle(profile.name, t)}
            trailing={
              profiles.length > 1 &&
              profile.id === activeProfileId && (
                <Badge tone="primary" label={t('profile.people.active')} />
              )
            }
          />
          <FactorSummary profile={profile} unit={unit} />
        </Card>
      ))}
    </ScreenBody>
  );
}
