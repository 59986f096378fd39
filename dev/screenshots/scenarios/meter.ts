import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, apiUrl, openApp, capture }) => {
  const syncedPage = await openApp({ apiUrl, path: '/meter' });
  await syncedPage.getByRole('button', { name: t('meter.openShop') }).waitFor();
  await capture('shop-link');

  const unsyncedPage = await openApp({ path: '/meter' });
  await unsyncedPage.context().setOffline(true);
  await capture('no-link-offline');

  await openApp({ path: '/meter', sqlFault: { pattern: 'from "feed_meta"', kind: 'hang' } });
  await capture('loading');
  await openApp({ path: '/meter', sqlFault: { pattern: 'from "feed_meta"', kind: 'reject' } });
  await capture('read-failed');
};
