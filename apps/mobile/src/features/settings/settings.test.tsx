import { expect, test } from '@jest/globals';
import { palettes } from '@miqdar/design-tokens';
import { screen } from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  typeText,
} from '../../../../../test/support/launch-app';

test('opens in the chosen language after the reload', async () => {
  const device = await launchApp({ url: '/settings' });

  await pressControl('radio', 'العربية');
  await restartApp(device);

  expect(screen.getByText('حاسبة الجرعات')).toBeOnTheScreen();
});

test('keeps the chosen theme after a restart', async () => {
  const device = await launchApp({ url: '/settings' });

  await pressControl('radio', 'Dark');
  await restartApp(device);

  expect(screen.getByText('Dose Calculator')).toHaveStyle({ color: palettes.dark.text });
});

test('stores the exchange grams', async () => {
  const device = await launchApp({ url: '/settings' });
  await pressButton(/Grams per exchange point/);

  await typeText('Grams per exchange point', '10');
  await pressButton('Save');

  expect(device.getRows('device_settings')).toMatchObject([{ exchange_grams: 10 }]);
});

test('keeps the old glucose unit when the save fails', async () => {
  const device = await launchApp({ url: '/settings' });
  device.setReadOnly(true);

  await pressControl('radio', 'mmol/L');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'mg/dL' })).toBeChecked();
});
