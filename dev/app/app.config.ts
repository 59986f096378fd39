import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Miqdar Dev',
  slug: 'miqdar-dev',
  scheme: 'miqdar-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
