import { MINUTE_MS } from '@miqdar/clinical';
import { FACTORS, NOW_MS } from '../../../test/support/fixtures';
import { createCalculatorActions } from '../../../test/browser/support/calculator-actions';
import type { Scenario } from '../scenario';

const NAMES = {
  ar: { first: 'ليلى', second: 'عمر', period: 'الغداء' },
  en: { first: 'Layla', second: 'Omar', period: 'Lunch' },
};

const captureOnePerson: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({
    path: '/calculator/meal',
    seed: { profiles: [FACTORS] },
    sqlFault: { pattern: 'insert into "log_entries"', kind: 'reject' },
  });
  const { fillField, pressButton, pressMeterLimit, openTab } = createCalculatorActions(page, t);
  await capture('empty');

  await fillField('calculator.fields.glucose', '192');
  await fillField('calculator.fields.carbs', '60');
  await capture('meal');

  await fillField('calculator.fields.carbs', '450');
  await capture('withheld');

  await fillField('calculator.fields.glucose', '5.5');
  await fillField('calculator.fields.carbs', '1,200');
  await capture('invalid');

  await fillField('calculator.fields.glucose', '95');
  await fillField('calculator.fields.carbs', '58');
  await capture('below-target');

  await pressButton('calculator.dose.save');
  await capture('save-sheet');
  await fillField('calculator.saveSheet.givenLabel', '25');
  await pressButton('common.save');
  await capture('save-large-dose');
  await pressButton('calculator.confirmation.sizeConfirm');
  await capture('save-failed');

  await page.clock.fastForward('10:00');
  await capture('expired');

  await openTab('calculator.tabs.correction');
  await fillField('calculator.fields.glucose', '310');
  await capture('correction-ketones');
  await pressMeterLimit('HI');
  await capture('meter-high');
};

const captureFamily: Scenario = async ({ t, language, openApp, capture }) => {
  const names = NAMES[language];
  const period = { id: 'lunch', name: names.period, startMinute: 720, endMinute: 960 };
  const page = await openApp({
    path: '/calculator/meal',
    seed: {
      settings: { unitPref: 'mmol' },
      profiles: [
        { ...FACTORS, name: names.first, ratioPeriods: [{ ...period, carbRatio: 12, isf: 63 }] },
        { name: names.second },
      ],
      entries: [
        { takenAt: NOW_MS - 95 * MINUTE_MS, carbsG: 60, insulinUnits: 3, insulinKind: 'rapid' },
      ],
    },
  });
  const { fillField } = createCalculatorActions(page, t);
  await fillField('calculator.fields.glucose', '10.4');
  await fillField('calculator.fields.carbs', '44.2');
  await capture('family-mmol');
  await fillField('calculator.fields.glucose', '16.8');
  await capture('family-ketones');
};

export const runScenario: Scenario = async (context) => {
  await captureOnePerson(context);
  await captureFamily(context);
};
