import { expect } from 'vitest';
import { articles } from '../../../apps/backend/src/database/schema';
import { createArticle, scheduleArticle } from '../../../apps/backend/src/feed/articles';
import { fetchFeedPage } from '../api-client';
import { createArticleInput, createPublishedArticle } from '../fixtures';
import { readInputs } from './console-client';
import { test } from './console-fixtures';

const FIELDS = {
  title: 'School trips',
  bodyMarkdown: 'Pack **early**',
  category: 'daily-life',
  language: 'en',
};

test('a draft is listed in the console but not in the feed', async ({ backend, client }) => {
  await client.post('/articles/new', { ...FIELDS, intent: 'save' });

  expect((await client.get('/articles?status=draft&search=trip')).text).toContain(FIELDS.title);
  expect((await fetchFeedPage(backend.url)).articles).toEqual([]);
});

test('a published article has the sanitized HTML that the preview showed', async ({
  backend,
  client,
}) => {
  const fields = { ...FIELDS, bodyMarkdown: '**Bold** <script>x</script>', intent: 'publish' };
  const expectedHtml = '<p><strong>Bold</strong> &lt;script&gt;x&lt;/script&gt;</p>';

  const preview = await client.post('/articles/preview', fields);
  await client.post('/articles/new', fields);

  expect(JSON.parse(preview.text)).toEqual({ html: expectedHtml });
  expect((await fetchFeedPage(backend.url)).articles).toMatchObject([{ body: expectedHtml }]);
});

test('publishAt is read in the time zone of the console', async ({ backend, client }) => {
  await client.post('/articles/new', {
    ...FIELDS,
    intent: 'schedule',
    publishAt: '2099-01-15T08:00',
  });

  expect(await backend.database.select().from(articles)).toMatchObject([
    { status: 'scheduled', publishedAt: new Date('2099-01-15T04:00Z') },
  ]);
});

test('the editor shows a scheduled time in the time zone that it names', async ({
  backend,
  client,
}) => {
  const id = await createArticle(backend.database, createArticleInput());
  await scheduleArticle(backend.database, id, new Date('2099-01-15T04:00Z'));

  const { text } = await client.get(`/articles/${id}`);

  expect(text).toMatch(/Date and time in Asia\/Dubai.*value="2099-01-15T08:00"/s);
});

test('a publishAt in the past stores nothing and keeps the text', async ({ backend, client }) => {
  const { text } = await client.post('/articles/new', {
    ...FIELDS,
    intent: 'schedule',
    publishAt: '2020-01-15T08:00',
  });

  expect(text).toMatch(/value="School trips".*Pack \*\*early\*\*.*That time has passed/s);
  expect(await backend.database.$count(articles)).toBe(0);
});

test('a due article is listed as published before any phone has synced', async ({
  backend,
  client,
}) => {
  const id = await createArticle(backend.database, createArticleInput());
  await scheduleArticle(backend.database, id, new Date('2020-01-15T04:00Z'));

  expect((await client.get('/articles?status=published')).text).toContain(id);
});

test('cancelling a schedule keeps the edits in a draft', async ({ backend, client }) => {
  const id = await createArticle(backend.database, createArticleInput());
  await scheduleArticle(backend.database, id, new Date('2099-01-15T04:00Z'));

  await client.submitForm(`/articles/${id}`, { ...FIELDS, intent: 'unschedule' });

  expect(await backend.database.select().from(articles)).toMatchObject([
    { status: 'draft', title: FIELDS.title },
  ]);
});

test('an edit of a published article reaches a phone that has synced', async ({
  backend,
  client,
}) => {
  const id = await createPublishedArticle(backend.database);
  const { nextSince } = await fetchFeedPage(backend.url);

  await client.submitForm(`/articles/${id}`, { ...FIELDS, intent: 'save' });

  expect((await fetchFeedPage(backend.url, nextSince)).articles).toMatchObject([
    { id, title: FIELDS.title },
  ]);
});

test('a published article cannot be saved without a body', async ({ backend, client }) => {
  const id = await createPublishedArticle(backend.database);

  const page = await client.submitForm(`/articles/${id}`, { ...FIELDS, bodyMarkdown: '' });

  expect(page.status).toBe(422);
});

test('a save from a stale editor keeps both the stored and the typed text', async ({
  backend,
  client,
}) => {
  const id = await createPublishedArticle(backend.database);
  const staleFields = readInputs(await client.get(`/articles/${id}`), 'hidden');
  await client.submitForm(`/articles/${id}`, { ...FIELDS, title: 'Stored title' });

  const page = await client.post(`/articles/${id}`, {
    ...FIELDS,
    ...staleFields,
    title: 'Stale title',
  });

  expect(page.text).toContain('value="Stale title"');
  expect((await fetchFeedPage(backend.url)).articles).toMatchObject([{ title: 'Stored title' }]);
});

test.for(['unpublish', 'delete'])(
  '%s removes the article from a phone that has synced',
  async (action, { backend, client }) => {
    const id = await createPublishedArticle(backend.database);
    const { nextSince } = await fetchFeedPage(backend.url);

    await client.post(`/articles/${id}/${action}`);

    expect((await fetchFeedPage(backend.url, nextSince)).unpublishedIds.articles).toEqual([id]);
  },
);
