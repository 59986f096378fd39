import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|benchmarks)\/|\.test\.tsx?$|\/node_modules\/(moment|rxjs|class-transformer|react-native-web|expo-dev-client)\//;

function readBundleSources(platform: string): string[] {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map must list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
