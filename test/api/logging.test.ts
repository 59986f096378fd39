import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { postJson, submitItem } from './api-client';
import { createMessageRequest, createRegistrationRequest } from './fixtures';
import { startBackend, type TestBackend } from './start-backend';

const message = createMessageRequest();
const registration = createRegistrationRequest();

let backend: TestBackend;

beforeEach(async () => {
  backend = await startBackend();
  // The startup line names the server's own address.
  backend.logLines.length = 0;
  return backend.close;
});

/** PostgreSQL quotes the whole row in the error of a failed check constraint. */
async function rejectInserts(tableName: string): Promise<void> {
  await backend.database.execute(sql`alter table ${sql.identifier(tableName)} add check (false)`);
}

test('logs nothing for accepted, invalid and unknown requests', async () => {
  const serverId = await submitItem(`${backend.url}/messages`, message);
  await fetch(`${backend.url}/messages/${serverId}`);
  await postJson(`${backend.url}/registrations`, { ...registration, consent: false });
  await fetch(`${backend.url}/unknown`);

  expect(backend.logLines).toEqual([]);
});

test('logs the route and the SQLSTATE of a failed query', async () => {
  await rejectInserts('messages');

  await postJson(`${backend.url}/messages`, message);

  expect(backend.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { route: '/messages', err: { message: 'SQLSTATE 23514' } },
  ]);
});

test.each([
  ['messages', message],
  ['registrations', registration],
])(
  'keeps personal data out of the log and the response when saving %s fails',
  async (tableName, body) => {
    await rejectInserts(tableName);

    const response = await postJson(`${backend.url}/${tableName}`, body);

    const output = backend.logLines.join('') + (await response.text());
    expect(response.status).toBe(500);
    for (const value of ['127.0.0.1', body.clientId, body.name, message.body, registration.phone]) {
      expect(output).not.toContain(value);
    }
  },
);
