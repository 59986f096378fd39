import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/backend,dev,test/api}/**/*.test.ts', 'test/native-projects.test.ts'],
    env: { TZ: 'Africa/Cairo' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
