import type { Page } from 'playwright-core';

/** Chooses `timeText`, such as "8:00 am", in the open English time picker and confirms it. */
export async function pickTime(page: Page, timeText: string): Promise<void> {
  const [hour, minute, period] = timeText.split(/[: ]/);
  for (const [columnName, name] of Object.entries({ Hour: hour, Minute: minute, Period: period })) {
    await page
      .getByRole('radiogroup', { name: columnName, exact: true })
      .getByRole('radio', { name, exact: true })
      .click();
  }
  await page.getByRole('button', { name: 'Done' }).click();
}
