import { DAY_MS, MINUTE_MS } from '@miqdar/clinical';
import { pressButton } from '../../../test/browser/support/page-actions';
import { NOW_MS } from '../../../test/support/fixtures';
import { createDemoSeed } from '../../demo-data/demo-seed';
import type { SeedEntry } from '../../demo-data/seed';
import type { Scenario } from '../scenario';

const RANGE_QUERY_PATTERN = '"taken_at" < ';
const NAMES = { ar: ['عبد الرحمن', 'ليلى'], en: ['Abdulrahman', 'Layla'] };
const LONG_NOTES = {
  ar: 'حفلة عيد ميلاد في المدرسة، مع قطعة كيك وعصير',
  en: 'Birthday party at school, with a slice of cake and juice',
};

function createExtremeEntries(note: string): SeedEntry[] {
  return [
    ...Array.from({ length: 297 }, (_, index) => ({
      takenAt: NOW_MS - (0.7 + index * 0.097) * DAY_MS,
      glucoseMgdl: Math.round(160 + 70 * Math.sin(index * 1.7) + 50 * Math.sin(index / 11)),
    })),
    { takenAt: NOW_MS - 210 * MINUTE_MS, meterLimit: 'LO', carbsG: 17 },
    {
      takenAt: NOW_MS - 90 * MINUTE_MS,
      glucoseMgdl: 600,
      carbsG: 112.5,
      insulinUnits: 12.5,
      insulinKind: 'rapid',
      context: 'postMeal',
      note,
    },
    { takenAt: NOW_MS, meterLimit: 'HI', insulinUnits: 120, insulinKind: 'basal' },
  ];
}

export const runScenario: Scenario = async ({ t, language, openApp, capture }) => {
  let page = await openApp({ path: '/log', seed: createDemoSeed(NOW_MS, language) });

  const scrollToText = (text: string): Promise<void> =>
    page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const selectMonth = (): Promise<void> =>
    page.getByRole('radio', { name: t('log.period.dayCount', { count: 30 }) }).click();

  await capture('week');
  await selectMonth();
  await page.getByRole('img').locator('circle').nth(50).click({ force: true });
  await capture('month-point');
  await pressButton(page, t('log.days.previous'));
  await scrollToText(t('log.totals.basal'));
  await capture('yesterday');
  await pressButton(page, t('log.days.choose'));
  await capture('date-picker');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('log.statistics.title'));
  await capture('statistics');
  await scrollToText(t('log.statistics.footnote'));
  await capture('statistics-contexts');

  page = await openApp({
    path: '/log',
    seed: {
      settings: { unitPref: 'mmol' },
      profiles: NAMES[language].map((name) => ({ name })),
      entries: createExtremeEntries(LONG_NOTES[language]),
    },
  });
  await selectMonth();
  await capture('extremes-chart');
  await scrollToText(t('log.totals.basal'));
  await capture('extremes-table');

  page = await openApp({
    path: '/log',
    seed: { entries: [{ takenAt: NOW_MS - 9 * DAY_MS, glucoseMgdl: 110 }] },
  });
  await capture('empty-week');
  await selectMonth();
  await capture('one-reading');

  await openApp({ path: '/log' });
  await capture('empty');
  await openApp({ path: '/statistics' });
  await capture('statistics-empty');
  await openApp({
    path: '/log',
    sqlFault: { pattern: `${RANGE_QUERY_PATTERN}|select "taken_at"`, kind: 'hang' },
  });
  await capture('loading');
  await openApp({ path: '/log', sqlFault: { pattern: RANGE_QUERY_PATTERN, kind: 'reject' } });
  await capture('error');
};
