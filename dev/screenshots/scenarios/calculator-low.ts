import { FACTORS } from '../../../test/support/fixtures';
import { createCalculatorActions } from '../../../test/browser/support/calculator-actions';
import type { Scenario } from '../scenario';

const captureTreatment: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ path: '/calculator/low', seed: { profiles: [FACTORS] } });
  const { fillField, pressButton, openTab } = createCalculatorActions(page, t);
  await capture('empty');
  await fillField('calculator.fields.glucose', '60');
  await capture('treatment');

  await openTab('calculator.tabs.meal');
  await fillField('calculator.fields.glucose', '48');
  await capture('severe-on-meal-tab');

  await pressButton('calculator.low.save');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward('04:00');
  await capture('countdown');
  await openTab('shell.tabs.home');
  await capture('home-countdown');
  await page.clock.fastForward('11:00');
  await capture('home-recheck-due');

  await pressButton('recheck.enterReading');
  await fillField('calculator.fields.glucose', '104');
  await capture('not-low');
};

const captureDoctorAmount: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({
    path: '/calculator/low',
    seed: { profiles: [{ ...FACTORS, raiseFactor: 2, doctorLowCarbsG: 8 }] },
  });
  const { fillField, pressMeterLimit } = createCalculatorActions(page, t);
  await fillField('calculator.fields.glucose', '66');
  await capture('doctor-amount');
  await pressMeterLimit('LO');
  await capture('meter-low-large-result');
};

const captureMissingFactors: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ path: '/calculator/low', hasSystemTimer: true });
  const { fillField, pressButton } = createCalculatorActions(page, t);
  await fillField('calculator.fields.glucose', '62');
  await capture('no-factors');
  await pressButton('calculator.low.save');
  await pressButton('recheck.setTimer');
  await capture('android-timer');
};

export const runScenario: Scenario = async (context) => {
  await captureTreatment(context);
  await captureDoctorAmount(context);
  await captureMissingFactors(context);
};
