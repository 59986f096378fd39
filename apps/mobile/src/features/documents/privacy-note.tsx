import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Icon, Text } from '../../ui';

export function PrivacyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2 px-2 py-1">
      <Icon name="lock" color="textSecondary" size={18} />
      <Text size="label" color="textSecondary" className="flex-1">
        {t('documents.privacy')}
      </Text>
    </View>
  );
}
