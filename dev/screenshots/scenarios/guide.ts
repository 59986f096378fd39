import type { GuidePage } from '../../../apps/mobile/src/features/guide/guide-pages';
import type { Scenario } from '../scenario';

/** In reading order, so that each page links to the next. */
const TOPICS: GuidePage['topic'][] = [
  'factors',
  'meal',
  'correction',
  'low',
  'foods',
  'log',
  'settings',
  'reports',
  'backup',
  'people',
  'library',
  'contact',
  'meter',
];

export const runScenario: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ path: '/guide' });
  await page.context().setOffline(true);
  await capture('index');
  await page.getByRole('button', { name: t('registration.title') }).scrollIntoViewIfNeeded();
  await capture('index-end');

  for (const topic of TOPICS) {
    const name = `${t(`guide.${topic}.title`)} ${t(`guide.${topic}.summary`)}`;
    await page.getByRole('button', { name }).click();
    await capture(topic);
  }
};
