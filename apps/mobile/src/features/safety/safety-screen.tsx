import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { SAFETY_TOPICS, type SafetyTopic } from '../../components/safety-topics';
import { useTranslation } from '../../i18n';
import {
  Banner,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SectionTitle,
  StepList,
  Text,
} from '../../ui';
import { FirstActionCard } from './first-action-card';
import { SAFETY_PAGES } from './safety-pages';
import { useSafetyText } from './use-safety-text';

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const getText = useSafetyText();
  const { topic } = useLocalSearchParams<{ topic: string }>();
  if (!isSafetyTopic(topic)) return <Redirect href="/guide" />;

  const { steps, noteKeys, relatedTopic } = SAFETY_PAGES[topic];
  return (
    <Screen
      title={t(`safety.${topic}.title`)}
      onBack={navigateBack}
      actions={topic === 'low' && <ProfileNameBadge />}
    >
      <ScreenBody key={topic}>
        <FirstActionCard topic={topic} />
        {topic === 'low' && (
          <Banner
            {...SAFETY_TOPICS.unconscious}
            title={t('safety.low.cannotSwallow')}
            onPress={() => router.push('/safety/unconscious')}
          />
        )}
        <StepList
          tone={SAFETY_TOPICS[topic].tone}
          steps={steps.map(({ key, content }) => ({
            title: getText(`${key}.title`),
            description: getText(`${key}.description`),
            content,
          }))}
        />
        <SectionTitle>{t('safety.goodToKnow')}</SectionTitle>
        <ListGroup>
          {noteKeys.map((key) => (
            <Text key={key} className="px-card py-3">
              {getText(key)}
            </Text>
          ))}
          <ListRow
            {...SAFETY_TOPICS[relatedTopic]}
            title={t(`safety.${relatedTopic}.title`)}
            subtitle={t(`safety.${relatedTopic}.summary`)}
            onPress={() => router.push(`/safety/${relatedTopic}`)}
          />
        </ListGroup>
        <View className="gap-1 px-1">
          <Text size="caption" color="textSecondary">
            {t('safety.sources', { names: t(`safety.${topic}.sources`) })}
          </Text>
          <Text size="caption" color="textSecondary">
            {t('safety.reviewStatus')}
          </Text>
        </View>
      </ScreenBody>
    </Screen>
  );
}

function isSafetyTopic(topic: string): topic is SafetyTopic {
  return Object.keys(SAFETY_TOPICS).includes(topic);
}
