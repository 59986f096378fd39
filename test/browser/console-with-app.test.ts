import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openApp } from './support/open-app';
import { openConsole } from './support/open-console';
import { countVisibleText, pressButton } from './support/page-actions';

type Pages = { consolePage: Page; appPage: Page };

const ARTICLE_TITLE = 'Packing for a school trip';
const ARTICLE_TEXT = 'Write the list a week ahead.';
const QUESTION = 'What should I <b>pack</b> for a school trip?';
const REPLY = 'Please see our <i>new</i> article.';
const RICE_NAME = /^White rice, cooked/;

function followLink(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('link', { name }).first().click();
}

function waitForNotice(consolePage: Page, text: string): Promise<void> {
  return consolePage.getByRole('status').filter({ hasText: text }).waitFor();
}

/** Launches the app again once its 15 minutes between syncs have passed. */
async function relaunchApp(appPage: Page, path: string): Promise<void> {
  await appPage.clock.fastForward('16:00');
  await appPage.goto(path);
}

async function publishAndReadArticle({ consolePage, appPage }: Pages): Promise<void> {
  await followLink(consolePage, 'Articles');
  await followLink(consolePage, 'New article');
  await consolePage.getByLabel('Title').fill(ARTICLE_TITLE);
  await consolePage.getByLabel('Category').selectOption('Daily life');
  await consolePage.getByLabel('Text', { exact: true }).fill(`## Before you go\n\n${ARTICLE_TEXT}`);
  await pressButton(consolePage, 'Publish now');
  await waitForNotice(consolePage, 'Published');

  await relaunchApp(appPage, '/articles');
  await pressButton(appPage, ARTICLE_TITLE);

  await expect.poll(() => countVisibleText(appPage, ARTICLE_TEXT)).toBe(1);
}

async function askAndReadReply({ consolePage, appPage }: Pages): Promise<void> {
  await relaunchApp(appPage, '/contact');
  await appPage.getByLabel('Your name').fill('Mona');
  await appPage.getByLabel('Your question').fill(QUESTION);
  await pressButton(appPage, 'Send');
  await appPage.getByText('Sent', { exact: true }).waitFor();

  await followLink(consolePage, 'Inbox');
  await followLink(consolePage, QUESTION);
  await consolePage.getByLabel('Reply').fill(REPLY);
  await pressButton(consolePage, 'Send reply');

  await expect.poll(() => countVisibleText(appPage, REPLY)).toBe(1);
}

async function correctAndFindFood({ consolePage, appPage }: Pages): Promise<void> {
  await followLink(consolePage, 'Foods');
  await consolePage.getByLabel('Search in Arabic or English').fill('white rice');
  await pressButton(consolePage, 'Search');
  await followLink(consolePage, RICE_NAME);
  await consolePage.getByLabel('Carbs per serving').fill('47.3');
  await pressButton(consolePage, 'Publish correction');
  await waitForNotice(consolePage, 'Published');

  await relaunchApp(appPage, '/foods');
  await appPage.getByRole('searchbox').fill('white rice');

  const riceRow = appPage.getByRole('button', { name: RICE_NAME }).first();
  await expect.poll(() => riceRow.textContent()).toContain('47.3');
}

async function unpublishArticle({ consolePage, appPage }: Pages): Promise<void> {
  await appPage.getByRole('tab', { name: 'Home' }).click();
  await pressButton(appPage, 'Articles');
  await expect.poll(() => countVisibleText(appPage, ARTICLE_TITLE)).toBe(1);

  await followLink(consolePage, 'Articles');
  await followLink(consolePage, ARTICLE_TITLE);
  await pressButton(consolePage, 'Withdraw');
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await waitForNotice(consolePage, 'Withdrawn');

  await appPage.clock.fastForward('16:00');
  await pressButton(appPage, 'Refresh');

  await expect.poll(() => countVisibleText(appPage, 'No articles yet')).toBe(1);
}

test('what the team does in the console reaches the app', async () => {
  const { backend, page: consolePage } = await openConsole();
  const pages = { consolePage, appPage: await openApp({ apiUrl: backend.url, path: '/articles' }) };
  await pages.appPage.getByText('No articles yet').waitFor();

  await publishAndReadArticle(pages);
  await askAndReadReply(pages);
  await correctAndFindFood(pages);
  await unpublishArticle(pages);
});
