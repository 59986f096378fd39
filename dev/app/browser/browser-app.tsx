import { LocaleProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { App } from '../../../apps/mobile/src/application';
import { createBrowserServices } from './create-browser-services';
import { getStoredDirection } from './layout-direction';

export function BrowserApp(): ReactNode {
  const direction = getStoredDirection();
  // react-native-web resolves start and end styles from `dir`, which React Native's types lack.
  const directionProps = { dir: direction };
  return (
    <View style={{ flex: 1 }} {...directionProps}>
      <LocaleProvider direction={direction}>
        <App createServices={createBrowserServices} />
      </LocaleProvider>
    </View>
  );
}
