import { DarkTheme, DefaultTheme, Redirect, Stack, ThemeProvider } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../data/hooks';
import { selectIsSetupComplete } from '../../data/session/slice';
import { BottomBarHeightContext, SheetHost, useTheme } from '../../ui';
import { BOTTOM_BAR_HEIGHT, BottomBar } from './bottom-bar';

const SCREEN_OPTIONS = { headerShown: false };

export function RootLayout(): ReactNode {
  const isSetupComplete = useAppSelector(selectIsSetupComplete);
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <SheetHost>
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Protected guard={isSetupComplete}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSetupComplete}>
            <Stack.Screen name="setup" />
          </Stack.Protected>
        </Stack>
      </SheetHost>
    </ThemeProvider>
  );
}

export function StackLayout(): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}

export function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomBarHeightContext value={BOTTOM_BAR_HEIGHT + insets.bottom}>
      <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <BottomBar {...props} />}>
        <Tabs.Screen name="(home)" options={{ popToTopOnBlur: true }} />
      </Tabs>
    </BottomBarHeightContext>
  );
}

export function UnknownRouteRedirect(): ReactNode {
  const isSetupComplete = useAppSelector(selectIsSetupComplete);
  return <Redirect href={isSetupComplete ? '/' : '/setup'} />;
}
