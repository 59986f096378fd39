import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Refuses to build a release whose API address is missing or unencrypted. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received ${apiUrl}`);
  }
  return config;
}
