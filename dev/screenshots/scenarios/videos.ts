import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, apiUrl, openApp, capture }) => {
  let page = await openApp({ apiUrl, path: '/videos' });
  const firstVideo = page.getByRole('button', { name: '0:20' });
  await firstVideo.waitFor();
  await capture('list');

  await firstVideo.click();
  await page.locator('video[controls]').waitFor();
  await capture('player');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: '0:16' }).first().click();
  await page.getByText(t('videos.unavailable')).waitFor();
  await capture('player-offline');

  page = await openApp({ path: '/video/unknown' });
  await capture('not-found');
  await page.getByRole('button', { name: t('videos.showAll') }).click();
  await page.context().setOffline(true);
  await capture('empty-offline');

  await openApp({ path: '/videos', sqlFault: { pattern: 'from "videos"', kind: 'hang' } });
  await capture('loading');
};
