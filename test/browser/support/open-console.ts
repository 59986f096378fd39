import type { BrowserContextOptions, Page } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { startTestConsole } from '../../api/console/start-test-console';
import { startBackend, type BackendOptions, type TestBackend } from '../../api/start-backend';
import { launchChromium } from './chromium';

type ConsoleOptions = BackendOptions & Pick<BrowserContextOptions, 'locale' | 'colorScheme'>;

/** Opens the console on a new backend. Both stop when the current test ends. */
export async function openConsole({
  locale = 'en',
  colorScheme,
  ...backendOptions
}: ConsoleOptions = {}): Promise<{
  backend: TestBackend;
  accessUrl: string;
  page: Page;
}> {
  const backend = await startBackend(backendOptions);
  onTestFinished(backend.close);
  const { accessUrl, close } = await startTestConsole(backend);
  onTestFinished(close);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  const page = await browser.newPage({ baseURL: accessUrl, locale, colorScheme });
  await page.goto(accessUrl);
  return { backend, accessUrl, page };
}
