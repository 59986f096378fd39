import { spacing } from '@miqdar/design-tokens';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LANGUAGES, translators, useTranslation, type Language } from '../../i18n';
import { BrandGradient, Button, ErrorBanner, Icon, Logo, Text, useAsyncAction } from '../../ui';

const BENEFITS = [
  { name: 'doses', icon: 'calculator' },
  { name: 'foods', icon: 'bowl' },
  { name: 'log', icon: 'lineChart' },
] as const;

type WelcomeStepProps = { onChooseLanguage: (language: Language) => Promise<void> };

export function WelcomeStep({ onChooseLanguage }: WelcomeStepProps): ReactNode {
  const { t, language: currentLanguage } = useTranslation();
  const insets = useSafeAreaInsets();
  const chooseAction = useAsyncAction(onChooseLanguage);

  return (
    <View
      className="flex-1 bg-brand"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + spacing.card }}
    >
      <StatusBar style="light" />
      <BrandGradient />
      <ScrollView contentContainerClassName="grow justify-center px-7 py-6">
        <View className="h-[88px] w-[88px] items-center justify-center rounded-hero bg-onBrand">
          <Logo size={64} color="brand" backgroundColor="onBrand" />
        </View>
        <Text role="heading" size="display" weight="bold" color="onBrand" className="mt-6">
          {t('common.appName')}
        </Text>
        <Text size="heading" color="onBrandSecondary" className="mt-1">
          {t('onboarding.tagline')}
        </Text>
        <View className="mt-8 gap-card">
          {BENEFITS.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3.5">
              <View className="h-10 w-10 items-center justify-center rounded-tile bg-onBrandOverlay">
                <Icon name={icon} color="onBrand" size={20} />
              </View>
              <Text size="subheading" color="onBrand" className="flex-1">
                {t(`onboarding.benefits.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="gap-gap px-7 pt-2">
        {chooseAction.hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
        {LANGUAGES.map((language) => (
          <Button
            key={language}
            language={language}
            label={translators[language].t('onboarding.continueInLanguage')}
            variant={language === currentLanguage ? 'onBrand' : 'onBrandOutline'}
            onPress={() => chooseAction.run(language)}
          />
        ))}
      </View>
    </View>
  );
}
