import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Icon, Text } from '../../ui';

const SIGN_NAMES = ['breathing', 'drowsiness', 'vomiting', 'drinking', 'pain', 'breath'] as const;

export function DangerSigns(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-input bg-lowContainer p-3">
      {SIGN_NAMES.map((name) => (
        <View key={name} className="flex-row items-center gap-2.5">
          <Icon name="warning" color="low" size={18} />
          <Text weight="semibold" className="flex-1">
            {t(`safety.dangerSigns.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
