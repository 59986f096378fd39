import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { useTranslation } from '../../i18n';
import { Button, IconButton, Screen } from '../../ui';
import { LogOverview } from './log-overview';

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.sections.log')}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('log.share')}
            onPress={() => router.navigate('/export')}
          />
          <Button
            isCompact
            icon="plus"
            label={t('log.add')}
            onPress={() => router.navigate('/entry')}
          />
        </>
      }
    >
      <View className="-mt-1.5 flex-row px-screen pb-1.5">
        <ProfileNameBadge />
      </View>
      <LogOverview />
    </Screen>
  );
}
