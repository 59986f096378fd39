import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { getMediaPath } from '../../apps/backend/src/feed/media-url';
import { createVideo } from '../../apps/backend/src/feed/videos';
import { fetchFeedPage } from './api-client';
import { createVideoInput } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startBackend();
  return backend.close;
});

async function writeMediaFile(fileName: string): Promise<string> {
  await writeFile(join(backend.config.mediaDirectory, fileName), '0123456789');
  return getMediaPath(fileName);
}

test('serves an uploaded video at its url in the feed', async () => {
  await createVideo(backend.database, createVideoInput({ url: await writeMediaFile('درس 1.mp4') }));
  const { videos } = await fetchFeedPage(backend.url);

  const response = await fetch(videos[0]?.url ?? '');

  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect(await response.text()).toBe('0123456789');
});

test('starts a media url with PUBLIC_URL when that is set', async () => {
  const proxiedBackend = await startBackend({
    environment: { PUBLIC_URL: 'https://example.com/api/' },
  });
  onTestFinished(proxiedBackend.close);
  await createVideo(proxiedBackend.database, createVideoInput({ url: getMediaPath('video.mp4') }));

  const { videos } = await fetchFeedPage(proxiedBackend.url);

  expect(videos).toMatchObject([{ url: 'https://example.com/api/media/video.mp4' }]);
});

test('serves a byte range', async () => {
  const path = await writeMediaFile('video.mp4');

  const response = await fetch(backend.url + path, { headers: { range: 'bytes=2-5' } });

  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe('bytes 2-5/10');
  expect(await response.text()).toBe('2345');
});

test('answers 416 to a range past the end', async () => {
  const path = await writeMediaFile('video.mp4');

  const response = await fetch(backend.url + path, { headers: { range: 'bytes=50-' } });

  expect(response.status).toBe(416);
});

test.each(['.partial-upload.mp4', 'backup.sql'])('does not serve %s', async (fileName) => {
  const path = await writeMediaFile(fileName);

  const response = await fetch(backend.url + path);

  expect(response.status).toBe(404);
});

test.each(['/media/', '/media/missing.mp4'])('answers 404 to %s', async (path) => {
  const response = await fetch(backend.url + path);

  expect(response.status).toBe(404);
});
