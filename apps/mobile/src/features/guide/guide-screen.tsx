import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { DELIVERY_STYLES } from '../../components/delivery-status';
import { useAppSelector } from '../../data/hooks';
import { selectRegistration } from '../../data/outbox/slice';
import { useTranslation } from '../../i18n';
import {
  Badge,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SectionTitle,
} from '../../ui';
import { GUIDE_GROUPS, GUIDE_PAGES } from './guide-pages';
import { SafetyTiles } from './safety-tiles';
import { WorkedExampleCard } from './worked-example-card';

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const registrationStatus = useAppSelector(selectRegistration)?.status;

  return (
    <Screen title={t('common.sections.guide')} onBack={navigateBack}>
      <ScreenBody>
        <WorkedExampleCard />
        <SectionTitle>{t('guide.groups.safety')}</SectionTitle>
        <SafetyTiles />
        {GUIDE_GROUPS.map((group) => (
          <Fragment key={group}>
            <SectionTitle>{t(`guide.groups.${group}`)}</SectionTitle>
            <ListGroup>
              {GUIDE_PAGES.filter((page) => page.group === group).map(({ topic, icon }) => (
                <ListRow
                  key={topic}
                  icon={icon}
                  title={t(`guide.${topic}.title`)}
                  subtitle={t(`guide.${topic}.summary`)}
                  onPress={() => router.navigate(`/how-to/${topic}`)}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
        <SectionTitle>{t('registration.heading')}</SectionTitle>
        <ListGroup>
          <ListRow
            icon="person"
            title={t('registration.title')}
            subtitle={registrationStatus ? undefined : t('registration.description')}
            trailing={
              registrationStatus && (
                <Badge
                  label={t(`outbox.statuses.${registrationStatus}`)}
                  {...DELIVERY_STYLES[registrationStatus]}
                />
              )
            }
            onPress={() => router.navigate('/registration')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}
