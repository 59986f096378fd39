import { pressButton } from '../../../test/browser/support/page-actions';
import { FACTORS } from '../../../test/support/fixtures';
import type { Scenario } from '../scenario';

const NAMES = { ar: ['ليلى', 'عمر'], en: ['Layla', 'Omar'] } as const;

export const runScenario: Scenario = async ({ t, language, openApp, capture }) => {
  const [firstName, secondName] = NAMES[language];
  const periodName = t('profile.periods.namePlaceholder');
  const ratioPeriods = [
    { id: 'period-1', name: periodName, startMinute: 360, endMinute: 600, carbRatio: 15, isf: 60 },
  ];
  const seed = {
    profiles: [{ ...FACTORS, isf: 80, name: firstName, ratioPeriods }, { name: secondName }],
  };

  let page = await openApp({ path: '/profile', seed });

  await capture('profile');
  await pressButton(page, t('profile.periods.title'));
  await capture('periods');
  await pressButton(page, periodName);
  await capture('period-form');
  await page.getByLabel(t('profile.periods.name')).fill('');
  await pressButton(page, t('common.back'));
  await capture('discard-dialog');

  page = await openApp({ path: '/people', seed });
  await capture('people');
  await pressButton(page, t('profile.people.add'));
  await pressButton(page, t('common.save'));
  await capture('add-person-error');

  page = await openApp({ path: '/profile' });
  await capture('profile-empty');
  await pressButton(page, t('profile.periods.title'));
  await capture('periods-empty');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('profile.targets.title'));
  await capture('targets');
};
