import type { Page } from 'playwright-core';
import { describe, expect, test } from 'vitest';
import { FACTORS } from '../support/fixtures';
import { openApp } from './support/open-app';

async function openFood(page: Page, query: string, name: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name }).first().click();
}

describe('acceptance check 8: food search offline', () => {
  test('finds bundled rice and doubles its carbs and points', async () => {
    const page = await openApp();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Food Search' }).click();
    await openFood(page, 'rice', 'White rice, cooked');
    const carbsCard = page.getByRole('group', { name: /^Carbs/ });
    expect(await carbsCard.innerText()).toMatch(/44\.2.*2\.9/s);

    await page.getByLabel('Portion', { exact: true }).fill('2');

    await expect.poll(() => carbsCard.innerText()).toMatch(/88\.4.*5\.9/s);
  });
});

test('a meal picked from Meal dose returns its total beside the typed glucose', async () => {
  const page = await openApp({ path: '/calculator/meal', seed: { profiles: [FACTORS] } });
  await page.getByLabel('Current glucose').fill('192');
  await page.getByRole('button', { name: 'Pick foods' }).click();
  await openFood(page, 'رز', 'White rice, cooked');
  await page.getByRole('button', { name: 'Add to meal' }).click();
  await openFood(page, 'موز', 'Banana');
  await page.getByRole('heading', { name: 'Banana' }).waitFor();
  await page.getByRole('button', { name: 'Add to meal' }).click();
  await page.getByRole('button', { name: 'Meal: 2 foods' }).click();

  await page.getByRole('button', { name: 'Use in Meal dose' }).click();

  expect(await page.getByLabel('Meal carbs').inputValue()).toBe('71.2');
  expect(await page.getByLabel('Current glucose').inputValue()).toBe('192');
});
