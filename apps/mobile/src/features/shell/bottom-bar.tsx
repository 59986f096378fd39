import type { IconName } from '@miqdar/design-tokens';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation, type TranslationKey } from '../../i18n';
import { Icon, Text, Touchable } from '../../ui';

export const BOTTOM_BAR_HEIGHT = 62;

type Tab = { routeName: string; icon: IconName; labelKey: TranslationKey };

const LEADING_TABS: Tab[] = [
  { routeName: '(home)', icon: 'home', labelKey: 'shell.tabs.home' },
  { routeName: 'calculator', icon: 'calculator', labelKey: 'shell.tabs.calculator' },
];
const TRAILING_TABS: Tab[] = [
  { routeName: 'foods', icon: 'bowl', labelKey: 'shell.tabs.foods' },
  { routeName: 'log', icon: 'lineChart', labelKey: 'common.sections.log' },
];

export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const activeRoute = state.routes[state.index];

  function openTab(routeName: string): void {
    if (routeName === activeRoute?.name) {
      // A stack inside the tab returns to its first screen on this event.
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName);
    }
  }

  function renderTab({ routeName, icon, labelKey }: Tab): ReactNode {
    const isActive = routeName === activeRoute?.name;
    const color = isActive ? 'onBrand' : 'onBrandSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={t(labelKey)}
        aria-selected={isActive}
        onPress={() => openTab(routeName)}
        className="flex-1 items-center justify-center"
      >
        <View
          className={`rounded-pill px-3.5 py-[3px] ${isActive ? 'bg-onBrandOverlay' : 'bg-brand'}`}
        >
          <Icon name={icon} color={color} />
        </View>
        <Text
          size="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row rounded-t-card bg-brand px-0.5"
      style={{ height: BOTTOM_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-1 flex-row">
        {LEADING_TABS.map(renderTab)}
      </View>
      <Touchable
        aria-label={t('shell.tabs.newEntry')}
        onPress={() => router.navigate('/entry')}
        className="mx-0.5 h-[50px] w-[50px] self-center items-center justify-center rounded-pill bg-onBrand"
      >
        <Icon name="plus" color="brand" size={26} />
      </Touchable>
      <View role="tablist" className="flex-1 flex-row">
        {TRAILING_TABS.map(renderTab)}
      </View>
    </View>
  );
}
