import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import {
  Button,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  Text,
} from '../../ui';

const TOPICS = [
  { name: 'storage', icon: 'lock' },
  { name: 'messages', icon: 'message' },
  { name: 'files', icon: 'share' },
  { name: 'feed', icon: 'article' },
  { name: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} onBack={navigateBack}>
      <ScreenBody>
        <HeroCard className="gap-2">
          <Icon name="shield" color="onHero" size={36} />
          <Text size="heading" weight="bold" color="onHero">
            {t('settings.privacy.statement')}
          </Text>
          <Text color="onHeroSecondary">{t('settings.privacy.summary')}</Text>
        </HeroCard>
        <ListGroup>
          {TOPICS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.privacy.${name}.title`)}
              subtitle={t(`settings.privacy.${name}.description`)}
            />
          ))}
        </ListGroup>
        <Button
          variant="secondary"
          icon="download"
          label={t('settings.backup')}
          onPress={() => router.navigate('/backup')}
        />
      </ScreenBody>
    </Screen>
  );
}
