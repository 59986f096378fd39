import type { Page } from 'playwright-core';
import { FACTORS } from '../../../test/support/fixtures';
import { createRatioPeriod } from '../../../test/support/ratio-periods';
import type { Scenario } from '../scenario';

const TEXTS = {
  ar: { name: 'ليلى', mother: 'الأم', periods: ['الفطور', 'الغداء', 'العصر', 'العشاء'] },
  en: { name: 'Layla', mother: 'Mum', periods: ['Breakfast', 'Lunch', 'Snack', 'Dinner'] },
};

function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export const runScenario: Scenario = async ({ language, t, openApp, capture }) => {
  const { name, mother, periods } = TEXTS[language];
  const path = '/export/care-sheet';
  await openApp({ path });
  await capture('no-name-no-factors');

  const profile = {
    name,
    ...FACTORS,
    doctorLowCarbsG: 10,
    emergencyContacts: [{ name: mother, phone: '+20 100 123 4567' }],
  };
  let page = await openApp({ path, seed: { profiles: [profile] } });
  await capture('filled');
  await scrollToText(page, t('documents.careSheet.checkDoses'));
  await capture('doses');
  await page.getByRole('button', { name: t('documents.contacts.add') }).click();
  await page.getByLabel(t('documents.contacts.phone'), { exact: true }).fill('1');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('contact-errors');

  const ratioPeriods = periods.map((periodName, index) =>
    createRatioPeriod(periodName, 6 + 4 * index, 9 + 4 * index, 12 + 3 * index),
  );
  page = await openApp({
    path,
    seed: {
      settings: { unitPref: 'mmol' },
      profiles: [{ ...profile, ratioPeriods }, { name: 'Omar' }],
    },
  });
  await capture('two-pages');
  await scrollToText(page, t('careSheet.correction.title'));
  await capture('doses-by-period');
};
