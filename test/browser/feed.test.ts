import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { unpublishArticle } from '../../apps/backend/src/feed/articles';
import { saveFoods } from '../../apps/backend/src/feed/foods';
import { getMediaPath } from '../../apps/backend/src/feed/media-url';
import { createVideo } from '../../apps/backend/src/feed/videos';
import { createFoodInput, createPublishedArticle, createVideoInput } from '../api/fixtures';
import { startBackend, type TestBackend } from '../api/start-backend';
import { openApp } from './support/open-app';
import { countVisibleText, pressButton } from './support/page-actions';

const SEED_ARTICLE_TITLE = 'My child’s glucose is low. What do I do?';

let backend: TestBackend;

beforeEach(async () => {
  backend = await startBackend({ hasSampleContent: true });
});

afterEach(() => backend.close());

/** A phone starts playback by itself; in a browser, the space key presses the play control. */
async function expectVideoToPlay(page: Page): Promise<void> {
  const video = page.locator('video[controls]');
  await video.press('Space');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0.5);
}

test('reads a synced article offline after a restart', async () => {
  const page = await openApp({ apiUrl: backend.url, path: '/articles' });
  await page.getByText(SEED_ARTICLE_TITLE).waitFor();

  // The preview itself loads over the network, so only the backend is unreachable during the reload.
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('searchbox').waitFor();
  await page.context().setOffline(true);
  await page.getByText('You are offline').filter({ visible: true }).waitFor();
  await pressButton(page, SEED_ARTICLE_TITLE);

  await expect.poll(() => countVisibleText(page, 'Give fast sugar.')).toBe(1);
});

test('receives a new article, an unpublished one and a food in a later sync', async () => {
  const page = await openApp({ apiUrl: backend.url, path: '/foods' });
  await page.getByRole('searchbox').fill('fixture');
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Articles');
  await page.getByText(SEED_ARTICLE_TITLE).waitFor();
  await createPublishedArticle(backend.database, { title: 'Published today' });
  await unpublishArticle(backend.database, 'treating-a-low-en');
  await saveFoods(backend.database, [createFoodInput({ nameEn: 'Fixture dish' })]);

  await page.clock.fastForward('15:00');
  await pressButton(page, 'Refresh');

  await expect.poll(() => countVisibleText(page, 'Published today')).toBe(1);
  expect(await countVisibleText(page, SEED_ARTICLE_TITLE)).toBe(0);
  await page.getByRole('tab', { name: 'Foods' }).click();
  await expect.poll(() => countVisibleText(page, 'Fixture dish')).toBe(1);
});

test('plays a video from the backend', async () => {
  const page = await openApp({ apiUrl: backend.url, path: '/videos' });

  await pressButton(page, 'Treating a low in four steps');

  await expectVideoToPlay(page);
});

test('shows the error for a missing video file, and plays it on Retry once it exists', async () => {
  const video = { title: 'Broken video', url: getMediaPath('missing.mp4'), thumbUrl: null };
  await createVideo(backend.database, createVideoInput({ ...video, language: 'en' }));
  const page = await openApp({ apiUrl: backend.url, path: '/videos' });

  await pressButton(page, video.title);
  await expect.poll(() => countVisibleText(page, 'Video unavailable, try again')).toBe(1);

  const { mediaDirectory } = backend.config;
  await copyFile(join(mediaDirectory, 'school-en.mp4'), join(mediaDirectory, 'missing.mp4'));
  await pressButton(page, 'Retry');
  await expectVideoToPlay(page);
});
