import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { FACTORS, NOW_MS } from '../support/fixtures';
import {
  createDevice,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/launch-app';
import { acceptDisclaimer, openDisclaimer } from '../support/setup-screens';

describe('acceptance check 1: fresh install', () => {
  test('opens first-run setup instead of Home', async () => {
    await launchApp({ seed: null });

    expect(screen.getByText('Continue in English')).toBeOnTheScreen();
    expect(screen.queryByText('Dose Calculator')).toBeNull();
  });

  test('keeps Home unreachable until the disclaimer is accepted', async () => {
    await launchApp({ seed: null });
    await openDisclaimer();

    await pressButton('Start');

    expect(screen.queryByText('Dose Calculator')).toBeNull();
  });

  test('opens Home after the disclaimer is accepted', async () => {
    await launchApp({ seed: null });
    await openDisclaimer();

    await acceptDisclaimer();

    expect(screen.getByText('Dose Calculator')).toBeOnTheScreen();
  });

  test.each(['/calculator/meal', '/log', '/entry', '/settings', '/unknown'])(
    'redirects the deep link %s to setup',
    async (url) => {
      await launchApp({ seed: null, url });

      expect(screen.getByText('Continue in English')).toBeOnTheScreen();
    },
  );

  test('shows setup only once', async () => {
    const device = await launchApp({ seed: null });
    await openDisclaimer();
    await acceptDisclaimer();

    await restartApp(device, '/setup');

    expect(screen.getByText('Dose Calculator')).toBeOnTheScreen();
  });
});

describe('setup choices', () => {
  test('stores the glucose unit and exchange grams', async () => {
    const device = await launchApp({ seed: null });
    await pressButton('Continue in English');
    await pressControl('radio', 'mmol/L');
    await typeText('Grams per exchange point', '١٢');
    await pressButton('Continue');

    await acceptDisclaimer();

    expect(device.getRows('device_settings')).toMatchObject([
      { unit_pref: 'mmol', exchange_grams: 12, disclaimer_accepted_at: NOW_MS },
    ]);
  });

  test('refuses exchange grams outside 5 to 20', async () => {
    await launchApp({ seed: null });
    await pressButton('Continue in English');
    await typeText('Grams per exchange point', '21');

    await pressButton('Continue');

    expect(screen.getByText('Enter a number from 5 to 20')).toBeOnTheScreen();
  });

  test('shows a failed save', async () => {
    const device = await launchApp({ seed: null });
    await openDisclaimer();
    device.setReadOnly(true);

    await acceptDisclaimer();

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });

  test('keeps stored data when setup is repeated', async () => {
    const device = await createDevice({
      seed: {
        settings: { unitPref: 'mmol' },
        profiles: [FACTORS],
        entries: [{ takenAt: NOW_MS, glucoseMgdl: 180 }],
      },
    });
    device.storedItems.clear();
    await renderApp(device);
    await openDisclaimer();

    await acceptDisclaimer();

    expect(screen.getByText('10.0')).toBeOnTheScreen();
    expect(device.getRows('profiles')).toMatchObject([{ carb_ratio: 20 }]);
  });
});

describe('language and layout direction', () => {
  test("starts in the phone's language without a reload", async () => {
    const device = await launchApp({ seed: null, language: 'ar' });

    expect(screen.getByText('رفيقكم اليومي مع السكري.')).toBeOnTheScreen();
    expect(device.reloadCount).toBe(0);
  });

  test('reloads right-to-left when Arabic is chosen on an English phone', async () => {
    const device = await launchApp({ seed: null });

    await pressButton('المتابعة بالعربية');

    expect(device).toMatchObject({ isRtl: true, reloadCount: 1 });
  });

  test('resumes at the units step after the reload', async () => {
    const device = await launchApp({ seed: null });
    await pressButton('المتابعة بالعربية');

    await restartApp(device);

    expect(screen.getByText('وحدات القياس')).toBeOnTheScreen();
  });

  test('asks for a restart when a reload does not change the direction', async () => {
    const device = await createDevice({ seed: null });
    device.services.layoutDirection.isRtl = () => false;
    await renderApp(device);
    await pressButton('المتابعة بالعربية');

    await restartApp(device);

    expect(screen.getByText(/إغلاق مقدار وفتحه/)).toBeOnTheScreen();
    expect(device.reloadCount).toBe(1);
  });
});
