import { describe, expect, test } from '@jest/globals';
import { loadBundledFoods } from '@miqdar/food-catalog';
import { getBundledFood, MAQLUBA, RICE } from '../../../../../test/support/food-fixtures';
import { convertUserFood } from '../../data/foods/user-food';
import { translators } from '../../i18n/translator';
import {
  describePortion,
  describeServingAndCountry,
  describeSource,
  formatPoints,
} from './food-text';

const KOSHARI = getBundledFood('arab-eg-007');
const BALADI_BREAD = getBundledFood('arab-eg-015');

describe('describeServingAndCountry', () => {
  test.each([
    ['1 cup · 158\u00a0g', RICE],
    ['1 cup · about\u00a0207\u00a0g · Egypt', KOSHARI],
    ['100\u00a0g · Egypt', BALADI_BREAD],
    ['1 serving', convertUserFood(MAQLUBA)],
  ])('gives %s', (expectedText, food) => {
    expect(describeServingAndCountry(food, translators.en)).toBe(expectedText);
  });
});

describe('describePortion', () => {
  test('gives the multiplier and the total weight', () => {
    const text = describePortion(RICE, { kind: 'servings', multiplier: 2 }, translators.ar);

    expect(text).toBe('2 × كوب = 316\u00a0غ');
  });
});

describe('describeSource', () => {
  test('names the publisher and the country', () => {
    expect(describeSource(KOSHARI, translators.en)).toBe(
      'Source: National Nutrition Institute, Cairo (Egypt).',
    );
  });

  test('attributes no bundled food to the team', () => {
    const sources = loadBundledFoods().map((food) => describeSource(food, translators.en));

    expect(sources).not.toContain('Source: the Miqdar team.');
  });
});

describe('formatPoints', () => {
  test('shows one decimal for a whole number', () => {
    expect(formatPoints(30, 15)).toBe('2.0');
  });
});
