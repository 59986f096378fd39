import type { Browser, Page } from 'playwright-core';
import type { Language } from '../../../apps/mobile/src/i18n/language';
import type { LaunchOptions } from '../../../dev/app/launch-options';
import type { Seed } from '../../../dev/demo-data/seed';
import { NOW_MS } from '../../support/fixtures';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const UNREACHABLE_API_PATH = '/unreachable-api';

export type AppPageOptions = Omit<LaunchOptions, 'seed'> & {
  path?: string;
  language?: Language;
  /** Null is a fresh install; the default is a phone that has just completed setup. */
  seed?: Seed | null;
  /** The clock starts here and keeps running. */
  nowMs?: number;
  deviceScaleFactor?: number;
};

/** Opens the preview in a new browser context. Without `apiUrl`, every API request fails. */
export async function openAppPage(
  browser: Browser,
  previewUrl: string,
  {
    path = '/',
    language = 'en',
    seed = {},
    nowMs = NOW_MS,
    apiUrl,
    sqlFault,
    hasSystemTimer,
    deviceScaleFactor,
  }: AppPageOptions,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor,
    locale: language,
    timezoneId: 'Africa/Cairo',
    reducedMotion: 'reduce',
  });
  context.setDefaultNavigationTimeout(120_000);
  await context.clock.install({ time: nowMs });
  await context.route(`**${UNREACHABLE_API_PATH}/**`, (route) => route.abort());
  // Keeps a development server's Fast Refresh from reloading the page.
  await context.routeWebSocket(/\/(hot|message)/, () => {});

  const launchOptions: LaunchOptions = {
    apiUrl: apiUrl ?? `${previewUrl}${UNREACHABLE_API_PATH}`,
    seed: seed ?? undefined,
    sqlFault,
    hasSystemTimer,
  };
  await context.addInitScript(`globalThis.miqdarLaunchOptions = ${JSON.stringify(launchOptions)}`);

  const page = await context.newPage();
  page.on('pageerror', (error) =>
    console.error(`Uncaught error at ${page.url()}: ${error.message}`),
  );
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
  return page;
}
