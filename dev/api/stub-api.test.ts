import { expect, onTestFinished, test } from 'vitest';
import { fetchFeedPage, submitItem } from '../../test/api/api-client';
import { createMessageRequest } from '../../test/api/fixtures';
import { loadDevConfig } from './dev-config';
import { createStubApi } from './stub-api';

async function startStubApi(environment: Record<string, string> = {}): Promise<string> {
  const app = await createStubApi(loadDevConfig(environment).stubOptions);
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test('serves the seed articles by default', async () => {
  const feed = await fetchFeedPage(await startStubApi());

  expect(feed.articles).toHaveLength(24);
});

test('serves every video and thumbnail of its feed', async () => {
  const { videos } = await fetchFeedPage(await startStubApi());
  const urls = videos.flatMap((video) => [video.url, video.thumbUrl]);

  const responses = await Promise.all(urls.map((url) => fetch(url, { method: 'HEAD' })));

  expect(responses.map((response) => response.status)).toEqual(Array(12).fill(200));
});

test('FEED_STUB=error answers 500', async () => {
  const apiUrl = await startStubApi({ FEED_STUB: 'error' });

  expect((await fetch(`${apiUrl}/feed`)).status).toBe(500);
});

test('FEED_STUB=delayed makes a client time out', async () => {
  const apiUrl = await startStubApi({ FEED_STUB: 'delayed' });

  const response = fetch(`${apiUrl}/feed`, { signal: AbortSignal.timeout(300) });

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('answers a message after REPLY_DELAY_MS', async () => {
  const apiUrl = await startStubApi({ REPLY_DELAY_MS: '0' });

  const serverId = await submitItem(`${apiUrl}/messages`, createMessageRequest());

  await expect
    .poll(async () => (await fetch(`${apiUrl}/messages/${serverId}`)).json(), { timeout: 30_000 })
    .toMatchObject({ status: 'answered' });
});
