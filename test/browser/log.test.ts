import { DAY_MS } from '@miqdar/clinical';
import type { Locator, Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import { FACTORS, NOW_MS } from '../support/fixtures';
import { openApp } from './support/open-app';
import { pickTime } from './support/pick-time';

type Position = { x: number; y: number };

const EMPTY_MESSAGE = 'No readings yet, add your first';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function typeGlucose(page: Page, text: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Glucose' }).fill(text);
}

function getCenter(locator: Locator): Promise<Position> {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

function getPointCenter(page: Page, index: number): Promise<Position> {
  return getCenter(page.getByRole('img').locator('circle').nth(index));
}

test('acceptance check 6: adds, edits and deletes a reading', async () => {
  const page = await openApp({ path: '/log' });
  await page.getByText(EMPTY_MESSAGE).waitFor();

  await pressButton(page, 'Add');
  await page.locator('input:focus').fill('110');
  await pressButton(page, /^Time:/);
  await pickTime(page, '8:00 am');
  await pressButton(page, 'Save');
  await page
    .getByRole('img', { name: /1 reading,/ })
    .locator('circle')
    .waitFor();

  await pressButton(page, /^8:00\sam Glucose: 110/);
  await typeGlucose(page, '115');
  await pressButton(page, 'Save');

  await pressButton(page, /^8:00\sam Glucose: 115/);
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');

  await page.getByText(EMPTY_MESSAGE).waitFor();
  expect(await page.getByRole('button', { name: /Glucose:/ }).count()).toBe(0);
});

test('acceptance check 7: blocks an entry without glucose, carbs or insulin', async () => {
  const page = await openApp({ path: '/entry' });

  await pressButton(page, 'Save');

  expect(await page.getByRole('alert').innerText()).toBe(
    'Enter at least one of glucose, carbs or insulin.',
  );
});

test('acceptance check 10: shows a stored 180 mg/dL as 10.0', async () => {
  const page = await openApp({ seed: { entries: [{ takenAt: NOW_MS, glucoseMgdl: 180 }] } });
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'My Log' }).click();

  expect(await page.getByRole('group', { name: /^Glucose:.*mmol/ }).innerText()).toBe('10.0');
});

test('carries a low to Low treatment without a route parameter', async () => {
  const page = await openApp({ path: '/log', seed: { profiles: [FACTORS] } });
  await pressButton(page, 'Add');
  await typeGlucose(page, '60');

  await pressButton(page, 'Save and treat the low');

  await page.getByLabel('Fast carbohydrate now: 17 grams').waitFor();
  expect(page.url()).toMatch(/\/calculator\/low$/);
});

test('redraws the line after the time of a reading is edited', async () => {
  const page = await openApp({
    path: '/log',
    seed: { entries: [{ takenAt: NOW_MS, glucoseMgdl: 110 }] },
  });
  await pressButton(page, /Glucose: 110/);
  await pressButton(page, /^Time:/);
  await pickTime(page, '1:00 am');

  await pressButton(page, 'Save');

  await page.getByRole('button', { name: /^1:00\sam/ }).waitFor();
  const line = await getCenter(page.getByRole('img').locator('path').last());
  expect(line.x).toBeCloseTo((await getPointCenter(page, 0)).x, 0);
});

describe.each([
  { language: 'en', unitPref: 'mgdl', highLabel: '180', timeDirection: 1 },
  { language: 'ar', unitPref: 'mmol', highLabel: '10.0', timeDirection: -1 },
] as const)(
  'chart in $language and $unitPref',
  ({ language, unitPref, highLabel, timeDirection }) => {
    function openChart(): Promise<Page> {
      const entries = [
        { takenAt: NOW_MS - 4 * DAY_MS, glucoseMgdl: 70 },
        { takenAt: NOW_MS - 3 * DAY_MS, glucoseMgdl: 600 },
        { takenAt: NOW_MS, glucoseMgdl: 180 },
      ];
      return openApp({ path: '/log', language, seed: { settings: { unitPref }, entries } });
    }

    test('aligns the band and its label with readings at the target limits', async () => {
      const page = await openChart();
      const band = page.getByRole('img').locator('path').first();

      const low = await getPointCenter(page, 0);
      const high = await getPointCenter(page, 2);
      const label = await getCenter(page.getByRole('img').getByText(highLabel));

      expect((await getCenter(band)).y).toBeCloseTo((low.y + high.y) / 2, 1);
      expect(Number(await band.getAttribute('stroke-width'))).toBeCloseTo(low.y - high.y, 1);
      expect(label.y).toBeCloseTo(high.y, 0);
    });

    test('spaces readings by time in the reading direction', async () => {
      const page = await openChart();

      const first = await getPointCenter(page, 0);
      const second = await getPointCenter(page, 1);
      const third = await getPointCenter(page, 2);

      expect(Math.sign(second.x - first.x)).toBe(timeDirection);
      expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 2);
    });

    test('shows the value of a pressed point', async () => {
      const page = await openChart();
      const { x, y } = await getPointCenter(page, 2);

      await page.mouse.click(x, y);

      expect(await page.getByRole('status').innerText()).toContain(highLabel);
    });
  },
);
