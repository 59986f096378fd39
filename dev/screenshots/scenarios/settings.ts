import { pressButton } from '../../../test/browser/support/page-actions';
import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ path: '/settings' });

  await capture('settings');
  await pressButton(page, t('settings.deleteAll.action'));
  await capture('delete-all');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('settings.privacy.title'));
  await capture('privacy');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await pressButton(page, t('quantity.exchangeGrams'));
  await capture('exchange-grams');
};
