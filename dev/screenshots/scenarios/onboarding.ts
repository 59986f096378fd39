import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ seed: null });
  await capture('welcome');
  await page.getByRole('button', { name: t('onboarding.continueInLanguage') }).click();
  await capture('units');
  await page.getByRole('button', { name: t('common.continue') }).click();
  await page.getByRole('checkbox').click();
  await capture('disclaimer');

  await openApp({ sqlFault: { pattern: 'user_version', kind: 'reject' } });
  await capture('database-error');
};
