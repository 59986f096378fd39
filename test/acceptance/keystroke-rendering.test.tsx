import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { ElementType } from 'react';
import { MealDoseScreen } from '../../apps/mobile/src/features/calculator/dose-screens';
import { FactorsScreen } from '../../apps/mobile/src/features/calculator/factors/factors-screen';
import { FoodsScreen } from '../../apps/mobile/src/features/foods/search/foods-screen';
import { EntryScreen } from '../../apps/mobile/src/features/log/entry/entry-screen';
import { openTab } from '../support/calculator';
import { FACTORS } from '../support/fixtures';
import { advanceTime, launchApp, pressButton, typeText } from '../support/launch-app';

type TreeNode = { type: unknown; props: object };

const TAB_NAMES = ['My Log', 'Foods', 'Calculator', 'Factors', 'Correction', 'Low treatment'];
const SETTLE_TIME_MS = 1000;

/** A visited tab stays mounted while it is hidden. */
async function launchWithAllTabsMounted(): Promise<void> {
  await launchApp({ isOnline: false, seed: { profiles: [FACTORS] } });
  for (const tabName of TAB_NAMES) await openTab(tabName);
}

function listNodes(root = screen.UNSAFE_root): TreeNode[] {
  return root.findAll(() => true);
}

/** Types in `fieldLabel` and counts the nodes that get a new props object from a parent's render. */
async function countKeystrokeUpdates(
  fieldLabel: string,
  screenComponent: ElementType,
): Promise<{ insideCount: number; outsideCount: number }> {
  await advanceTime(SETTLE_TIME_MS);
  const previousProps = new Set(listNodes().map((node) => node.props));

  await typeText(fieldLabel, '1');

  const countUpdates = (nodes: TreeNode[]): number =>
    nodes.filter((node) => !previousProps.has(node.props)).length;
  const insideCount = countUpdates(listNodes(screen.UNSAFE_root.findByType(screenComponent)));
  return { insideCount, outsideCount: countUpdates(listNodes()) - insideCount };
}

describe('a keystroke re-renders only its own screen', () => {
  test.each([
    ['Meal dose', 'Current glucose', MealDoseScreen],
    ['Meal dose', 'Meal carbs', MealDoseScreen],
    ['Factors', 'Total daily dose', FactorsScreen],
    ['Foods', 'Search foods', FoodsScreen],
  ])('%s: %s', async (tabName, fieldLabel, screenComponent) => {
    await launchWithAllTabsMounted();
    await openTab(tabName);

    const { insideCount, outsideCount } = await countKeystrokeUpdates(fieldLabel, screenComponent);

    expect(insideCount).toBeGreaterThan(0);
    expect(outsideCount).toBe(0);
  });

  test('entry form: Glucose', async () => {
    await launchWithAllTabsMounted();
    await pressButton('New log entry');
    // The first edit enables the discard guard, which updates the native stack's containers once.
    await typeText('Carbs', '5');

    const { insideCount, outsideCount } = await countKeystrokeUpdates('Glucose', EntryScreen);

    expect(insideCount).toBeGreaterThan(0);
    expect(outsideCount).toBe(0);
  });
});
