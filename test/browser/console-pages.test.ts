import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { fetchFeedPage, submitItem } from '../api/api-client';
import { createMessageRequest, createRegistrationRequest } from '../api/fixtures';
import type { TestBackend } from '../api/start-backend';
import { openConsole } from './support/open-console';

const VIEWPORT_WIDTHS = [320, 900, 1366];
const LONG_NAME = 'W'.repeat(80);

async function createPagePaths(backend: TestBackend): Promise<string[]> {
  const messageId = await submitItem(`${backend.url}/messages`, {
    ...createMessageRequest(),
    name: LONG_NAME,
  });
  await submitItem(`${backend.url}/registrations`, {
    ...createRegistrationRequest(),
    name: LONG_NAME,
  });
  const { articles, videos } = await fetchFeedPage(backend.url);
  return [
    '/inbox',
    `/inbox/${messageId}`,
    '/inbox?search=nothing',
    '/articles',
    '/articles/new',
    `/articles/${articles[0]?.id}`,
    '/videos',
    '/videos/new',
    `/videos/${videos[0]?.id}`,
    '/foods',
    '/foods/new',
    '/foods/fndds-56205008',
    '/foods/import',
    '/meter',
    '/registrations',
  ];
}

async function findDefects(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const defects = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  // Templates are not type-checked, so a misspelt key is rendered as this word.
  if ((await page.content()).includes('undefined')) defects.push('undefined value');

  for (const width of VIEWPORT_WIDTHS) {
    await page.setViewportSize({ width, height: 800 });
    const scrollWidth = await page.evaluate<number>('document.documentElement.scrollWidth');
    if (scrollWidth > width) defects.push(`horizontal overflow at ${width} px`);
  }
  return defects;
}

test.each([
  { locale: 'ar', colorScheme: 'light' },
  { locale: 'en', colorScheme: 'dark' },
] as const)(
  'no page has an accessibility, layout or loading defect in $locale, $colorScheme',
  async (options) => {
    const { backend, page } = await openConsole({ ...options, hasSampleContent: true });
    const { origin } = new URL(page.url());
    const loadErrors: string[] = [];
    page.on('pageerror', (error) => loadErrors.push(error.message));
    page.on('response', (response) => response.status() >= 400 && loadErrors.push(response.url()));
    page.on(
      'request',
      (request) => request.url().startsWith(origin) || loadErrors.push(request.url()),
    );

    for (const path of await createPagePaths(backend)) {
      await page.goto(path);
      expect.soft(await findDefects(page), path).toEqual([]);
    }
    expect(loadErrors).toEqual([]);
  },
);
