import { beforeAll, expect, test } from 'vitest';
import { fetchFeedPage } from './api-client';
import { createPublishedArticle } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startBackend({ hasSampleContent: true });
  return backend.close;
});

async function fetchEtag(): Promise<string> {
  const response = await fetch(`${backend.url}/feed`);
  return response.headers.get('etag') ?? '';
}

test.each(['yesterday', '', '2027-01-31', '2027-02-30T00:00:00Z', '1700000000'])(
  'refuses since=%j with a 400 that names it',
  async (since) => {
    const response = await fetch(`${backend.url}/feed?since=${since}`);

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ message: expect.stringMatching(/^since: /) });
  },
);

test.each(['1970-01-01T00:00:00.000Z', '2020-01-01T03:00:00+03:00', '0000-01-01T00:00:00Z'])(
  'accepts since=%s',
  async (since) => {
    const feed = await fetchFeedPage(backend.url, since);

    expect(feed).toEqual(await fetchFeedPage(backend.url));
  },
);

test.each(['gzip', 'br'])('compresses with %s', async (encoding) => {
  const response = await fetch(`${backend.url}/feed`, { headers: { 'accept-encoding': encoding } });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.json()).toHaveProperty('articles');
});

test('lets a shared cache keep a page for a minute', async () => {
  const response = await fetch(`${backend.url}/feed`);

  expect(response.headers.get('cache-control')).toBe('public, max-age=0, s-maxage=60');
});

test('answers 304 while the page is unchanged', async () => {
  const etag = await fetchEtag();

  const response = await fetch(`${backend.url}/feed`, { headers: { 'if-none-match': etag } });

  expect(response.status).toBe(304);
});

test('answers 200 to an old ETag after a change', async () => {
  const etag = await fetchEtag();
  await createPublishedArticle(backend.database);

  const response = await fetch(`${backend.url}/feed`, { headers: { 'if-none-match': etag } });

  expect(response.status).toBe(200);
});
