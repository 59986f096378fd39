import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { constantFrom, noBias, sample } from 'fast-check';
import { setTimeout as waitRealMs } from 'node:timers/promises';
import type { InboxBehavior } from '../../../../test/api/fake-inbox';
import { startFakeInboxServer, type FakeInboxServer } from '../../../../test/api/fake-inbox-server';
import { FakeDevice } from '../../../../test/support/fake-device';
import { launchOutbox, type OutboxApp } from '../../../../test/support/launch-outbox';
import { messageRequestSchema } from '@miqdar/api-contract';
import { enqueueMessage, retryItem } from '../data/outbox/thunks';

const SEED = 20_270_110;
const MESSAGE_COUNT = 200;
const TICK_DURATION_MS = 1000;
const FAULTS: InboxBehavior[] = [
  'dropResponse',
  'serverError',
  'disconnect',
  'captivePortal',
  'timeout',
];
/** A message with six or more faults exhausts its retries and needs Retry. */
const FAULT_COUNTS = [0, 1, 1, 2, 3, 7];

let inbox: FakeInboxServer;
let device: FakeDevice;
let app: OutboxApp;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  inbox = await startFakeInboxServer();
  device = new FakeDevice({ apiUrl: inbox.url });
  await device.applySeed({});
  app = await launchOutbox(device);
});

afterEach(async () => {
  app.stop();
  await inbox.close();
});

function sampleValues<Value>(values: Value[], count: number, seed: number): Value[] {
  return sample(noBias(constantFrom(...values)), { numRuns: count, seed });
}

/** Gives each body its own sequence of faults, after which the server accepts it. */
function injectFaults(bodies: string[]): void {
  const faultCounts = sampleValues(FAULT_COUNTS, bodies.length, SEED);
  const faultQueues = faultCounts.map((count, index) => sampleValues(FAULTS, count, SEED + index));
  inbox.setBehavior((request) => {
    const { body } = messageRequestSchema.parse(request.body);
    return faultQueues[bodies.indexOf(body)]?.shift() ?? 'accept';
  });
}

async function restartApp(): Promise<void> {
  app.stop();
  // Both launches share one SQLite connection, so the old one must first end its transaction.
  await jest.advanceTimersByTimeAsync(0);
  app = await launchOutbox(device);
}

/** Lets sockets and timers progress, then retries each failed item. Returns how many it retried. */
async function runTick(): Promise<number> {
  await waitRealMs(1);
  await jest.advanceTimersByTimeAsync(TICK_DURATION_MS);
  const failedItems = app.getItems().filter(({ status }) => status === 'failed');
  for (const item of failedItems) await app.dispatch(retryItem(item));
  return failedItems.length;
}

test('200 messages sent through faults, outages and restarts end as exactly 200 rows', async () => {
  const bodies = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Question number ${index}`);
  const deviceEvents = sampleValues<() => unknown>(
    [
      () => device.setOnline(true),
      () => device.setOnline(false),
      () => device.setForeground(true),
      restartApp,
    ],
    MESSAGE_COUNT,
    SEED - 1,
  );
  injectFaults(bodies);
  let manualRetryCount = 0;

  for (const [index, body] of bodies.entries()) {
    await app.dispatch(enqueueMessage({ name: 'Mona', childAge: null, body }));
    manualRetryCount += await runTick();
    await deviceEvents[index]?.();
  }
  device.setOnline(true);
  while (app.getItems().some(({ status }) => status !== 'sent')) {
    manualRetryCount += await runTick();
  }

  expect(inbox.messages.map(({ body }) => body).sort()).toEqual([...bodies].sort());
  expect(new Map(device.getRows('contact_messages').map((row) => [row.id, row.server_id]))).toEqual(
    new Map(inbox.messages.map(({ clientId, serverId }) => [clientId, serverId])),
  );
  expect(inbox.requests.length).toBeGreaterThan(3 * MESSAGE_COUNT);
  expect(manualRetryCount).toBeGreaterThan(0);
});
