import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Miqdar',
  slug: 'miqdar',
  scheme: 'miqdar',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
