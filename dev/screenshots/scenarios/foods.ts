import { FOOD_CATEGORIES, type Food } from '@miqdar/food-catalog';
import type { Page } from 'playwright-core';
import { getLocalizedName } from '../../../apps/mobile/src/data/foods/localized-name';
import type { Language } from '../../../apps/mobile/src/i18n/language';
import type { TranslationKey } from '../../../apps/mobile/src/i18n/translator';
import { FACTORS, NOW_MS } from '../../../test/support/fixtures';
import {
  BANANA,
  createServings,
  getBundledFood,
  RAW_RICE,
  RICE,
} from '../../../test/support/food-fixtures';
import type { Seed } from '../../demo-data/seed';
import type { Scenario, ScenarioContext } from '../scenario';

const KOSHARI = getBundledFood('arab-eg-007');
const MILK = getBundledFood('fndds-11111000');
const PITA = getBundledFood('fndds-51109100');
const CORN_FLAKES = getBundledFood('fndds-57134000');
const HONEY = getBundledFood('fndds-91302010');
const EGGPLANT = getBundledFood('fndds-75111200');

const TEXTS = {
  ar: {
    query: 'رز',
    lunch: 'وجبة المدرسة',
    breakfast: 'فطور الجمعة',
    dish: 'مقلوبة',
    snack: 'بسكويت بالتمر',
  },
  en: {
    query: 'rice',
    lunch: 'School lunch box',
    breakfast: 'Friday breakfast',
    dish: 'Maqluba',
    snack: 'Date biscuit',
  },
};

function createSeed(language: Language): Seed {
  const { lunch, breakfast } = TEXTS[language];
  const outdatedFoods = [{ ...CORN_FLAKES, carbsG: 20 }, MILK, HONEY];
  return {
    profiles: [FACTORS],
    rows: {
      savedMeals: [
        {
          id: 'lunch',
          name: lunch,
          items: [PITA, BANANA, MILK].map((food) => createServings(food)),
          updatedAt: NOW_MS,
        },
        {
          id: 'breakfast',
          name: breakfast,
          items: outdatedFoods.map((food) => createServings(food)),
          updatedAt: NOW_MS,
        },
      ],
      feedFoods: [{ id: HONEY.id, food: null }],
      recentFoods: [KOSHARI, BANANA].map(({ id }, position) => ({ id, position })),
      favoriteFoods: [KOSHARI, MILK].map(({ id }) => ({ id, updatedAt: NOW_MS })),
    },
  };
}

type FoodsPage = {
  pressButton: (labelKey: TranslationKey) => Promise<void>;
  pressText: (text: string) => Promise<void>;
  chooseOption: (labelKey: TranslationKey) => Promise<void>;
  fillField: (labelKey: TranslationKey, text: string) => Promise<void>;
  openFood: (food: Food) => Promise<void>;
};

function createFoodsPage(page: Page, { t, language }: ScenarioContext): FoodsPage {
  const pressText: FoodsPage['pressText'] = (name) =>
    page.getByRole('button', { name }).first().click();
  const fillField: FoodsPage['fillField'] = (labelKey, text) =>
    page.getByLabel(t(labelKey), { exact: true }).filter({ visible: true }).fill(text);
  return {
    pressText,
    fillField,
    pressButton: (labelKey) =>
      page
        .getByRole('button', { name: t(labelKey), exact: true })
        .last()
        .click(),
    chooseOption: (labelKey) => page.getByRole('radio', { name: t(labelKey) }).click(),
    async openFood(food) {
      await fillField('foods.search.label', getLocalizedName(food, language));
      await pressText(getLocalizedName(food, language));
    },
  };
}

const captureSearch: Scenario = async (context) => {
  const { t, language, openApp, capture } = context;
  const page = await openApp({ path: '/foods', seed: createSeed(language) });
  const { pressButton, pressText, chooseOption, fillField, openFood } = createFoodsPage(
    page,
    context,
  );
  await page.getByText(TEXTS[language].lunch).waitFor();
  await capture('suggestions');

  await fillField('foods.search.label', TEXTS[language].query);
  await pressText(getLocalizedName(RICE, language));
  await fillField('foods.detail.portion', '2');
  await capture('detail');
  await pressButton('foods.addToMeal');
  await openFood(KOSHARI);
  await fillField('foods.detail.portion', '150');
  await page.getByText(t('quantity.errors.outOfRange', { min: 0.1, max: 50 })).waitFor();
  await capture('detail-invalid');
  await chooseOption('foods.detail.byWeight');
  await fillField('foods.detail.weight', '150');
  await capture('detail-weight');
  await pressButton('foods.addToMeal');
  await fillField('foods.search.label', TEXTS[language].query);
  await page.clock.fastForward('00:05');
  await capture('results');

  await pressText(t('foods.foodCount', { count: 2 }));
  await capture('meal');
  await pressButton('foods.savedMeals.save');
  await capture('meal-save');
  await fillField('foods.savedMeals.name', TEXTS[language].lunch);
  await pressButton('common.save');
  await pressButton('foods.meal.clear');
  await page.clock.fastForward('00:05');
  await capture('meal-clear');
  await pressButton('foods.meal.confirmClear');
  await capture('meal-empty');

  await pressButton('foods.meal.addFood');
  await pressButton('common.clearSearch');
  await pressText(TEXTS[language].lunch);
  await capture('saved-meal');
  await pressButton('foods.savedMeals.use');
  await pressButton('foods.useInMealDose');
  await capture('meal-dose');
  await page.getByRole('tab', { name: t('shell.tabs.foods') }).click();
  await pressText(TEXTS[language].breakfast);
  await pressButton('foods.meal.replace');
  await capture('review');
  await pressText(getLocalizedName(CORN_FLAKES, language));
  await capture('review-changed-food');
};

const captureUserFoods: Scenario = async (context) => {
  const { t, language, openApp, capture } = context;
  const page = await openApp({ path: '/foods' });
  const { pressButton, pressText, chooseOption, fillField, openFood } = createFoodsPage(
    page,
    context,
  );
  await page.getByText(t('foods.sources.title')).waitFor();
  await capture('categories');
  await pressText(t('foods.search.allCategories'));
  await capture('category-menu');
  await page.getByRole('dialog').getByText(getLocalizedName(FOOD_CATEGORIES[1], language)).click();
  await capture('category');
  await pressButton('foods.search.allCategories');
  await pressText(t('foods.sources.title'));
  await capture('sources');
  await pressButton('common.back');

  await fillField('foods.search.label', TEXTS[language].dish);
  await capture('no-results');
  await pressButton('foods.search.addMissingFood');
  await capture('add-food');
  await pressText(t('foods.form.recipe.newTitle'));
  await pressButton('common.save');
  await capture('recipe-invalid');
  for (const ingredient of [RAW_RICE, EGGPLANT]) {
    await pressButton('foods.recipe.addIngredient');
    await openFood(ingredient);
    await fillField('foods.detail.portion', '3');
    if (ingredient === RAW_RICE) await capture('ingredient');
    await pressButton('foods.recipe.addToRecipe');
  }
  await fillField('foods.recipe.servingCount', '8');
  await capture('recipe');
  await pressButton('common.save');

  await pressButton('common.clearSearch');
  await pressButton('foods.form.add');
  await pressText(t('foods.form.label.newTitle'));
  await fillField('foods.form.name', TEXTS[language].snack);
  await fillField('foods.form.labelCarbs.perServing', '68');
  await fillField('foods.form.servingWeight', '25');
  await pressButton('common.save');
  await page.clock.fastForward('00:05');
  await capture('label-invalid');
  await chooseOption('foods.form.bases.per100G');
  await capture('label');
  await pressButton('common.save');
  await page.getByRole('checkbox', { name: t('foods.search.userFoods') }).click();
  await page.clock.fastForward('00:05');
  await capture('user-foods');
  await page.getByRole('checkbox', { name: t('foods.search.favorites') }).click();
  await capture('no-favorites');
  await pressButton('foods.search.clearFilters');
  await pressText(TEXTS[language].snack);
  await capture('user-food-detail');
};

export const runScenario: Scenario = async (context) => {
  await captureSearch(context);
  await captureUserFoods(context);
  await context.openApp({ path: '/foods', sqlFault: { pattern: 'feed_foods', kind: 'hang' } });
  await context.capture('loading');
  const page = await context.openApp({
    path: '/foods',
    sqlFault: { pattern: 'feed_foods', kind: 'reject' },
  });
  await page.getByText(context.t('foods.search.loadFailed')).waitFor();
  await context.capture('error');
};
