import { expect, test } from 'vitest';
import { translators } from '../../apps/mobile/src/i18n/translator';
import { FACTORS } from '../support/fixtures';
import { createCalculatorActions } from './support/calculator-actions';
import { openApp } from './support/open-app';

const { t } = translators.ar;

test('setup, factors, a meal dose, a correction and a low in Arabic survive a restart', async () => {
  const page = await openApp({ language: 'ar', seed: null });
  const { fillField, pressButton, openTab } = createCalculatorActions(page, t);
  const getFigure = (title: string): Promise<string | null> =>
    page.getByLabel(title).getAttribute('aria-label');

  async function saveDose(): Promise<void> {
    await pressButton('calculator.dose.save');
    await pressButton('common.save');
    await page.getByText(t('calculator.dose.saved')).waitFor();
  }

  await pressButton('onboarding.continueInLanguage');
  await pressButton('common.continue');
  await page.getByRole('checkbox').click();
  await pressButton('onboarding.disclaimer.start');

  await pressButton('common.sections.calculator');
  await fillField('factors.names.tdd', '٢٥');
  await pressButton('factors.save');

  await fillField('calculator.fields.glucose', '١٩٢');
  await fillField('calculator.fields.carbs', '٦٠٫٥');
  expect(await getFigure(t('calculator.dose.title'))).toMatch(/: 4 وحدات$/);
  await saveDose();

  // After 3 hours, 0.64 of the 4 units is active: 2.5 - 0.64 rounds down to 1.5.
  await page.clock.fastForward('03:00:00');
  await openTab('calculator.tabs.correction');
  await fillField('calculator.fields.glucose', '٣٠٠');
  expect(await getFigure(t('calculator.dose.title'))).toMatch(/: 1\.5 وحدة$/);
  await saveDose();

  await page.clock.fastForward('03:00:00');
  await openTab('calculator.tabs.low');
  await fillField('calculator.fields.glucose', '٦٠');
  expect(await getFigure(t('calculator.low.title'))).toMatch(/: 17 غرامًا$/);
  await pressButton('calculator.low.save');
  await page.getByRole('timer').waitFor();

  await page.goto('/');
  await page.getByRole('timer').waitFor();
  const homeText = await page.locator('body').innerText();
  expect(homeText).toMatch(/\s60\s+ملغ\/دل/);
  expect(homeText).toMatch(/آخر جرعة سريعة\s+1\.5\s/);
});

test('no typed number is clipped at 320 px', async () => {
  const page = await openApp({
    language: 'ar',
    path: '/calculator/meal',
    seed: { profiles: [FACTORS], settings: { unitPref: 'mmol' } },
  });
  const { fillField } = createCalculatorActions(page, t);
  await page.setViewportSize({ width: 320, height: 640 });

  await fillField('calculator.fields.glucose', '16.8');
  await fillField('calculator.fields.carbs', '120.25');
  await fillField('calculator.fields.activeInsulin', '12.25');

  const clippedWidths = await page
    .getByRole('textbox')
    .evaluateAll((inputs) => inputs.map((input) => input.scrollWidth - input.clientWidth));
  expect(clippedWidths).toEqual([0, 0, 0, 0]);
});
