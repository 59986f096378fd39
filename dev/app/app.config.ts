import type { ExpoConfig } from 'expo/config';
import productionJson from '../../apps/mobile/app.json';

const MOBILE_DIRECTORY = '../../apps/mobile';
const APPLICATION_ID = 'app.miqdar.mobile.dev';

// Asset and plugin paths in app.json are relative to the production app's directory.
const productionConfig: ExpoConfig = JSON.parse(
  JSON.stringify(productionJson.expo).replaceAll('"./', `"${MOBILE_DIRECTORY}/`),
);

const config: ExpoConfig = {
  ...productionConfig,
  name: 'Miqdar Dev',
  slug: 'miqdar-dev',
  scheme: 'miqdar-dev',
  platforms: ['ios', 'android', 'web'],
  locales: undefined,
  ios: { ...productionConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...productionConfig.android, package: APPLICATION_ID },
};

export default config;
