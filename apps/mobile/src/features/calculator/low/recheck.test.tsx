import { describe, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@miqdar/clinical';
import { fireEvent, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { fillField, openCalculator, openTab } from '../../../../../../test/support/calculator';
import { FACTORS, NOW_MS } from '../../../../../../test/support/fixtures';
import {
  advanceTime,
  createDevice,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../../../test/support/launch-app';
import { startSystemTimer } from '../../../services/device/system-timer';
import type { Services } from '../../../services/services';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const SAVE_LABEL = 'Save and recheck in 15 min';

describe('recheck', () => {
  const treatment = { takenAt: NOW_MS - 5 * MINUTE_MS, glucoseMgdl: 60, carbsG: 17 };
  const seed = { profiles: [FACTORS], entries: [treatment] };

  async function launchWithTimer(startTimer: Services['startSystemTimer']): Promise<void> {
    const device = await createDevice({ seed });
    device.services.startSystemTimer = startTimer;
    await renderApp(device);
  }

  test('counts down 15 minutes from a saved treatment', async () => {
    await openCalculator('meal');
    await fillField('Current glucose', '60');

    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });

  test('counts from the treatment when the low was logged minutes earlier', async () => {
    await openCalculator('meal');
    await pressButton('New log entry');
    await fillField('Glucose', '60');
    await pressButton('Save and treat the low');
    await advanceTime(6 * MINUTE_MS);

    await pressButton(SAVE_LABEL);

    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });

  test('does not call for more sugar during the countdown', async () => {
    await openCalculator('low', seed);

    expect(screen.queryByText(/needs fast sugar now/)).toBeNull();
  });

  test('continues on Home after a restart', async () => {
    const device = await openCalculator('low', seed);
    await advanceTime(55_000);

    await restartApp(device);

    expect(screen.getByRole('timer')).toHaveTextContent('9:05');
  });

  test('asks for a new reading after 15 minutes', async () => {
    await launchApp({ seed });

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('Time to test again')).toBeOnTheScreen();
  });

  test.each(['64', '104'])('stops asking for a reading once %s is typed', async (glucoseText) => {
    await launchApp({ url: '/calculator/low', seed, nowMs: NOW_MS + 10 * MINUTE_MS });

    await fillField('Current glucose', glucoseText);

    expect(screen.queryByText('Time to test again')).toBeNull();
  });

  test('says to give food when the new reading is back in range', async () => {
    await launchApp({ url: '/calculator/low', seed, nowMs: NOW_MS + 10 * MINUTE_MS });

    await fillField('Current glucose', '104');

    expect(screen.getByText('After recovery, give food')).toBeOnTheScreen();
  });

  test('stays on Home when Home is opened before the save finishes', async () => {
    await openCalculator('meal');
    await fillField('Current glucose', '60');

    fireEvent.press(screen.getByRole('button', { name: SAVE_LABEL }));
    await openTab('Home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('ends when the new reading is saved', async () => {
    await launchApp({ seed, nowMs: NOW_MS + 10 * MINUTE_MS });
    await pressButton('Enter the new reading');
    await fillField('Current glucose', '104');

    await pressButton('Save the reading');

    expect(screen.queryByText('Time to test again')).toBeNull();
  });

  test("says so when the phone's timer cannot be set", async () => {
    await launchWithTimer(() => Promise.reject(new Error('No activity handles SET_TIMER')));

    await pressButton("Set the phone's timer");

    expect(screen.getByText(/Couldn't set the timer/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test("sets the phone's timer to the remaining time", async () => {
      await launchWithTimer(startSystemTimer);

      await pressButton("Set the phone's timer");

      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.SET_TIMER', {
        extra: expect.objectContaining({ 'android.intent.extra.alarm.LENGTH': 600 }),
      });
    });
  } else {
    test('says that the countdown does not ring', async () => {
      await launchWithTimer(startSystemTimer);

      expect(screen.getByText(/This countdown does not ring/)).toBeOnTheScreen();
    });
  }
});
