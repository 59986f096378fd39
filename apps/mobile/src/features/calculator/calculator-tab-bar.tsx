import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import { Text, Touchable } from '../../ui';

const TAB_NAMES = ['factors', 'meal', 'correction', 'low'] as const;

export function CalculatorTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const activeTabName = state.routes[state.index]?.name;

  function openTab(tabName: string): void {
    Keyboard.dismiss();
    playHaptic('selection');
    navigation.navigate(tabName);
  }

  return (
    <View role="tablist" className="mb-1.5 flex-row border-b border-border px-2">
      {TAB_NAMES.map((tabName) => {
        const isActive = tabName === activeTabName;
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isActive}
            onPress={() => openTab(tabName)}
            className={clsx(
              '-mb-px grow min-h-touch justify-center border-b-2 px-0.5',
              tabName === 'low' && 'shrink',
              isActive ? 'border-primary' : 'border-transparent',
            )}
          >
            <Text
              isCentered
              size="label"
              weight="semibold"
              color={isActive ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.15}
            >
              {t(`calculator.tabs.${tabName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
