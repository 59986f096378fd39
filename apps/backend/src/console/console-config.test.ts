import { expect, test } from 'vitest';
import { loadConsoleConfig } from './console-config';

const ENVIRONMENT = { DATABASE_URL: 'postgres://127.0.0.1/miqdar' };

test('timeZone defaults to the time zone of the process', () => {
  expect(loadConsoleConfig(ENVIRONMENT).timeZone).toBe(process.env.TZ);
});

test.each([
  ['CONSOLE_TIME_ZONE', 'Cairo'],
  ['CONSOLE_PORT', '70000'],
  ['CONSOLE_MAX_VIDEO_MB', '0'],
])('an invalid %s is named in the error', (name, value) => {
  expect(() => loadConsoleConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
