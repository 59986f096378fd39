import { once } from 'node:events';
import { request as createRequest, type IncomingMessage, type RequestOptions } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { fetchFeedPage } from '../api-client';
import { BACKEND_SOURCE_DIRECTORY, spawnEntryPoint } from '../spawn-entry-point';
import { createConsoleClient } from './console-client';
import { test } from './console-fixtures';
import { startTestConsole } from './start-test-console';

const CONSOLE_PATHS = [
  '/inbox',
  '/articles',
  '/videos',
  '/foods',
  '/meter',
  '/registrations',
  '/registrations/export.csv',
  '/assets/console.css',
  '/assets/scripts/page.js',
];

/** Uses node:http because fetch overwrites the Host and Sec-Fetch-Mode headers. */
async function getStatus(url: string, options: RequestOptions = {}): Promise<number | undefined> {
  const [response]: IncomingMessage[] = await once(createRequest(url, options).end(), 'response');
  return response?.resume().statusCode;
}

test('the entry point prints a loopback link that opens the console, whatever HOST is', async ({
  backend,
}) => {
  const child = spawnEntryPoint(join(BACKEND_SOURCE_DIRECTORY, 'console/main.ts'), {
    DATABASE_URL: backend.config.databaseUrl,
    MEDIA_DIRECTORY: backend.config.mediaDirectory,
    HOST: '0.0.0.0',
    CONSOLE_PORT: '0',
    LOG_LEVEL: 'silent',
  });
  onTestFinished(() => void child.kill());

  const [output] = await once(child.stdout, 'data');
  const [accessUrl = ''] = /http:\/\/127\.0\.0\.1:\d+\/\?token=\w{64}/.exec(String(output)) ?? [];
  const client = await createConsoleClient(accessUrl);

  expect((await client.get('/inbox')).status).toBe(200);
});

test('the link sets an HttpOnly cookie and redirects to a URL without the token', async ({
  accessUrl,
}) => {
  const { headers } = await fetch(accessUrl, { redirect: 'manual' });

  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Lax/);
  expect(headers.get('location')).toBe('/inbox');
});

test('every request without the cookie gets 401', async ({ client }) => {
  for (const path of ['/', '/media/video.mp4', '/unknown', ...CONSOLE_PATHS]) {
    expect(await getStatus(client.origin + path), path).toBe(401);
    expect(await getStatus(client.origin + path, { method: 'POST' }), path).toBe(401);
  }
});

test('a wrong cookie gets 401', async ({ client }) => {
  const headers = { cookie: client.cookie.replace(/=.+/, `=${'0'.repeat(64)}`) };

  expect(await getStatus(`${client.origin}/inbox`, { headers })).toBe(401);
});

test('the token of another start of the console gets 401', async ({ backend, client }) => {
  const otherConsole = await startTestConsole(backend);
  await otherConsole.close();

  expect(await getStatus(`${client.origin}/${new URL(otherConsole.accessUrl).search}`)).toBe(401);
});

test.for([
  { host: 'example.com' },
  { host: '127.0.0.1.example.com' },
  { origin: 'https://example.com' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  { 'sec-fetch-site': 'cross-site', 'sec-fetch-mode': 'no-cors' },
])('a request with %o gets 403 despite the cookie', async (foreignHeaders, { client }) => {
  const headers = { cookie: client.cookie, ...foreignHeaders };

  expect(await getStatus(`${client.origin}/inbox`, { headers })).toBe(403);
});

test('the link gets 403 under a foreign Host', async ({ accessUrl }) => {
  expect(await getStatus(accessUrl, { headers: { host: 'example.com' } })).toBe(403);
});

test('a form from a foreign Origin changes nothing', async ({ backend, client }) => {
  await fetch(`${client.origin}/meter`, {
    method: 'POST',
    headers: { cookie: client.cookie, origin: 'https://example.com' },
    body: new URLSearchParams({ meterShopUrl: 'https://example.com/' }),
  });

  expect((await fetchFeedPage(backend.url)).meta.meterShopUrl).toBeNull();
});

test('a tunnel on another local port is accepted', async ({ client }) => {
  const headers = {
    host: 'localhost:9000',
    origin: 'http://localhost:9000',
    cookie: client.cookie.replace(/\d+=/, '9000='),
  };

  expect(await getStatus(`${client.origin}/inbox`, { headers })).toBe(200);
});

test('pages are neither cached nor allowed to load foreign scripts', async ({ client }) => {
  const { headers } = await fetch(`${client.origin}/inbox`, { headers: { cookie: client.cookie } });

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('content-security-policy')).toMatch(/script-src 'self' 'nonce-\w+';/);
});

test('the public API serves no route of the console', async ({ backend }) => {
  for (const path of CONSOLE_PATHS) expect(await getStatus(backend.url + path), path).toBe(404);
});
