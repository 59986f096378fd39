import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import {
  startFakeInboxServer,
  type FakeInboxServer,
} from '../../../../../test/api/fake-inbox-server';
import type { FakeDevice } from '../../../../../test/support/fake-device';
import {
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  typeText,
  waitForText,
} from '../../../../../test/support/launch-app';

let inbox: FakeInboxServer;
let device: FakeDevice;

beforeEach(async () => {
  inbox = await startFakeInboxServer();
  device = await launchApp({ url: '/registration', apiUrl: inbox.url, isOnline: false });
});

afterEach(() => inbox.close());

async function fillForm(): Promise<void> {
  await typeText('Your name', 'Mona');
  await pressButton(/^Country/);
  await pressControl('radio', 'Egypt');
  await typeText('Contact number', '٠١٠ ٠١٢٣ ٤٥٦٧');
  await typeText("Child's birth year", '٢٠١٩');
}

async function sendWithConsent(): Promise<void> {
  await pressControl('checkbox', /I agree to share/);
  await pressButton('Send');
}

test('sends a local number typed in Arabic-Indic digits in international form', async () => {
  await fillForm();
  await sendWithConsent();

  act(() => device.setOnline(true));
  await waitForText('Sent');

  expect(inbox.registrations).toMatchObject([
    {
      name: 'Mona',
      country: 'EG',
      relation: 'parent',
      childBirthYear: 2019,
      phone: '+201001234567',
    },
  ]);
});

test('queues nothing until consent is ticked', async () => {
  await fillForm();

  await pressButton('Send');

  expect(screen.getByText(/Tick the consent box/)).toBeOnTheScreen();
  expect(device.getRows('registrations')).toEqual([]);
});

test('shows the error of every empty field at once', async () => {
  await sendWithConsent();

  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(screen.getByText('Choose your country')).toBeOnTheScreen();
  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
  expect(screen.getByText('Enter a year from 1950 to 2027')).toBeOnTheScreen();
});

test.each([
  ['Contact number', '0100', /Enter a full phone number/],
  ["Child's birth year", '2028', /Enter a year from/],
])('refuses %s %s', async (label, text, expectedError) => {
  await fillForm();
  await typeText(label, text);

  await sendWithConsent();

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(device.getRows('registrations')).toEqual([]);
});

test('ignores the hidden birth year of an adult', async () => {
  await fillForm();
  await typeText("Child's birth year", '19');
  await pressControl('radio', 'Me');

  await sendWithConsent();

  expect(device.getRows('registrations')).toMatchObject([
    { relation: 'self', child_birth_year: null },
  ]);
});

test('shows Pending after a restart while offline', async () => {
  await fillForm();
  await sendWithConsent();

  await restartApp(device, '/registration');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('sends a failed registration on Retry', async () => {
  await fillForm();
  await sendWithConsent();
  inbox.setBehavior('refuse');
  act(() => device.setOnline(true));
  await waitForText('Failed');
  inbox.setBehavior('accept');

  await pressButton('Retry');
  await waitForText('Sent');

  expect(inbox.registrations).toHaveLength(1);
});

test('asks for consent again when the details are changed', async () => {
  await fillForm();
  await sendWithConsent();

  await pressButton('Change my details');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('replaces a pending registration with the changed details', async () => {
  await fillForm();
  await sendWithConsent();
  await pressButton('Change my details');
  await typeText('Your name', 'Mona Ali');
  await sendWithConsent();

  act(() => device.setOnline(true));
  await waitForText('Sent');

  expect(inbox.registrations).toMatchObject([{ name: 'Mona Ali' }]);
  expect(device.getRows('registrations')).toHaveLength(1);
});
