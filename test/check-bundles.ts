import { PLATFORMS, readBundle } from './support/read-bundle';

const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|test|benchmarks)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(moment|rxjs|class-transformer|react-native-web|expo-dev-client)\//,
  // The full font is 0.8 MB larger than the subset from dev/generate-latin-fonts.ts.
  /\/node_modules\/@expo-google-fonts\/inter\//,
];

for (const platform of PLATFORMS) {
  const { sources } = readBundle(platform).sourceMap;
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map must list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
