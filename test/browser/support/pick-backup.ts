import type { Page } from 'playwright-core';

/** Opens the file picker with the named button and picks a file that holds `text`. */
export async function pickBackupText(page: Page, buttonName: string, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}
