import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../../apps/mobile/src/application';
import { BrowserApp } from './browser/browser-app';
import { createDevServices } from './create-dev-services';

registerRootComponent(
  Platform.OS === 'web' ? BrowserApp : () => <App createServices={createDevServices} />,
);
