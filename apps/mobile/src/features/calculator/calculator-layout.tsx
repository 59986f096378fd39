import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { Screen } from '../../ui';
import { CalculatorTabBar } from './calculator-tab-bar';
import { useDraftExpiry } from './use-draft-expiry';

export function CalculatorLayout(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.sections.calculator')} actions={<ProfileNameBadge />}>
      <DraftExpiry />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <CalculatorTabBar {...props} />}
      />
    </Screen>
  );
}

/** Renders on each glucose keystroke, which would otherwise re-render the header and every tab. */
function DraftExpiry(): ReactNode {
  useDraftExpiry();
  return null;
}

export function CalculatorRedirect(): ReactNode {
  const { carbRatio, isf } = useAppSelector(selectActiveProfile);
  const hasFactors = carbRatio !== null && isf !== null;
  return <Redirect href={hasFactors ? '/calculator/meal' : '/calculator/factors'} />;
}
