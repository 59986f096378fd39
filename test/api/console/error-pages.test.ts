import { expect, onTestFinished } from 'vitest';
import { fetchFeedPage } from '../api-client';
import { startDatabaseProxy } from '../database-proxy';
import { createConsoleClient, readInputs } from './console-client';
import { test } from './console-fixtures';
import { startTestConsole } from './start-test-console';

test('a save that fails while PostgreSQL is down can be retried from the error page', async ({
  backend,
}) => {
  const proxy = await startDatabaseProxy(backend.config.databaseUrl);
  onTestFinished(proxy.close);
  const { accessUrl, close } = await startTestConsole(backend, { databaseUrl: proxy.databaseUrl });
  onTestFinished(close);
  const client = await createConsoleClient(accessUrl);
  const fields = {
    title: 'Title',
    bodyMarkdown: 'Typed text',
    category: 'food',
    language: 'en',
    intent: 'publish',
  };

  proxy.setAvailable(false);
  const errorPage = await client.post('/articles/new', fields);
  proxy.setAvailable(true);
  await client.post('/articles/new', readInputs(errorPage, 'hidden'));

  expect(errorPage.status).toBe(500);
  expect((await fetchFeedPage(backend.url)).articles).toMatchObject([
    { body: '<p>Typed text</p>' },
  ]);
});

test('an unknown or malformed id gets 404', async ({ client }) => {
  for (const path of [
    '/inbox/1',
    '/articles/%00',
    '/articles/new?messageId=1',
    '/videos/1',
    '/foods/1',
  ]) {
    expect((await client.get(path)).status, path).toBe(404);
  }
});

test('a save to a deleted article shows the typed text', async ({ client }) => {
  const { text } = await client.post('/articles/deleted', { bodyMarkdown: 'Typed text' });

  expect(text).toContain('>Typed text<');
});
