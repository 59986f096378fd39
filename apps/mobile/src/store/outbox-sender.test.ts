import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { DAY_MS } from '@miqdar/clinical';
import { startFakeInboxServer, type FakeInboxServer } from '../../../../test/api/fake-inbox-server';
import { FakeDevice } from '../../../../test/support/fake-device';
import { NOW_MS } from '../../../../test/support/fixtures';
import { launchOutbox, waitUntil, type OutboxApp } from '../../../../test/support/launch-outbox';
import { INBOX_TIMEOUT_MS } from '../api/inbox';
import type { OutboxItem } from '../data/outbox/repository';
import { MAX_RETRY_DELAY_MS, RETRY_DELAYS_MS } from '../data/outbox/send-item';
import { enqueueMessage, enqueueRegistration, retryItem } from '../data/outbox/thunks';
import { deleteAllData } from './delete-all-data';

const MESSAGE = { name: 'Mona', childAge: 7, body: 'When do I test after sport?' };
const REGISTRATION = {
  name: 'Mona',
  country: 'EG',
  relation: 'parent',
  childBirthYear: 2019,
  phone: '+201001234567',
  consent: true,
} as const;

let inbox: FakeInboxServer;
let device: FakeDevice;
let app: OutboxApp;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  inbox = await startFakeInboxServer();
  device = new FakeDevice({ apiUrl: inbox.url });
  jest.spyOn(device.services.httpClient, 'post');
  await device.applySeed({});
  app = await launchOutbox(device);
});

afterEach(async () => {
  app.stop();
  await inbox.close();
});

function getItem(): OutboxItem {
  const [item] = app.getItems();
  if (item === undefined) throw new Error('The outbox must hold an item');
  return item;
}

function getAttemptCount(): number {
  return jest.mocked(device.services.httpClient.post).mock.calls.length;
}

function waitUntilSent(): Promise<void> {
  return waitUntil(() => app.getItems().every(({ status }) => status === 'sent'));
}

/** Enqueues a message and returns after `attemptCount` attempts have received a 500. */
async function failAttempts(attemptCount: number): Promise<void> {
  inbox.setBehavior('serverError');
  await app.dispatch(enqueueMessage(MESSAGE));
  await waitUntil(() => getItem().failedAttemptCount === 1);
  for (const delayMs of RETRY_DELAYS_MS.slice(0, attemptCount - 1)) {
    await jest.advanceTimersByTimeAsync(delayMs);
    await waitUntil(() => getItem().failedAttemptCount === getAttemptCount());
  }
  inbox.setBehavior('accept');
}

describe('delivery', () => {
  test('posts exactly the fields of a message and its clientId', async () => {
    await app.dispatch(enqueueMessage(MESSAGE));
    await waitUntilSent();

    expect(inbox.requests).toEqual([
      { method: 'POST', url: '/messages', body: { ...MESSAGE, clientId: getItem().id } },
    ]);
  });

  test('stores the serverId and sentAt', async () => {
    await app.dispatch(enqueueMessage(MESSAGE));
    await waitUntilSent();

    expect(device.getRows('contact_messages')).toMatchObject([
      { status: 'sent', server_id: inbox.messages[0]?.serverId, sent_at: NOW_MS },
    ]);
  });

  test('sends messages and registrations from one queue, oldest first', async () => {
    device.setOnline(false);
    await app.dispatch(enqueueRegistration(REGISTRATION));
    await app.dispatch(enqueueMessage(MESSAGE));

    device.setOnline(true);
    await waitUntilSent();

    expect(inbox.requests.map(({ url }) => url)).toEqual(['/registrations', '/messages']);
  });

  test('sends nothing that could not be stored', async () => {
    device.setReadOnly(true);

    await expect(app.dispatch(enqueueMessage(MESSAGE))).rejects.toThrow();

    expect(getAttemptCount()).toBe(0);
  });

  test('repeats an attempt whose outcome could not be stored', async () => {
    await app.dispatch(enqueueMessage(MESSAGE));
    device.setReadOnly(true);
    await waitUntil(() => device.loggedErrors.length > 0);
    device.setReadOnly(false);

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    await waitUntilSent();

    expect(getAttemptCount()).toBe(2);
    expect(inbox.messages).toHaveLength(1);
  });

  test('stores nothing from a response that arrives after all data is deleted', async () => {
    await app.dispatch(enqueueMessage(MESSAGE));

    await app.dispatch(deleteAllData());
    await jest.mocked(device.services.httpClient.post).mock.results[0]?.value;
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getRows('contact_messages')).toEqual([]);
    expect(app.getItems()).toEqual([]);
  });
});

describe('failures', () => {
  test.each(['serverError', 'disconnect', 'dropResponse', 'captivePortal'] as const)(
    'keeps the item pending after %s',
    async (behavior) => {
      inbox.setBehavior(behavior);

      await app.dispatch(enqueueMessage(MESSAGE));
      await waitUntil(() => getItem().failedAttemptCount === 1);

      expect(getItem()).toMatchObject({ status: 'pending', serverId: null });
    },
  );

  test('keeps the item pending after a timeout', async () => {
    inbox.setBehavior('timeout');
    await app.dispatch(enqueueMessage(MESSAGE));
    await waitUntil(() => inbox.requests.length === 1);

    await jest.advanceTimersByTimeAsync(INBOX_TIMEOUT_MS);

    expect(getItem()).toMatchObject({ status: 'pending', failedAttemptCount: 1 });
  });

  test('fails at once on a 4xx', async () => {
    inbox.setBehavior('refuse');

    await app.dispatch(enqueueMessage(MESSAGE));
    await waitUntil(() => getItem().failedAttemptCount === 1);

    expect(getItem().status).toBe('failed');
  });

  test.each([
    [1, 2000],
    [2, 5000],
    [3, 15_000],
    [4, 30_000],
    [5, 60_000],
  ])('makes retry %i after %i ms', async (retryNumber, delayMs) => {
    await failAttempts(retryNumber);

    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(getAttemptCount()).toBe(retryNumber);
    await jest.advanceTimersByTimeAsync(1);
    expect(getAttemptCount()).toBe(retryNumber + 1);
  });

  test('fails after the fifth retry', async () => {
    await failAttempts(6);

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(getItem().status).toBe('failed');
    expect(getAttemptCount()).toBe(6);
  });

  test('waits for Retry-After when it exceeds the backoff', async () => {
    const response = { status: 503, headers: { 'retry-after': '40' } };
    jest.mocked(device.services.httpClient.post).mockResolvedValueOnce(response);
    await app.dispatch(enqueueMessage(MESSAGE));

    await jest.advanceTimersByTimeAsync(39_999);
    expect(getAttemptCount()).toBe(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(getAttemptCount()).toBe(2);
  });

  test('retryItem starts a new count with the same clientId', async () => {
    await failAttempts(6);
    const { id } = getItem();

    await app.dispatch(retryItem(getItem()));
    await waitUntilSent();

    expect(getItem().failedAttemptCount).toBe(0);
    expect(inbox.messages).toMatchObject([{ clientId: id }]);
  });
});

describe('pausing and resuming', () => {
  test('uses no attempt while offline', async () => {
    await failAttempts(1);

    device.setOnline(false);
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(getAttemptCount()).toBe(1);
  });

  test('does not count an attempt during which the phone went offline', async () => {
    inbox.setBehavior('timeout');
    await app.dispatch(enqueueMessage(MESSAGE));
    await waitUntil(() => inbox.requests.length === 1);

    device.setOnline(false);
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(getItem()).toMatchObject({ status: 'pending', failedAttemptCount: 0 });
  });

  test('skips the backoff on reconnecting', async () => {
    await failAttempts(3);

    device.setOnline(false);
    device.setOnline(true);

    expect(getAttemptCount()).toBe(4);
  });

  test('skips the backoff on returning to the foreground', async () => {
    await failAttempts(3);

    device.setForeground(true);

    expect(getAttemptCount()).toBe(4);
  });

  test('resumes at launch with the stored attempt count', async () => {
    await failAttempts(3);
    app.stop();

    app = await launchOutbox(device);
    await waitUntilSent();

    expect(getItem()).toMatchObject({ status: 'sent', failedAttemptCount: 3 });
  });
});
