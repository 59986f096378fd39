import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openSafetyPage, SAFETY_TOPICS, type SafetyTopic } from '../../components/safety-topics';
import { useTranslation } from '../../i18n';
import { Icon, Text, Touchable, useTheme } from '../../ui';

const TOPICS = Object.keys(SAFETY_TOPICS) as SafetyTopic[];

export function SafetyTiles(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap gap-gap">
      {TOPICS.map((topic) => {
        const { icon, tone } = SAFETY_TOPICS[topic];
        return (
          <Touchable
            key={topic}
            onPress={() => openSafetyPage(topic)}
            className="grow basis-[40%] gap-2 rounded-card p-3.5"
            style={{ backgroundColor: colors[`${tone}Container`] }}
          >
            <View className="flex-row items-center justify-between">
              <Icon name={icon} color={tone} size={26} />
              <Icon name="chevronForward" color={tone} size={16} />
            </View>
            <Text weight="semibold" color={tone}>
              {t(`safety.${topic}.title`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
