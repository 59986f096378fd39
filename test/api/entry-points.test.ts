import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import type { Environment } from '../../apps/backend/src/config';
import { createMessageRequest } from './fixtures';
import { BACKEND_SOURCE_DIRECTORY, readServerUrl, spawnEntryPoint } from './spawn-entry-point';
import { createTestDatabase, type TestDatabase } from './test-database';

let testDatabase: TestDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  return testDatabase.drop;
});

function startProcess(
  fileName: string,
  environment: Environment = {},
): ChildProcessWithoutNullStreams {
  const child = spawnEntryPoint(join(BACKEND_SOURCE_DIRECTORY, fileName), {
    DATABASE_URL: testDatabase.databaseUrl,
    ...environment,
  });
  onTestFinished(() => void child.kill());
  return child;
}

test('the server exits with code 1 and names a missing DATABASE_URL', async () => {
  const server = startProcess('main.ts', { DATABASE_URL: '' });

  const [errorOutput] = await Promise.all([text(server.stderr), once(server, 'exit')]);

  expect(server.exitCode).toBe(1);
  expect(errorOutput).toContain('DATABASE_URL: is required');
});

test('the server sends security headers and no CORS header', async () => {
  const url = await readServerUrl(startProcess('main.ts'));

  const { headers } = await fetch(`${url}/feed`, { headers: { origin: 'https://example.com' } });

  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

test('on SIGTERM the server finishes a request in flight and exits with code 0', async () => {
  const server = startProcess('main.ts');
  const exit = once(server, 'exit');
  const url = await readServerUrl(server);
  const request = createRequest(`${url}/messages`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue', connection: 'close' },
  });
  await once(request, 'continue');

  server.kill('SIGTERM');
  await expect
    .poll(() => fetch(`${url}/health`).catch(() => 'refused'), { timeout: 5000 })
    .toBe('refused');
  request.end(JSON.stringify(createMessageRequest()));

  expect(await once(request, 'response')).toMatchObject([{ statusCode: 200 }]);
  expect(await exit).toEqual([0, null]);
});

test('the migration command adds the seed articles on its first run only', async () => {
  expect(await text(startProcess('migrate-main.ts').stdout)).toContain('drafts: 24.');
  expect(await text(startProcess('migrate-main.ts').stdout)).toContain('drafts: 0.');
});
