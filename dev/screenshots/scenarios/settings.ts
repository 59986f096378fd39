import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ path: '/settings' });
  const clickButton = (name: string): Promise<void> => page.getByRole('button', { name }).click();

  await capture('settings');
  await clickButton(t('settings.deleteAll.action'));
  await capture('delete-all');
  await clickButton(t('common.cancel'));
  await clickButton(t('settings.privacy.title'));
  await capture('privacy');
  await clickButton(t('common.back'));
  await clickButton(t('quantity.exchangeGrams'));
  await capture('exchange-grams');
};
