import type { ConsoleConfig } from '../../../apps/backend/src/console/console-config';
import { startConsole, type RunningConsole } from '../../../apps/backend/src/console/start-console';
import type { TestBackend } from '../start-backend';

/** timeZone differs from that of the tests, so that a use of the process's own zone fails them. */
export function startTestConsole(
  backend: TestBackend,
  overrides: Partial<ConsoleConfig> = {},
): Promise<RunningConsole> {
  return startConsole({
    ...backend.config,
    port: 0,
    logLevel: 'silent',
    timeZone: 'Asia/Dubai',
    maxVideoMegabytes: 3,
    ...overrides,
  });
}
