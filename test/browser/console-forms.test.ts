import { expect, test } from 'vitest';
import { articles, messages } from '../../apps/backend/src/database/schema';
import { fetchFeedPage, submitItem } from '../api/api-client';
import { findSampleMediaPath } from '../api/console/sample-media';
import { createMessageRequest } from '../api/fixtures';
import { openConsole } from './support/open-console';

test('the phone preview follows the formatting buttons', async () => {
  const { page } = await openConsole();
  await page.goto('/articles/new');
  const body = page.getByLabel('Text', { exact: true });

  await body.fill('Pack early');
  await body.selectText();
  await page.getByRole('button', { name: 'Bold' }).click();
  await page.getByRole('button', { name: 'List' }).click();

  const preview = page.getByRole('region', { name: 'Preview at phone width' });
  expect(await preview.locator('li strong').textContent()).toBe('Pack early');
});

test('Enter in the time field schedules the article in the time zone of the console', async () => {
  const { backend, page } = await openConsole();
  await page.goto('/articles/new');
  await page.getByLabel('Title').fill('School trips');
  await page.getByLabel('Category').selectOption('Daily life');
  await page.getByLabel('Text', { exact: true }).fill('Pack early');

  await page.getByText('Publish later').click();
  await page.getByLabel('Date and time in Asia/Dubai').fill('2099-01-15T08:00');
  await page.keyboard.press('Enter');
  await page.getByRole('status').waitFor();

  expect(await backend.database.select().from(articles)).toMatchObject([
    { status: 'scheduled', publishedAt: new Date('2099-01-15T04:00Z') },
  ]);
});

test('leaving an edited form asks first', async () => {
  const { page } = await openConsole();
  await page.goto('/articles/new');
  await page.getByLabel('Title').pressSequentially('Unsaved');
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await page.getByRole('link', { name: 'Inbox' }).click();

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('a message is erased only after confirmation', async () => {
  const { backend, page } = await openConsole();
  await page.goto(`/inbox/${await submitItem(`${backend.url}/messages`, createMessageRequest())}`);

  await page.getByRole('button', { name: 'Erase message' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect(await backend.database.$count(messages)).toBe(1);

  await page.getByRole('button', { name: 'Erase message' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await page.getByRole('status').waitFor();
  expect(await backend.database.$count(messages)).toBe(0);
});

test('a chosen video survives a validation error and a lost connection', async () => {
  const { backend, page } = await openConsole();
  await page.goto('/videos/new');
  const publishButton = page.getByRole('button', { name: 'Publish' });
  await page.getByLabel('Length').fill('0:20');
  await page.getByLabel('Video file').setInputFiles(findSampleMediaPath('mp4'));

  await publishButton.click();
  await page.getByText('This cannot be empty.').waitFor();
  await page.getByLabel('Title').fill('School trips');
  await page.context().setOffline(true);
  await publishButton.click();
  await page.getByText('The upload did not finish.').waitFor();
  await page.context().setOffline(false);
  await publishButton.click();
  await page.getByRole('status').waitFor();

  expect((await fetchFeedPage(backend.url)).videos).toMatchObject([
    { title: 'School trips', url: expect.stringMatching(/\/media\/.+\.mp4$/) },
  ]);
});

test('choosing a video fills in its length', async () => {
  const { page } = await openConsole();
  await page.goto('/videos/new');

  await page.getByLabel('Video file').setInputFiles(findSampleMediaPath('mp4'));

  await expect.poll(() => page.getByLabel('Length').inputValue()).toMatch(/^0:[1-5]\d$/);
});

test('a video over the size limit is refused before it is uploaded', async () => {
  const { page } = await openConsole();
  await page.goto('/videos/new');
  const file = { name: 'large.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(4 * 1024 * 1024) };

  await page.getByLabel('Video file').setInputFiles(file);

  await page.getByText('larger than the limit of 3 MB').waitFor();
  expect(await page.getByLabel('Video file').inputValue()).toBe('');
});

test('the chosen language and theme apply to later pages', async () => {
  const { page } = await openConsole();

  await page.getByRole('link', { name: 'Dark theme' }).click();
  await page.getByRole('link', { name: 'العربية' }).click();
  await page.getByRole('link', { name: 'الأطعمة' }).click();
  await page.waitForURL('/foods');

  expect(await page.locator('html[dir="rtl"][data-theme="dark"]').count()).toBe(1);
});

test('a save refused for lack of access succeeds on reload after the link is opened', async () => {
  const { backend, accessUrl, page } = await openConsole();
  await page.goto('/meter');
  await page.getByLabel('English text').fill('Typed text');
  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByText('Open the console with its link').waitFor();

  await page.request.get(accessUrl);
  await page.reload();

  expect((await fetchFeedPage(backend.url)).meta.meterTextEn).toBe('Typed text');
});
