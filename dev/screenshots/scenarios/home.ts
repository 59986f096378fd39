import { NOW_MS } from '../../../test/support/fixtures';
import { createDemoSeed } from '../../demo-data/demo-seed';
import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ language, openApp, capture }) => {
  await openApp();
  await capture('empty');

  const page = await openApp({ seed: createDemoSeed(NOW_MS, language) });
  await capture('filled');
  await page.context().setOffline(true);
  await page.clock.fastForward('04:00:00');
  await capture('offline-stale-reading');
};
