import { expect, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import { palettes } from '@miqdar/design-tokens';
import { act, screen } from '@testing-library/react-native';
import { NOW_MS } from '../../../../../test/support/fixtures';
import { advanceTime, launchApp, pressButton } from '../../../../../test/support/launch-app';

test.each([
  'Articles',
  'Videos',
  'Contact',
  'Dose Calculator',
  'My Log',
  'Food Search',
  'Get a Meter',
  'Guide',
])('opens %s from its tile', async (name) => {
  await launchApp();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('opens Low treatment in one tap', async () => {
  await launchApp();

  await pressButton('Low glucose? Treat it now');

  expect(screen.getByRole('tab', { name: 'Low treatment' })).toBeSelected();
});

test('shows the offline banner when the network is lost', async () => {
  const device = await launchApp();

  act(() => device.setOnline(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test("updates the last reading's age while open", async () => {
  await launchApp({ seed: { entries: [{ takenAt: NOW_MS - 20 * MINUTE_MS, glucoseMgdl: 142 }] } });

  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByText('Last reading · 25 min ago')).toBeOnTheScreen();
});

test('greys the class of a reading that is three hours old', async () => {
  await launchApp({ seed: { entries: [{ takenAt: NOW_MS - 180 * MINUTE_MS, glucoseMgdl: 142 }] } });

  expect(screen.getByText('In range')).toHaveStyle({ color: palettes.light.neutral });
});

test('counts only rapid doses as active insulin', async () => {
  const takenAt = NOW_MS - 120 * MINUTE_MS;

  await launchApp({
    seed: {
      entries: [
        { takenAt, insulinUnits: 10, insulinKind: 'rapid' },
        { takenAt, insulinUnits: 12, insulinKind: 'basal' },
      ],
    },
  });

  expect(screen.getByText('4.1')).toBeOnTheScreen();
});
