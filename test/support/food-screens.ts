import { screen } from '@testing-library/react-native';
import type { Seed } from '../../dev/demo-data/seed';
import type { FakeDevice } from './fake-device';
import { FACTORS } from './fixtures';
import { launchApp, pressButton, typeText } from './launch-app';

export function launchFoodSearch(rows: Seed['rows'] = {}): Promise<FakeDevice> {
  return launchApp({ url: '/foods', isOnline: false, seed: { profiles: [FACTORS], rows } });
}

/** Presses the row whose text starts with `title`. */
export function pressRow(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title}`));
}

export async function openFood(name: string): Promise<void> {
  await typeText('Search foods', name);
  await pressRow(name);
}

/** Returns what a screen reader says for the carbs card whose label starts with `label`. */
export function getCarbsSummary(label: string): string | undefined {
  return screen.queryByLabelText(new RegExp(`^${label} \\d`))?.props['aria-label'];
}
