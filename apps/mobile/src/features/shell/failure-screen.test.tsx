import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { NOW_MS } from '../../../../../test/support/fixtures';
import { createDevice, pressButton, renderApp } from '../../../../../test/support/launch-app';

const seed = { entries: [{ takenAt: NOW_MS, glucoseMgdl: 142 }] };

test('opens the stored data on Retry after the database failed to open', async () => {
  const device = await createDevice({ seed });
  jest
    .spyOn(device.services, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp(device);
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('142')).toBeOnTheScreen();
});

test('shows the recovery screen after a rendering error', async () => {
  // React reports the caught error to the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createDevice({ seed: { profiles: [{ insulinDurationMinutes: 0 }] } });

  await renderApp(device);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
