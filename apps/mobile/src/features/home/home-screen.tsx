import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '../../components/offline-banner';
import { RecheckCard } from '../../components/recheck-card';
import { RestartBanner } from '../../components/restart-banner';
import { useTranslation } from '../../i18n';
import { Banner, IconButton, Logo, Screen, ScreenBody, Text } from '../../ui';
import { PersonButton } from './person-button';
import { SectionGrid } from './section-grid';
import { StatusCard } from './status-card';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="min-h-[60px] flex-row items-center gap-1.5 px-screen">
        <Logo size={34} />
        <Text role="heading" size="title" weight="bold" color="primary" className="grow">
          {t('common.appName')}
        </Text>
        <PersonButton />
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <ScreenBody>
        <RestartBanner />
        <OfflineBanner description={t('home.offlineDescription')} />
        <RecheckCard onEnterReading={() => router.navigate('/calculator/low')} />
        <StatusCard />
        <Banner
          tone="low"
          icon="lowGlucose"
          title={t('home.treatLow')}
          onPress={() => router.navigate('/calculator/low')}
        />
        <SectionGrid />
      </ScreenBody>
    </Screen>
  );
}
