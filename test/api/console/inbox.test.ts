import type { MessageRequest } from '@miqdar/api-contract';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { PAGE_SIZE } from '../../../apps/backend/src/console/list-queries';
import { messages } from '../../../apps/backend/src/database/schema';
import { submitItem } from '../api-client';
import { createMessageRequest } from '../fixtures';
import type { TestBackend } from '../start-backend';
import { readInputs, type ConsolePage } from './console-client';
import { test } from './console-fixtures';

function sendMessage(backend: TestBackend, fields: Partial<MessageRequest> = {}): Promise<string> {
  return submitItem(`${backend.url}/messages`, { ...createMessageRequest(), ...fields });
}

async function fetchReply(backend: TestBackend, id: string): Promise<string | null> {
  const response = await fetch(`${backend.url}/messages/${id}`);
  return (await response.json()).reply;
}

function getListedIds({ text }: ConsolePage): string[] {
  return text.match(/(?<=href="\/inbox\/)[\w-]+/g) ?? [];
}

test('pages list unanswered messages oldest first, then answered ones', async ({
  backend,
  client,
}) => {
  const ids: string[] = [];
  for (let day = 1; day <= PAGE_SIZE + 2; day++) {
    const id = await sendMessage(backend);
    await backend.database
      .update(messages)
      .set({ createdAt: new Date(2026, 0, day) })
      .where(eq(messages.id, id));
    ids.push(id);
  }
  const [oldestId, ...unansweredIds] = ids;
  await client.submitForm(`/inbox/${oldestId}`, { reply: 'Reply' });

  const pages = [await client.get('/inbox'), await client.get('/inbox?page=2')];

  expect(pages.flatMap(getListedIds)).toEqual([...unansweredIds, oldestId]);
});

test('a page number past the end shows the last page', async ({ backend, client }) => {
  const id = await sendMessage(backend);

  expect(getListedIds(await client.get('/inbox?page=99'))).toEqual([id]);
});

test('search matches another Arabic spelling', async ({ backend, client }) => {
  const id = await sendMessage(backend, { body: 'كيف أحفظ الإنسولين في المدرسة؟' });
  await sendMessage(backend);

  expect(getListedIds(await client.get('/inbox?search=مدرسه انسولين'))).toEqual([id]);
});

test('a search for a LIKE wildcard matches nothing', async ({ backend, client }) => {
  await sendMessage(backend);

  expect((await client.get('/inbox?search=%25')).text).toContain('Nothing matches');
});

test('markup in a message stays text on every page that shows it', async ({ backend, client }) => {
  const id = await sendMessage(backend, {
    name: '"><b id=name>',
    body: '</textarea><img src=x onerror=alert(1)>',
  });

  for (const path of ['/inbox', `/inbox/${id}`, `/articles/new?messageId=${id}`]) {
    const { text } = await client.get(path);
    expect(text, path).toContain('&lt;img src=x');
    expect(text, path).not.toMatch(/<img|<b id/);
  }
});

test('a corrected reply replaces the first in the API', async ({ backend, client }) => {
  const id = await sendMessage(backend);
  await client.submitForm(`/inbox/${id}`, { reply: 'First' });

  await client.submitForm(`/inbox/${id}`, { reply: 'Line 1\r\nLine 2' });

  expect(await fetchReply(backend, id)).toBe('Line 1\nLine 2');
});

test('a blank reply leaves the message unanswered', async ({ backend, client }) => {
  const id = await sendMessage(backend);

  const page = await client.submitForm(`/inbox/${id}`, { reply: ' \n' });

  expect(page.status).toBe(422);
  expect(await fetchReply(backend, id)).toBeNull();
});

test('a reply from a stale page is shown beside the stored one instead of replacing it', async ({
  backend,
  client,
}) => {
  const id = await sendMessage(backend);
  const staleFields = readInputs(await client.get(`/inbox/${id}`), 'hidden');
  await client.submitForm(`/inbox/${id}`, { reply: 'Stored reply' });

  const page = await client.post(`/inbox/${id}`, { ...staleFields, reply: 'Stale reply' });

  expect(page.text).toMatch(/Stored reply.*Stale reply/s);
  expect(await fetchReply(backend, id)).toBe('Stored reply');
});

test('an article started from a question holds the question but not the sender', async ({
  backend,
  client,
}) => {
  const id = await sendMessage(backend, { name: 'Sara Haddad', body: 'Can my son swim? Sara' });

  const { text } = await client.get(`/articles/new?messageId=${id}`);

  expect(text).toContain('Can my son swim?');
  expect(text).not.toMatch(/Sara|Haddad/);
});

test('erasing deletes only that message', async ({ backend, client }) => {
  const [erasedId, keptId] = [await sendMessage(backend), await sendMessage(backend)];

  await client.post(`/inbox/${erasedId}/delete`);

  expect(await backend.database.select({ id: messages.id }).from(messages)).toEqual([
    { id: keptId },
  ]);
});
