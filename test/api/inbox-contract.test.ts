import { INBOX_LIMITS } from '@miqdar/api-contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { messages, registrations } from '../../apps/backend/src/database/schema';
import { postJson, submitItem } from './api-client';
import { startFakeInboxServer } from './fake-inbox-server';
import { createMessageRequest, createRegistrationRequest } from './fixtures';
import { startBackend } from './start-backend';

const REQUEST_FACTORIES = {
  messages: createMessageRequest,
  registrations: createRegistrationRequest,
};
const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/;

type Collection = keyof typeof REQUEST_FACTORIES;

type InboxUnderTest = {
  url: string;
  listRows: (collection: Collection) => Promise<{ clientId: string }[]>;
  setReply: (serverId: string, reply: string) => Promise<unknown>;
  close: () => Promise<void>;
};

async function startRealInbox(): Promise<InboxUnderTest> {
  const { url, database, close } = await startBackend();
  return {
    url,
    close,
    listRows: (collection) => database.select().from({ messages, registrations }[collection]),
    setReply: (serverId, reply) =>
      database.update(messages).set({ reply }).where(eq(messages.id, serverId)),
  };
}

async function startFakeInbox(): Promise<InboxUnderTest> {
  const server = await startFakeInboxServer();
  return {
    ...server,
    listRows: async (collection) => server[collection],
    setReply: async (serverId, reply) => server.setReply(serverId, reply),
  };
}

describe.each([
  ['real backend', startRealInbox],
  ['fake server', startFakeInbox],
])('%s', (_name, startInbox) => {
  let inbox: InboxUnderTest;

  beforeAll(async () => {
    inbox = await startInbox();
    return inbox.close;
  });

  async function findRows(collection: Collection, clientId: string): Promise<object[]> {
    return (await inbox.listRows(collection)).filter((row) => row.clientId === clientId);
  }

  describe.each<Collection>(['messages', 'registrations'])('POST /%s', (collection) => {
    const createRequest = REQUEST_FACTORIES[collection];

    test('stores the item', async () => {
      const request = createRequest();

      await submitItem(`${inbox.url}/${collection}`, request);

      expect(await findRows(collection, request.clientId)).toMatchObject([{ name: request.name }]);
    });

    test('returns a random serverId', async () => {
      const request = createRequest();

      const serverId = await submitItem(`${inbox.url}/${collection}`, request);

      expect(serverId).toMatch(UUID_V4);
      expect(serverId).not.toBe(request.clientId);
    });

    test('stores one row and returns one serverId for 25 concurrent repeats', async () => {
      const request = createRequest();

      const serverIds = await Promise.all(
        Array.from({ length: 25 }, () => submitItem(`${inbox.url}/${collection}`, request)),
      );

      expect(new Set(serverIds).size).toBe(1);
      expect(await findRows(collection, request.clientId)).toHaveLength(1);
    });

    test('keeps the first content of a repeated clientId', async () => {
      const request = createRequest();
      await submitItem(`${inbox.url}/${collection}`, request);

      await submitItem(`${inbox.url}/${collection}`, { ...request, name: 'Changed' });

      expect(await findRows(collection, request.clientId)).toMatchObject([{ name: request.name }]);
    });

    test('answers 413 to an oversized body', async () => {
      const request = { ...createRequest(), name: 'x'.repeat(INBOX_LIMITS.maxRequestBytes) };

      const response = await postJson(`${inbox.url}/${collection}`, request);

      expect(response.status).toBe(413);
    });

    test.each(['{"name":', '', 'null', '[]'])('answers 400 to the body %j', async (body) => {
      const response = await fetch(`${inbox.url}/${collection}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body,
      });

      expect(response.status).toBe(400);
    });
  });

  test.each<[Collection, string, unknown]>([
    ['messages', 'clientId', undefined],
    ['messages', 'clientId', 'a\0b'],
    ['messages', 'name', '   '],
    ['messages', 'name', 'a\0b'],
    ['messages', 'childAge', -1],
    ['messages', 'childAge', '7'],
    ['messages', 'body', '123456789'],
    ['messages', 'body', 'x'.repeat(1001)],
    ['messages', 'body', 'A question with \0 in it'],
    ['registrations', 'consent', false],
    ['registrations', 'consent', undefined],
    ['registrations', 'name', 'a\0b'],
    ['registrations', 'country', 'FR'],
    ['registrations', 'relation', 'uncle'],
    ['registrations', 'childBirthYear', null],
    ['registrations', 'childBirthYear', 2999],
    ['registrations', 'phone', '12345'],
  ])('POST /%s names an invalid %s in a 400 (case %#)', async (collection, fieldName, value) => {
    const request = { ...REQUEST_FACTORIES[collection](), [fieldName]: value };

    const response = await postJson(`${inbox.url}/${collection}`, request);

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({
      message: expect.stringMatching(`^${fieldName}: `),
    });
  });

  test.each([
    ['1,000 emoji', '😀'.repeat(1000)],
    ['markup and quotes', `<b>Is 'LO' "low"?</b>\n100% \\ sure`],
  ])('stores a question of %s unchanged', async (_description, body) => {
    const request = { ...createMessageRequest(), body };

    await submitItem(`${inbox.url}/messages`, request);

    expect(await findRows('messages', request.clientId)).toMatchObject([request]);
  });

  test('stores a local number in Arabic-Indic digits in international form', async () => {
    const request = { ...createRegistrationRequest(), phone: '٠١٠٠ ١٢٣ ٤٥٦٧' };

    await submitItem(`${inbox.url}/registrations`, request);

    expect(await findRows('registrations', request.clientId)).toMatchObject([
      { phone: '+201001234567' },
    ]);
  });

  describe('GET /messages/{serverId}', () => {
    test('returns only status and reply for an unanswered message', async () => {
      const serverId = await submitItem(`${inbox.url}/messages`, createMessageRequest());

      const response = await fetch(`${inbox.url}/messages/${serverId}`);

      expect(await response.json()).toEqual({ status: 'sent', reply: null });
    });

    test('returns the reply, also after a late retry of the POST', async () => {
      const request = createMessageRequest();
      const serverId = await submitItem(`${inbox.url}/messages`, request);
      await inbox.setReply(serverId, 'الرد');
      await submitItem(`${inbox.url}/messages`, request);

      const response = await fetch(`${inbox.url}/messages/${serverId}`);

      expect(await response.json()).toEqual({ status: 'answered', reply: 'الرد' });
    });

    test('ignores a reply that the sender posted', async () => {
      const serverId = await submitItem(`${inbox.url}/messages`, {
        ...createMessageRequest(),
        reply: 'Reply',
      });

      const response = await fetch(`${inbox.url}/messages/${serverId}`);

      expect(await response.json()).toMatchObject({ reply: null });
    });

    test('forbids caching', async () => {
      const serverId = await submitItem(`${inbox.url}/messages`, createMessageRequest());

      const response = await fetch(`${inbox.url}/messages/${serverId}`);

      expect(response.headers.get('cache-control')).toBe('no-store');
    });

    test.each([
      ['an unknown', randomUUID()],
      ['a malformed', '1'],
    ])('answers 404 to %s serverId', async (_description, serverId) => {
      const response = await fetch(`${inbox.url}/messages/${serverId}`);

      expect(response.status).toBe(404);
    });
  });

  test.each(['/messages', '/messages/', '/registrations'])(
    'lists nothing at GET %s',
    async (path) => {
      const response = await fetch(inbox.url + path);

      expect(response.status).toBe(404);
    },
  );
});
