import { expect, onTestFinished, test } from 'vitest';
import type { Environment } from '../../apps/backend/src/config';
import { postJson } from './api-client';
import { createMessageRequest } from './fixtures';
import { startBackend } from './start-backend';

async function startApi(environment: Environment): Promise<string> {
  const backend = await startBackend({ environment });
  onTestFinished(backend.close);
  return backend.url;
}

function postMessage(apiUrl: string, forwardedFor = '203.0.113.1'): Promise<Response> {
  return postJson(`${apiUrl}/messages`, createMessageRequest(), {
    'x-forwarded-for': forwardedFor,
  });
}

test('by default accepts a message from each of 250 phones behind one address', async () => {
  const apiUrl = await startApi({});

  const statuses = new Set<number>();
  for (let index = 0; index < 250; index += 1) statuses.add((await postMessage(apiUrl)).status);

  expect(statuses).toEqual(new Set([200]));
});

test('answers 503 with Retry-After above the write limit', async () => {
  const apiUrl = await startApi({ WRITES_PER_MINUTE: '1' });
  await postMessage(apiUrl);

  const response = await postMessage(apiUrl);

  expect(response.status).toBe(503);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('answers an uncached 503 above the read limit', async () => {
  const apiUrl = await startApi({ READS_PER_MINUTE: '1' });
  await fetch(`${apiUrl}/feed`);

  const response = await fetch(`${apiUrl}/feed`);

  expect(response.status).toBe(503);
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('still serves the feed above the write limit', async () => {
  const apiUrl = await startApi({ WRITES_PER_MINUTE: '1' });
  await postMessage(apiUrl);
  await postMessage(apiUrl);

  const response = await fetch(`${apiUrl}/feed`);

  expect(response.status).toBe(200);
});

test('counts each client of a trusted proxy separately', async () => {
  const apiUrl = await startApi({ WRITES_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
  await postMessage(apiUrl, '203.0.113.1');

  expect((await postMessage(apiUrl, '203.0.113.1')).status).toBe(503);
  expect((await postMessage(apiUrl, '203.0.113.2')).status).toBe(200);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  const apiUrl = await startApi({ WRITES_PER_MINUTE: '1' });
  await postMessage(apiUrl, '203.0.113.1');

  const response = await postMessage(apiUrl, '203.0.113.2');

  expect(response.status).toBe(503);
});
