import type { ConfigContext, ExpoConfig } from 'expo/config';

/** A reserved host that never resolves, so a build without API_URL sends nothing anywhere. */
const DEFAULT_API_URL = 'https://api.miqdar.invalid';

/** Adds the API address to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL ?? DEFAULT_API_URL;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, received ${apiUrl}`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
