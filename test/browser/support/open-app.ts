import type { Page } from 'playwright-core';
import { inject, onTestFinished } from 'vitest';
import { openAppPage, type AppPageOptions } from './app-page';
import { launchChromium } from './chromium';

/** Opens the app in a Chromium that closes when the current test ends. */
export async function openApp(options: AppPageOptions = {}): Promise<Page> {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  return openAppPage(browser, inject('previewUrl'), options);
}
