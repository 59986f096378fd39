import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { TYPING_PAUSE_MS } from '../../apps/mobile/src/components/use-is-typing';
import type { FakeDevice } from './fake-device';
import { advanceTime, launchApp, pressButton, typeText } from './launch-app';

type LaunchOptions = Parameters<typeof launchApp>[0];

export function launchLog(options?: LaunchOptions): Promise<FakeDevice> {
  return launchApp({ url: '/log', ...options });
}

export async function launchEntryForm(options?: LaunchOptions): Promise<FakeDevice> {
  const device = await launchLog(options);
  await pressButton('Add');
  return device;
}

export async function openEntryRow(timeText: string): Promise<void> {
  fireEvent.press(screen.getByText(timeText));
  await advanceTime(0);
}

export async function typeGlucoseAndPause(text: string): Promise<void> {
  await typeText('Glucose', text);
  await advanceTime(TYPING_PAUSE_MS);
}

export async function pickInstant(
  device: FakeDevice,
  label: string,
  valueMs: number,
): Promise<void> {
  device.dateTimePicker.setNextValue(valueMs);
  await pressButton(new RegExp(`^${label}:`));
}

/** Presses a button that writes to the log, then lets My Log's queries run again. */
export async function pressAndReload(name: string): Promise<void> {
  await pressButton(name);
  await advanceTime(0);
}

export function getChartPoints(): { cx: number; cy: number; fill: string }[] {
  const circles = screen.getByRole('img').findAllByType(Circle);
  return circles.map(({ props: { cx, cy, fill } }: ReturnType<typeof screen.getByRole>) => ({
    cx,
    cy,
    fill,
  }));
}
