import { beforeEach, expect, test } from 'vitest';
import { postJson } from './api-client';
import { startFakeInboxServer, type FakeInboxServer } from './fake-inbox-server';
import { createMessageRequest } from './fixtures';

let inbox: FakeInboxServer;

beforeEach(async () => {
  inbox = await startFakeInboxServer();
  return inbox.close;
});

test.each([
  ['refuse', 400],
  ['serverError', 500],
  ['captivePortal', 200],
] as const)('%s answers %i and stores nothing', async (behavior, expectedStatus) => {
  inbox.setBehavior(behavior);

  const response = await postJson(`${inbox.url}/messages`, createMessageRequest());

  expect(response.status).toBe(expectedStatus);
  expect(inbox.messages).toEqual([]);
});

test.each([
  ['disconnect', 0],
  ['dropResponse', 1],
] as const)('%s closes the connection and stores %i', async (behavior, expectedCount) => {
  inbox.setBehavior(behavior);

  await expect(postJson(`${inbox.url}/messages`, createMessageRequest())).rejects.toThrow();

  expect(inbox.messages).toHaveLength(expectedCount);
});

test('timeout never responds', async () => {
  inbox.setBehavior('timeout');

  const response = fetch(`${inbox.url}/messages/1`, { signal: AbortSignal.timeout(200) });

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('records a post that it refuses', async () => {
  const body = createMessageRequest();
  inbox.setBehavior('refuse');

  await postJson(`${inbox.url}/messages`, body);

  expect(inbox.requests).toEqual([{ method: 'POST', url: '/messages', body }]);
});
