import { createCalculatorActions } from '../../../test/browser/support/calculator-actions';
import type { Scenario } from '../scenario';

export const runScenario: Scenario = async ({ t, openApp, capture }) => {
  const page = await openApp({ path: '/calculator/meal' });
  const { fillField, pressButton, openTab } = createCalculatorActions(page, t);
  await capture('missing');

  await pressButton('calculator.missingFactors.action');
  await capture('empty');
  await fillField('factors.names.tdd', '400');
  await pressButton('factors.save');
  await capture('invalid');
  await fillField('factors.names.tdd', '25');
  await capture('calculated');

  await pressButton('factors.save');
  await fillField('calculator.fields.glucose', '192');
  await openTab('calculator.tabs.factors');
  await fillField('factors.names.carbRatio', '2');
  await page.getByRole('button', { name: t('factors.periodsLink') }).scrollIntoViewIfNeeded();
  await page.getByText(t('factors.saved')).waitFor({ state: 'hidden' });
  await capture('overrides');
  await pressButton('factors.save');
  await capture('confirmation');

  await pressButton('common.cancel');
  await openTab('calculator.tabs.correction');
  await capture('unsaved-warning');
};
