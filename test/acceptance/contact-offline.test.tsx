import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../apps/mobile/src/features/contact/use-reply-polling';
import { startFakeInboxServer, type FakeInboxServer } from '../api/fake-inbox-server';
import type { FakeDevice } from '../support/fake-device';
import {
  advanceTime,
  launchApp,
  pressButton,
  restartApp,
  typeText,
  waitForText,
} from '../support/launch-app';

const QUESTION = 'When do I test after sport?';
const REPLY = 'Please test overnight too.';
const CORRECTED_REPLY = 'Correction: test before bed and overnight.';

let inbox: FakeInboxServer;

beforeEach(async () => {
  inbox = await startFakeInboxServer();
});

afterEach(() => inbox.close());

async function openContact({ isOnline = true } = {}): Promise<FakeDevice> {
  const device = await launchApp({ apiUrl: inbox.url, isOnline });
  await pressButton('Contact');
  return device;
}

async function sendQuestion(question = QUESTION): Promise<void> {
  await typeText('Your name', 'Mona');
  await typeText('Your question', question);
  await pressButton('Send');
}

async function openSentMessage(): Promise<FakeDevice> {
  const device = await openContact();
  await sendQuestion();
  await waitForText('Sent');
  return device;
}

async function receiveReply(): Promise<void> {
  inbox.messages.forEach(({ serverId }) => inbox.setReply(serverId, REPLY));
  await advanceTime(POLL_INTERVAL_MS);
  await waitForText('Answered');
}

async function countPollsInOneMinute(device: FakeDevice): Promise<number> {
  const getSpy = jest.spyOn(device.services.httpClient, 'get');
  await advanceTime(60_000);
  return getSpy.mock.calls.filter(([url]) => url.startsWith('/messages/')).length;
}

describe('acceptance check 9: contact offline', () => {
  test('shows a question as Pending while offline, and as Sent once back online', async () => {
    const device = await openContact({ isOnline: false });

    await sendQuestion();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(inbox.requests).toEqual([]);

    act(() => device.setOnline(true));
    await waitForText('Sent');
    expect(inbox.messages).toMatchObject([{ name: 'Mona', childAge: null, body: QUESTION }]);
  });

  test('keeps a pending question across a restart', async () => {
    const device = await openContact({ isOnline: false });
    await sendQuestion();

    await restartApp(device, '/messages');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('Contact', () => {
  test('says that no medicines are prescribed and that it is not for emergencies', async () => {
    await openContact({ isOnline: false });

    expect(screen.getByText(/do not prescribe medicines.*examination/)).toBeOnTheScreen();
    expect(screen.getByText(/not for emergencies/)).toBeOnTheScreen();
  });

  test.each([
    [9, 'Write at least 10 characters'],
    [1001, 'Shorten your question to 1000 characters'],
  ])('refuses a question of %i characters', async (length, expectedError) => {
    const device = await openContact({ isOnline: false });

    await sendQuestion('س'.repeat(length));

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByText(`${length}/1000`)).toBeOnTheScreen();
    expect(device.getRows('contact_messages')).toEqual([]);
  });

  test('accepts an age in Arabic-Indic digits', async () => {
    const device = await openContact({ isOnline: false });
    await typeText(/Child's age/, '٢٫٥');

    await sendQuestion();

    expect(device.getRows('contact_messages')).toMatchObject([{ child_age: 2.5 }]);
  });

  test.each(['26', 'seven'])('refuses the age %s', async (age) => {
    await openContact({ isOnline: false });
    await typeText(/Child's age/, age);

    await sendQuestion();

    expect(screen.getByText('Enter an age from 0 to 25')).toBeOnTheScreen();
  });

  test('stores one message on a double tap', async () => {
    const device = await openContact({ isOnline: false });
    await typeText('Your name', 'Mona');
    await typeText('Your question', QUESTION);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await pressButton('Send');

    expect(device.getRows('contact_messages')).toHaveLength(1);
  });

  test('keeps the question when it cannot be stored', async () => {
    const device = await openContact({ isOnline: false });
    device.setReadOnly(true);

    await sendQuestion();

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
  });

  test('asks before leaving an unsent question', async () => {
    await openContact({ isOnline: false });
    await typeText('Your question', QUESTION);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('starts the next question with only the name filled in', async () => {
    await openContact({ isOnline: false });
    await sendQuestion();

    await pressButton('Ask a question');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mona');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });
});

describe('My messages', () => {
  test("shows the team's reply", async () => {
    await openSentMessage();

    await receiveReply();

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('does not poll an answered message', async () => {
    const device = await openSentMessage();

    await receiveReply();

    expect(await countPollsInOneMinute(device)).toBe(0);
  });

  test('shows a corrected reply when it is opened again', async () => {
    const device = await openSentMessage();
    await receiveReply();
    inbox.messages.forEach(({ serverId }) => inbox.setReply(serverId, CORRECTED_REPLY));

    await pressButton('Ask a question');
    await pressButton('My messages');
    await waitForText(CORRECTED_REPLY);

    expect(device.getRows('contact_messages')).toMatchObject([{ reply: CORRECTED_REPLY }]);
  });

  test('keeps the reply of a message that the team has erased', async () => {
    const device = await openSentMessage();
    await receiveReply();
    await pressButton('Ask a question');
    inbox.messages.pop();
    const getSpy = jest.spyOn(device.services.httpClient, 'get');

    await pressButton('My messages');
    await expect(getSpy.mock.results[0]?.value).resolves.toMatchObject({ status: 404 });
    await advanceTime(0);

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  test('does not poll in the background', async () => {
    const device = await openSentMessage();

    act(() => device.setForeground(false));

    expect(await countPollsInOneMinute(device)).toBe(0);
  });

  test('does not poll after the screen is closed', async () => {
    const device = await openSentMessage();

    await pressButton('Back');

    expect(await countPollsInOneMinute(device)).toBe(0);
  });

  test.each(['refuse', 'serverError', 'captivePortal'] as const)(
    'keeps the status Sent when a poll meets %s',
    async (behavior) => {
      await openSentMessage();
      inbox.setBehavior(behavior);

      await advanceTime(POLL_INTERVAL_MS);
      await waitForText("Couldn't check for new replies");

      expect(screen.getByText('Sent')).toBeOnTheScreen();
    },
  );

  test('sends a failed message on Retry', async () => {
    await openContact();
    inbox.setBehavior('refuse');
    await sendQuestion();
    await waitForText('Failed');
    inbox.setBehavior('accept');

    await pressButton('Retry');
    await waitForText('Sent');

    expect(inbox.messages).toHaveLength(1);
  });

  test('deletes a failed message after confirmation', async () => {
    const device = await openContact();
    inbox.setBehavior('refuse');
    await sendQuestion();
    await waitForText('Failed');

    await pressButton('Delete');
    await pressButton('Delete message');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
    expect(device.getRows('contact_messages')).toEqual([]);
  });
});
