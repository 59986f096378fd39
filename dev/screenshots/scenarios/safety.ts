import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .evaluate((element) => element.scrollIntoView());
}

export const runScenario: Scenario = async ({ t, openApp, capture }) => {
  let page = await openApp({ path: '/safety/low' });
  await capture('low');
  await scrollToText(page, t('safety.goodToKnow'));
  await capture('low-notes');
  await page.getByRole('button', { name: t('safety.low.cannotSwallow') }).click();
  await capture('unconscious');

  page = await openApp({
    path: '/safety/ketones',
    seed: { settings: { unitPref: 'mmol' }, profiles: [{ doctorLowCarbsG: 8 }] },
  });
  await capture('ketones-mmol');
  await scrollToText(page, t('safety.ketoneTable.title'));
  await capture('ketone-table');
  await page.getByRole('button', { name: t('safety.illness.title') }).click();
  await capture('illness');
  await page.getByRole('button', { name: t('safety.low.title') }).click();
  await capture('low-doctor-amount');
};
