import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { beforeEach, expect, test } from 'vitest';
import { createApp } from '../../apps/backend/src/app';
import { loadConfig } from '../../apps/backend/src/config';
import { withFeedLock } from '../../apps/backend/src/feed/changes';
import { SAMPLE_MEDIA_DIRECTORY } from '../../dev/api/sample-content';
import { startDatabaseProxy, type DatabaseProxy } from './database-proxy';
import { createMessageRequest, createPublishedArticle } from './fixtures';
import { createTestDatabase, type TestDatabase } from './test-database';

let testDatabase: TestDatabase;
let proxy: DatabaseProxy;
let app: FastifyInstance;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  proxy = await startDatabaseProxy(testDatabase.databaseUrl);
  app = await createApp(
    loadConfig({
      DATABASE_URL: proxy.databaseUrl,
      MEDIA_DIRECTORY: SAMPLE_MEDIA_DIRECTORY,
      LOG_LEVEL: 'silent',
    }),
  );
  // Opens a pooled connection for the test to break.
  await app.inject('/feed');

  return async () => {
    await app.close();
    proxy.close();
    await testDatabase.drop();
  };
});

async function getStatusCode(url: string): Promise<number> {
  return (await app.inject(url)).statusCode;
}

test('GET /health responds with 200 while PostgreSQL is available', async () => {
  expect(await getStatusCode('/health')).toBe(200);
});

test('GET /health responds with 503 during an outage', async () => {
  proxy.setAvailable(false);

  expect(await getStatusCode('/health')).toBe(503);
});

test('GET /health responds with 200 after an outage', async () => {
  proxy.setAvailable(false);
  await app.inject('/health');

  proxy.setAvailable(true);

  expect(await getStatusCode('/health')).toBe(200);
});

test('a message fails with a retryable status during an outage and succeeds after it', async () => {
  const request = { method: 'POST', url: '/messages', body: createMessageRequest() } as const;

  proxy.setAvailable(false);
  expect((await app.inject(request)).statusCode).toBe(500);

  proxy.setAvailable(true);
  expect((await app.inject(request)).statusCode).toBe(200);
});

test('serves the feed after PostgreSQL terminates its idle connections', async () => {
  await testDatabase.database.execute(sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `);

  await expect.poll(() => getStatusCode('/feed'), { timeout: 30_000 }).toBe(200);
});

test('a connection lost inside a transaction rolls it back and frees the feed lock', async () => {
  const interruptedWrite = withFeedLock(testDatabase.database, async (transaction) => {
    await createPublishedArticle(transaction);
    await transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
  });
  await expect(interruptedWrite).rejects.toThrow();

  const id = await createPublishedArticle(testDatabase.database);

  expect((await app.inject('/feed')).json()).toMatchObject({ articles: [{ id }] });
});
