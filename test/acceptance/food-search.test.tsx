import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { OAT_BAR, RICE } from '../support/food-fixtures';
import { getCarbsSummary, launchFoodSearch, openFood, pressRow } from '../support/food-screens';
import {
  createDevice,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/launch-app';
import { acceptDisclaimer, deleteAllData, openDisclaimer } from '../support/setup-screens';

describe('acceptance check 8: food search offline', () => {
  test('finds bundled rice with its serving, carbs and points', async () => {
    await launchApp({ isOnline: false });
    await pressButton('Food Search');

    await typeText('Search foods', 'rice');

    expect(screen.getByRole('button', { name: /^White rice, cooked/ })).toHaveTextContent(
      /1 cup · 158 g44.2g2.9 points/,
    );
  });

  test('doubles carbs and points for a portion of 2', async () => {
    await launchFoodSearch();
    await typeText('Search foods', 'rice');
    await pressRow(RICE.nameEn);

    await typeText('Portion', '2');

    expect(screen.getByText('88.4')).toBeOnTheScreen();
    expect(getCarbsSummary('Carbs')).toBe('Carbs 88.4 grams. Exchange points 5.9');
  });

  test('works in Arabic, with Arabic-Indic digits', async () => {
    await launchApp({ url: '/foods', isOnline: false, language: 'ar' });
    await typeText('البحث عن طعام', 'رز');
    await pressRow(RICE.nameAr);

    await typeText('عدد الحصص', '٢');

    expect(screen.getByText('88.4')).toBeOnTheScreen();
  });
});

describe('acceptance check 11: foods after "Delete all my data"', () => {
  async function deleteAllDataAndReturn(): Promise<void> {
    await pressControl('tab', 'Home');
    await pressButton('Settings');
    await deleteAllData();
    await openDisclaimer();
    await acceptDisclaimer();
    await pressButton('Food Search');
  }

  test('user foods are gone', async () => {
    await launchFoodSearch({ userFoods: [OAT_BAR] });
    await typeText('Search foods', OAT_BAR.name);
    expect(screen.getByText(OAT_BAR.name)).toBeOnTheScreen();
    await deleteAllDataAndReturn();

    await typeText('Search foods', OAT_BAR.name);

    expect(screen.queryByText(OAT_BAR.name)).toBeNull();
  });

  test('bundled foods are searchable', async () => {
    await launchFoodSearch();
    await deleteAllDataAndReturn();

    await typeText('Search foods', 'rice');

    expect(screen.getByText(RICE.nameEn)).toBeOnTheScreen();
  });
});

describe('food list', () => {
  test('is not loaded on the way to Home', async () => {
    const device = await launchApp();

    expect(device.getRows('bundled_foods')).toEqual([]);
  });

  test('loads on retry after a failure', async () => {
    const device = await createDevice({ isOnline: false });
    await renderApp(device);
    device.setReadOnly(true);
    await pressButton('Food Search');
    device.setReadOnly(false);

    await pressButton('Retry');

    expect(screen.getByText('Fruit and dates')).toBeOnTheScreen();
  });

  test('is filtered by the category dropdown', async () => {
    await launchFoodSearch();
    await typeText('Search foods', 'rice');
    await pressButton('Category: All categories');

    fireEvent.press(screen.getByText('Dishes', { includeHiddenElements: true }));

    expect(screen.getAllByText(/^Rice with chicken/)).not.toHaveLength(0);
    expect(screen.queryByText(RICE.nameEn)).toBeNull();
  });

  test('keeps a favourite across a restart', async () => {
    const device = await launchFoodSearch();
    await openFood(RICE.nameEn);
    await pressButton('Add to favourites');
    await restartApp(device, '/foods');

    await pressControl('checkbox', 'Favourites');

    expect(screen.getByRole('button', { name: /points$/ })).toHaveTextContent(
      /^White rice, cooked/,
    );
  });

  test('suggests a used food before any typing', async () => {
    await launchFoodSearch();
    await openFood(RICE.nameEn);

    await pressButton('Add to meal');

    expect(screen.getByText('Recent')).toBeOnTheScreen();
    expect(screen.getByText(RICE.nameEn)).toBeOnTheScreen();
  });

  test('links to the source tables', async () => {
    const device = await launchFoodSearch();
    await pressRow('Food sources');

    await pressRow('Ciqual');

    expect(device.openedUrls).toEqual(['https://ciqual.anses.fr/']);
  });
});

describe('food detail', () => {
  test('steps the portion by halves', async () => {
    await launchFoodSearch();
    await openFood(RICE.nameEn);

    await pressButton('Less');

    expect(getCarbsSummary('Carbs')).toBe('Carbs 22.1 grams. Exchange points 1.5');
  });

  test('takes a weight in grams', async () => {
    await launchFoodSearch();
    await openFood(RICE.nameEn);
    await pressControl('radio', 'By weight');

    await typeText('Weight in grams', '50');

    expect(getCarbsSummary('Carbs')).toBe('Carbs 14 grams. Exchange points 0.9');
  });

  test('counts points in the chosen exchange grams', async () => {
    await launchApp({ url: '/foods', seed: { settings: { exchangeGrams: 10 } } });

    await openFood(RICE.nameEn);

    expect(getCarbsSummary('Carbs')).toBe('Carbs 44.2 grams. Exchange points 4.4');
  });

  test.each(['', '0', '1,200', '150'])(
    'shows and sends no carbs for the portion "%s"',
    async (text) => {
      await launchFoodSearch();
      await openFood(RICE.nameEn);

      await typeText('Portion', text);

      expect(getCarbsSummary('Carbs')).toBeUndefined();
      expect(screen.getByRole('button', { name: 'Use in Meal dose' })).toBeDisabled();
    },
  );

  test('does not send more carbs than Meal dose accepts', async () => {
    await launchFoodSearch();
    await openFood(RICE.nameEn);

    await typeText('Portion', '12');

    expect(screen.getByText(/up to 500 g of carbs/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use in Meal dose' })).toBeDisabled();
  });
});
