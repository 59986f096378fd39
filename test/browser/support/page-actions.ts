import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

export function countVisibleText(page: Page, text: string): Promise<number> {
  return page.getByText(text).filter({ visible: true }).count();
}
