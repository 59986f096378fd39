import { DAY_MS } from '@miqdar/clinical';
import type { Page } from 'playwright-core';
import { pickBackupText } from '../../../test/browser/support/pick-backup';
import {
  createBackupText,
  createEntries,
  LAYLA,
  LAYLA_ENTRY,
  VERSION_1_BACKUP,
} from '../../../test/support/backup/sample-backup';
import { NOW_MS } from '../../../test/support/fixtures';
import type { LaunchOptions } from '../../app/launch-options';
import type { Scenario } from '../scenario';

function setSqlFault(page: Page, sqlFault: LaunchOptions['sqlFault']): Promise<unknown> {
  return page.evaluate(`miqdarLaunchOptions.sqlFault = ${JSON.stringify(sqlFault)}`);
}

export const runScenario: Scenario = async ({ t, language, openApp, capture }) => {
  const { userFoods, savedMeals, favoriteFoods, bookmarks, createdAt } = VERSION_1_BACKUP;
  const [name, periodName] = language === 'ar' ? ['ليلى', 'الفطور'] : ['Layla', 'Breakfast'];
  const period = {
    id: 'breakfast',
    name: periodName,
    startMinute: 360,
    endMinute: 600,
    carbRatio: 15,
    isf: 60,
  };
  const profile = { ...LAYLA, name };
  const content = {
    createdAt,
    profiles: [profile],
    entries: createEntries(1460, { takenAt: NOW_MS - 30 * DAY_MS }),
    userFoods,
    savedMeals,
    favoriteFoods,
    bookmarks,
  };
  const text = createBackupText(content);

  let page = await openApp({ seed: null });
  const pressButton = (label: string): Promise<void> =>
    page.getByRole('button', { name: label, exact: true }).click();
  const pickText = (fileText: string, buttonName = t('backup.restore.action')): Promise<void> =>
    pickBackupText(page, buttonName, fileText);

  await pressButton(t('onboarding.continueInLanguage'));
  await page.getByRole('radio', { name: t('glucose.units.mmol') }).click();
  await pressButton(t('common.continue'));
  await page.getByRole('checkbox').click();
  await capture('setup-offer');
  await pickText(text);
  await capture('preview-new-phone');
  await pressButton(t('backup.restore.confirm'));
  await pressButton(t('backup.changes.confirm'));
  await page.getByText(t('backup.done.title')).waitFor();
  await capture('restored');

  await pressButton(t('common.continue'));
  await pressButton(t('settings.title'));
  await page.getByRole('button', { name: t('settings.backup') }).click();
  await page.getByText('1460').waitFor();
  await capture('filled');
  await pressButton(t('backup.create.action'));
  await page.getByText(t('backup.create.doneTitle')).waitFor();
  await capture('created');

  await pickText(text);
  await capture('nothing-to-add');
  await pressButton(t('common.done'));
  const changedProfile = {
    ...profile,
    carbRatio: 16.67,
    targetDefault: 110,
    ratioPeriods: [period],
    updatedAt: NOW_MS + 1,
  };
  await pickText(createBackupText({ createdAt, profiles: [changedProfile] }));
  await capture('preview-replaced');
  await pressButton(t('backup.restore.confirm'));
  await capture('replace-dialog');

  page = await openApp({
    path: '/backup',
    seed: {
      profiles: [{ carbRatio: 10, isf: 45 }],
      entries: [{ takenAt: NOW_MS, glucoseMgdl: 110 }],
    },
  });
  await pickText(text.slice(0, 500));
  await capture('truncated');
  await pickText(
    createBackupText({ entries: [{ ...LAYLA_ENTRY, glucoseMgdl: 900 }] }),
    t('backup.restore.chooseAnother'),
  );
  await capture('invalid-value');
  await pickText('%PDF', t('backup.restore.chooseAnother'));
  await capture('foreign');
  await pickText(text, t('backup.restore.chooseAnother'));
  await pressButton(t('backup.restore.confirm'));
  await capture('name-required');
  await page.getByLabel(t('backup.preview.storedName')).fill(language === 'ar' ? 'عمر' : 'Omar');
  await setSqlFault(page, { pattern: 'insert into "bookmarks"', kind: 'reject' });
  await pressButton(t('backup.restore.confirm'));
  await page.getByText(t('backup.restore.failed')).waitFor();
  await capture('restore-failed');
  await setSqlFault(page, { pattern: 'insert into "log_entries"', kind: 'hang' });
  await pressButton(t('backup.restore.confirm'));
  await capture('restoring');

  page = await openApp({ path: '/backup', sqlFault: { pattern: 'count', kind: 'reject' } });
  await pressButton(t('backup.create.action'));
  await page.getByRole('alert').waitFor();
  await capture('error');
  await setSqlFault(page, { pattern: 'count', kind: 'hang' });
  await pressButton(t('common.retry'));
  await pressButton(t('backup.create.action'));
  await capture('loading');
};
