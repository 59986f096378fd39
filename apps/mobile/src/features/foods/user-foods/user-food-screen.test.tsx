import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CORRECTED_RICE,
  MAQLUBA,
  OAT_BAR,
  RAW_RICE,
} from '../../../../../../test/support/food-fixtures';
import {
  getCarbsSummary,
  launchFoodSearch,
  openFood,
  pressRow,
} from '../../../../../../test/support/food-screens';
import {
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../../../../../test/support/launch-app';

async function fillLabel(carbsText: string, weightText: string): Promise<void> {
  await typeText('Name', 'Zingo');
  await typeText('Carbs per serving', carbsText);
  await typeText('Weight of one serving', weightText);
}

async function enterCookedWeight(cookedWeightText: string, servingText: string): Promise<void> {
  await launchFoodSearch({ userFoods: [MAQLUBA] });
  await openFood(MAQLUBA.name);
  await pressButton('Edit');
  await pressControl('radio', 'Cooked weight');
  await typeText('Weight of the cooked dish', cookedWeightText);
  await typeText('Weight of one serving', servingText);
}

describe('food from a label', () => {
  test('is offered by a search without results, which then finds it', async () => {
    await launchFoodSearch();
    await typeText('Search foods', 'Zqxwv');
    await pressButton('Add this food');
    await pressRow('From a label');
    await pressControl('radio', 'Per 100 g');
    await typeText('Carbs per 100 g', '٦٨');
    await typeText('Weight of one serving', '25');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Zqxwv/ })).toHaveTextContent(/25 g17g1.1 points/);
  });

  test.each([
    ['68', '25', /Carbs can’t weigh more than the food/],
    ['', '25', 'Enter a number'],
    ['0', '0', 'Enter a number from 1 to 2000'],
  ])('refuses carbs "%s" in a serving of "%s" g', async (carbsText, weightText, expectedError) => {
    const device = await launchApp({ url: '/food-form' });
    await fillLabel(carbsText, weightText);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(device.getRows('user_foods')).toEqual([]);
  });

  test('drops the carbs error once the weight is corrected', async () => {
    await launchApp({ url: '/food-form' });
    await fillLabel('68', '25');
    await pressButton('Save');

    await typeText('Weight of one serving', '250');

    expect(screen.queryByText(/Carbs can’t weigh more/)).toBeNull();
  });

  test('keeps the typed figures when saving fails', async () => {
    const device = await launchApp({ url: '/food-form' });
    await fillLabel('17', '25');
    device.setReadOnly(true);

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Carbs per serving')).toHaveDisplayValue('17');
  });

  test('asks before typed text is discarded', async () => {
    await launchApp({ url: '/food-form' });
    await typeText('Name', 'Zingo');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows an edit in the list', async () => {
    await launchFoodSearch({ userFoods: [OAT_BAR] });
    await openFood(OAT_BAR.name);
    await pressButton('Edit');
    await typeText('Carbs per serving', '22.5');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Oaty bar/ })).toHaveTextContent(/22.5g1.5 points/);
  });

  test('leaves the list when deleted', async () => {
    await launchFoodSearch({ userFoods: [OAT_BAR] });
    await pressControl('checkbox', 'My foods');
    await pressRow(OAT_BAR.name);
    await pressButton('Edit');
    await pressButton('Delete food');

    await pressButton('Delete');

    expect(screen.getByText('No foods of your own yet')).toBeOnTheScreen();
  });
});

describe('recipe', () => {
  test('divides its ingredients by the number of servings', async () => {
    await launchFoodSearch();
    await pressButton('Add my own food');
    await pressRow('From a recipe');
    await typeText('Name', 'Friday rice');
    await pressButton('Add ingredient');
    await openFood(RAW_RICE.nameEn);
    await typeText('Portion', '2');
    await pressButton('Add to recipe');
    await typeText('Number of equal servings', '5');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Friday rice/ })).toHaveTextContent(/1 serving58g/);
  });

  test('adds an ingredient once on a double tap', async () => {
    await launchApp({ url: '/recipe' });
    await pressButton('Add ingredient');
    await openFood(RAW_RICE.nameEn);
    const addButton = screen.getByRole('button', { name: 'Add to recipe' });

    await act(async () => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });

    expect(screen.getAllByText(RAW_RICE.nameEn)).toHaveLength(1);
  });

  test('needs an ingredient', async () => {
    await launchApp({ url: '/recipe' });
    await typeText('Number of equal servings', '5');

    await pressButton('Save');

    expect(screen.getByText('Add at least one ingredient')).toBeOnTheScreen();
  });

  test('cannot be weighed without a cooked weight', async () => {
    await launchFoodSearch({ userFoods: [MAQLUBA] });

    await openFood(MAQLUBA.name);

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: '1 serving' }),
    ]);
  });

  test('gives the carbs of a weighed plate from its cooked weight', async () => {
    await enterCookedWeight('1000', '200');
    await pressButton('Save');
    await pressRow(MAQLUBA.name);
    await pressControl('radio', 'By weight');

    await typeText('Weight in grams', '150');

    expect(getCarbsSummary('Carbs')).toMatch('43.5 grams');
  });

  test.each([
    ['250', '100', /The dish can’t weigh less than its carbs/],
    ['1000', '1200', /A serving can’t weigh more than the whole dish/],
  ])(
    'refuses a dish of %s g with a serving of %s g',
    async (cookedWeightText, servingText, expectedError) => {
      await enterCookedWeight(cookedWeightText, servingText);

      await pressButton('Save');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    },
  );

  test('takes a corrected ingredient only after a review', async () => {
    const food = { ...CORRECTED_RICE, id: RAW_RICE.id, nameEn: RAW_RICE.nameEn, carbsG: 150 };
    await launchFoodSearch({ userFoods: [MAQLUBA], feedFoods: [{ id: food.id, food }] });
    await typeText('Search foods', MAQLUBA.name);
    await pressButton(/An ingredient changed/);
    await pressRow(RAW_RICE.nameEn);
    await pressButton('Update');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Our maqluba/ })).toHaveTextContent(/1 serving60g/);
  });
});
