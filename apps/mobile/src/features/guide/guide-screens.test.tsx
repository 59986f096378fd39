import { describe, expect, test } from '@jest/globals';
import type { GlucoseUnit } from '@miqdar/clinical';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, launchApp, pressButton } from '../../../../../test/support/launch-app';
import { SAFETY_TOPICS } from '../../components/safety-topics';
import { LANGUAGES, translators } from '../../i18n';
import { GUIDE_PAGES } from './guide-pages';

/** i18n-js writes this in place of a missing translation or interpolation value. */
const MISSING_TEXT_PATTERN = /\[missing/;

async function openPath(path: string): Promise<void> {
  act(() => router.replace(path));
  await advanceTime(0);
}

describe('how-to pages', () => {
  test.each([...LANGUAGES])('every page is complete offline in %s', async (language) => {
    await launchApp({ url: '/guide', language, isOnline: false });

    for (const { topic } of GUIDE_PAGES) {
      await openPath(`/how-to/${topic}`);

      const name = translators[language].t(`guide.${topic}.title`);
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      expect(screen.queryByText(MISSING_TEXT_PATTERN)).toBeNull();
    }
  });

  test.each<[GlucoseUnit, string]>([
    ['mgdl', '(192 − 120) ÷ 72 = 1'],
    ['mmol', '(10.7 − 6.7) ÷ 4.0 = 1'],
  ])('works the dose example in %s', async (unitPref, expectedFormula) => {
    await launchApp({ url: '/guide', seed: { settings: { unitPref } } });

    await pressButton(/step by step/);

    expect(screen.getByText(expectedFormula, { exact: false })).toBeOnTheScreen();
    expect(screen.getByText(/the total is 4 units/)).toBeOnTheScreen();
  });

  test("explains exchange points with the user's grams per point", async () => {
    await launchApp({ url: '/how-to/foods', seed: { settings: { exchangeGrams: 10 } } });

    expect(screen.getByText(/Yours is 10 g, so 20 g is 2 points/)).toBeOnTheScreen();
  });

  test.each([...GUIDE_PAGES])('$topic opens the screen that it explains', async (page) => {
    await launchApp({ url: `/how-to/${page.topic}`, isOnline: false });

    await pressButton(/^Open /);

    const name = translators.en.t(page.screen.titleKey);
    expect(
      screen.queryByRole('heading', { name }) ??
        screen.queryByRole('tab', { name, selected: true }),
    ).toBeOnTheScreen();
  });
});

describe('safety pages', () => {
  test.each([
    ['Treating a low', 'Give fast sugar now'],
    ['Cannot swallow', 'Give nothing by mouth'],
    ['High glucose and ketones', 'Test ketones now'],
    ['Sick days', 'Never stop insulin'],
  ])('the Guide opens "%s" offline', async (title, expectedAction) => {
    await launchApp({ url: '/guide', isOnline: false });

    await pressButton(title);

    expect(screen.getByText(expectedAction)).toBeOnTheScreen();
  });

  test.each([...LANGUAGES])('every page defers to the care plan in %s', async (language) => {
    await launchApp({ url: '/safety/low', language });

    for (const topic of Object.keys(SAFETY_TOPICS)) {
      await openPath(`/safety/${topic}`);

      expect(screen.getByText(translators[language].t('safety.carePlan'))).toBeOnTheScreen();
      expect(screen.queryByText(MISSING_TEXT_PATTERN)).toBeNull();
    }
  });

  test.each([
    ['low', /Under 3\.9 mmol\/L/],
    ['ketones', /Above 13\.9 mmol\/L/],
    ['illness', /below 13\.9 mmol\/L/],
  ])("%s states glucose only in the user's unit", async (topic, expectedThreshold) => {
    await launchApp({ url: `/safety/${topic}`, seed: { settings: { unitPref: 'mmol' } } });

    expect(screen.getByText(expectedThreshold)).toBeOnTheScreen();
    expect(screen.queryByText(/mg\/dL/)).toBeNull();
  });

  test("uses the person's own low limit", async () => {
    await launchApp({ url: '/safety/low', seed: { profiles: [{ targetLow: 80 }] } });

    expect(screen.getByText('Under 80 mg/dL, or LO')).toBeOnTheScreen();
  });

  test("replaces the amounts by weight with the doctor's amount", async () => {
    await launchApp({ url: '/safety/low', seed: { profiles: [{ doctorLowCarbsG: 8 }] } });

    expect(screen.getByText('About 2 teaspoons of sugar')).toBeOnTheScreen();
    expect(screen.queryByText(/^Weight/)).toBeNull();
  });

  test('links from a low to the steps for a child who cannot swallow', async () => {
    await launchApp({ url: '/safety/low' });

    await pressButton('Unconscious or cannot swallow?');

    expect(screen.getByText('Give glucagon')).toBeOnTheScreen();
  });
});

test.each(['/how-to/unknown', '/safety/constructor'])('%s redirects to the Guide', async (url) => {
  await launchApp({ url });

  expect(screen.getByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
});
