import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { setTimeout as waitRealMs } from 'node:timers/promises';
import { AppProviders } from '../../apps/mobile/src/features/shell/app-providers';
import type { Seed } from '../../dev/demo-data/seed';
import { FakeDevice, type DeviceOptions } from './fake-device';
import { NOW_MS } from './fixtures';

const IO_POLL_INTERVAL_MS = 20;
const IO_POLL_COUNT = 1000;

type CreateDeviceOptions = DeviceOptions & {
  /** Null is a fresh install; the default is a phone that has just completed setup. */
  seed?: Seed | null;
  nowMs?: number;
};

export async function createDevice({
  seed = {},
  nowMs = NOW_MS,
  ...options
}: CreateDeviceOptions = {}): Promise<FakeDevice> {
  jest.useFakeTimers({ now: nowMs });
  const device = new FakeDevice(options);
  if (seed !== null) await device.applySeed(seed);
  return device;
}

/** Renders the real routes on `device`, under fake timers. */
export async function renderApp(device: FakeDevice, url = '/'): Promise<void> {
  renderRouter('./apps/mobile/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={device.services}>{children}</AppProviders>,
  });
  // The first flush loads stored data and mounts the routes; the second runs their queries.
  await advanceTime(0);
  await advanceTime(0);
}

export async function launchApp({
  url,
  ...options
}: CreateDeviceOptions & { url?: string } = {}): Promise<FakeDevice> {
  const device = await createDevice(options);
  await renderApp(device, url);
  return device;
}

export async function restartApp(device: FakeDevice, url?: string): Promise<void> {
  screen.unmount();
  await renderApp(device, url);
}

/** Moves the clock, runs the timers that fall due and flushes pending promises. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Retries `assertion` while real sockets make progress and the fake clock stands still. */
export async function waitForIo(assertion: () => unknown): Promise<void> {
  for (let pollIndex = 1; ; pollIndex += 1) {
    try {
      assertion();
      return;
    } catch (error) {
      if (pollIndex === IO_POLL_COUNT) throw error;
    }
    await act(() => waitRealMs(IO_POLL_INTERVAL_MS));
    await advanceTime(0);
  }
}

export function waitForText(text: string): Promise<void> {
  return waitForIo(() => screen.getByText(text));
}
