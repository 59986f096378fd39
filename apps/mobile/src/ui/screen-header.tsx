import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { IconButton } from './icon-button';
import { Text } from './text';

/** Returns to the previous screen, or to Home when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export type ScreenHeaderProps = {
  title: string;
  /** Shows a back button; most screens pass `navigateBack`. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({ title, onBack, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2.5 px-screen py-2">
      {onBack && <IconButton icon="chevronBack" label={t('common.back')} onPress={onBack} />}
      <Text role="heading" size={onBack ? 'figure' : 'title'} weight="bold" className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}
