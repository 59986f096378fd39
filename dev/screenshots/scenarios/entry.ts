import { NOW_MS } from '../../../test/support/fixtures';
import { createDemoSeed } from '../../demo-data/demo-seed';
import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, language, openApp, capture }) => {
  const seed = createDemoSeed(NOW_MS, language);
  let page = await openApp({ path: '/entry', seed });
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();
  const openField = (label: string): Promise<void> => pressButton(new RegExp(`^${label}:`));
  const typeText = (name: string, text: string): Promise<void> =>
    page.getByRole('textbox', { name, exact: true }).fill(text);

  await capture('new');
  await pressButton(t('common.save'));
  await capture('no-values');
  await typeText(t('log.columns.glucose'), '48');
  await page.getByText(t('log.entry.low.saveAndTreat')).waitFor();
  await capture('severe-low');
  await openField(t('log.columns.time'));
  await capture('time-picker');
  await pressButton(t('common.cancel'));
  await page.getByRole('checkbox', { name: 'HI' }).click();
  await typeText(t('log.entry.insulin'), '35');
  await capture('meter-high-missing-kind');
  await page.getByRole('radio', { name: t('log.insulinKinds.rapid') }).click();
  await pressButton(t('common.save'));
  await capture('large-dose');
  await pressButton(t('common.cancel'));
  await typeText(t('log.entry.insulin'), '');
  // A paused clock keeps Save within the pause in typing.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await typeText(t('log.columns.glucose'), '62');
  await pressButton(t('common.save'));
  await page.clock.resume();
  await page.getByRole('dialog').waitFor();
  await capture('saved-low');

  page = await openApp({
    path: '/entry?id=entry-2',
    seed,
    sqlFault: { pattern: '^update "log_entries"', kind: 'reject' },
  });
  await capture('edit');
  await pressButton(t('log.entry.delete'));
  await capture('delete');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.save'));
  await capture('save-failed');
  await openField(t('log.entry.context'));
  await capture('contexts');

  await openApp({ path: '/entry?id=deleted' });
  await capture('not-found');
};
