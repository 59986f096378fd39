import { MINUTE_MS } from '@miqdar/clinical';
import { screen } from '@testing-library/react-native';
import { TYPING_PAUSE_MS } from '../../apps/mobile/src/components/use-is-typing';
import type { Seed, SeedEntry } from '../../dev/demo-data/seed';
import type { FakeDevice } from './fake-device';
import { FACTORS, NOW_MS } from './fixtures';
import { advanceTime, launchApp, pressButton, pressControl, typeText } from './launch-app';

type TabName = 'factors' | 'meal' | 'correction' | 'low';

/** Opens a calculator tab. Unless `seed` has profiles, CR is 20 and ISF is 72. */
export function openCalculator(tabName: TabName, seed: Seed = {}): Promise<FakeDevice> {
  return launchApp({ url: `/calculator/${tabName}`, seed: { profiles: [FACTORS], ...seed } });
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Types `text` and waits for the pause after which warnings and errors appear. */
export async function fillField(label: string, text: string): Promise<void> {
  await typeText(label, text);
  await advanceTime(TYPING_PAUSE_MS);
}

export async function fillMeal(glucoseText: string, carbsText: string): Promise<void> {
  await typeText('Meal carbs', carbsText);
  await fillField('Current glucose', glucoseText);
}

export async function saveDose(givenText?: string): Promise<void> {
  await pressButton('Save to log');
  if (givenText !== undefined) await typeText('Rapid insulin given', givenText);
  await pressButton('Save');
}

/** Returns the value of the result figure named `title`, such as "4 units", or null. */
export function getFigure(title: string): string | null {
  const prefix = `${title}: `;
  const figure = screen.queryByLabelText(prefix, { exact: false });
  return figure && String(figure.props['aria-label']).slice(prefix.length);
}

export function getTotal(): string | null {
  return getFigure('Total · rapid-acting insulin');
}

export function getLowCarbs(): string | null {
  return getFigure('Fast carbohydrate now');
}

export function createRapidDose(minutesAgo: number, insulinUnits: number): SeedEntry {
  return { takenAt: NOW_MS - minutesAgo * MINUTE_MS, insulinUnits, insulinKind: 'rapid' };
}
