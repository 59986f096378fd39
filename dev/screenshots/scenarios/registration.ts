import { COUNTRY_NAMES } from '@miqdar/api-contract';
import type { Scenario } from '../scenario';

const NAMES = { ar: 'منى عبد الرحمن', en: 'Mona Abdelrahman' };

export const runScenario: Scenario = async ({ language, t, apiUrl, openApp, capture }) => {
  const page = await openApp({ path: '/registration', apiUrl });
  const sendButton = page.getByRole('button', { name: t('outbox.send'), exact: true });
  await capture('empty');
  await sendButton.click();
  await capture('errors');

  await page.getByRole('button', { name: t('registration.country') }).click();
  await capture('countries');
  await page.getByText(COUNTRY_NAMES.JO[language]).click();
  await page.getByRole('textbox', { name: t('outbox.name') }).fill(NAMES[language]);
  await page.getByRole('textbox', { name: t('registration.phone') }).fill('07 9012 3456');
  await page.getByRole('textbox', { name: t('registration.childBirthYear') }).fill('2019');
  await page.getByRole('checkbox').click();
  await capture('filled');

  await page.context().setOffline(true);
  await sendButton.click();
  await capture('pending');

  await page.route('**/registrations', (route) => route.fulfill({ status: 400 }), { times: 1 });
  await page.context().setOffline(false);
  await page.getByText(t('outbox.statuses.failed')).waitFor();
  await capture('failed');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByText(t('registration.received')).waitFor();
  await capture('sent');
};
