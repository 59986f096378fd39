import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SAFETY_TOPICS, type SafetyTopic } from '../../components/safety-topics';
import { HeroDivider, Icon, Text, useTheme } from '../../ui';
import { useSafetyText } from './use-safety-text';

export function FirstActionCard({ topic }: { topic: SafetyTopic }): ReactNode {
  const getText = useSafetyText();
  const { colors, isDark } = useTheme();
  const { icon, tone } = SAFETY_TOPICS[topic];
  // The dark theme's tones are pale, and a card filled with one would glare at night.
  const backgroundColor = colors[isDark ? (`${tone}Container` as const) : tone];
  const textColor = isDark ? 'text' : 'onBrand';
  const accentColor = isDark ? tone : 'onBrand';

  return (
    <View className="gap-2.5 rounded-hero px-5 py-card" style={{ backgroundColor }}>
      <View accessible className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon name={icon} color={accentColor} size={20} />
          <Text size="label" weight="semibold" color={textColor} className="flex-1">
            {getText(`safety.${topic}.condition`)}
          </Text>
        </View>
        <Text size="title" weight="bold" color={accentColor}>
          {getText(`safety.${topic}.action`)}
        </Text>
        <Text size="subheading" color={textColor}>
          {getText(`safety.${topic}.actionDetail`)}
        </Text>
      </View>
      <HeroDivider />
      <View className="flex-row items-center gap-2">
        <Icon name="stethoscope" color={textColor} size={16} />
        <Text size="label" color={textColor} className="flex-1">
          {getText('safety.carePlan')}
        </Text>
      </View>
    </View>
  );
}
