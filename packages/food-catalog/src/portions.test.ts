import { describe, expect, test } from 'vitest';
import {
  calculateExchangePoints,
  calculateMealCarbs,
  calculatePortionCarbs,
  calculatePortionFiber,
  calculatePortionWeight,
  type Portion,
  type Serving,
} from './portions';

const RICE: Serving = { servingG: 158, carbsG: 44.2, carbsPer100G: 27.99, fiberG: 0.6 };

const createServings = (multiplier: number): Portion => ({ kind: 'servings', multiplier });
const createWeight = (weightG: number): Portion => ({ kind: 'weight', weightG });

describe('calculatePortionCarbs', () => {
  test('doubles carbsG for a multiplier of 2', () => {
    expect(calculatePortionCarbs(RICE, createServings(2))).toBe(88.4);
  });

  test('agrees with integer arithmetic for every tenth of a gram and of a serving', () => {
    const mismatches: number[][] = [];
    for (let carbsTenths = 0; carbsTenths <= 1500; carbsTenths += 1) {
      for (let multiplierTenths = 1; multiplierTenths <= 100; multiplierTenths += 1) {
        const food = { servingG: 200, carbsG: carbsTenths / 10 };
        const expectedG = Math.floor((carbsTenths * multiplierTenths + 5) / 10) / 10;
        if (calculatePortionCarbs(food, createServings(multiplierTenths / 10)) !== expectedG) {
          mismatches.push([carbsTenths, multiplierTenths]);
        }
      }
    }

    expect(mismatches).toEqual([]);
  });

  test('does not multiply the rounding of a small serving by a large weight', () => {
    const food = { servingG: 2, carbsG: 1.6, carbsPer100G: 82.4 };

    expect(calculatePortionCarbs(food, createWeight(200))).toBe(164.8);
  });

  test('scales carbsG by weight when carbsPer100G is absent', () => {
    expect(calculatePortionCarbs({ servingG: 40, carbsG: 10 }, createWeight(100))).toBe(25);
  });

  test('rejects a weight when the cooked weight is unknown', () => {
    const food = { servingG: 80, carbsG: 40, isCookedWeightUnknown: true };

    expect(() => calculatePortionCarbs(food, createWeight(200))).toThrow(RangeError);
  });

  test.each([0, -1, NaN, Infinity])('rejects a multiplier of %s', (multiplier) => {
    expect(() => calculatePortionCarbs(RICE, createServings(multiplier))).toThrow('multiplier');
  });

  test.each([0, -1, NaN, Infinity])('rejects a weightG of %s', (weightG) => {
    expect(() => calculatePortionCarbs(RICE, createWeight(weightG))).toThrow('weightG');
  });
});

describe('calculatePortionFiber', () => {
  test('scales fiberG with the portion', () => {
    expect(calculatePortionFiber(RICE, createWeight(316))).toBe(1.2);
  });

  test('returns null when fiberG is unknown', () => {
    expect(calculatePortionFiber({ servingG: 100, carbsG: 20 }, createServings(1))).toBeNull();
  });
});

test('calculatePortionWeight multiplies servingG', () => {
  expect(calculatePortionWeight(RICE, createServings(1.5))).toBe(237);
});

describe('calculateMealCarbs', () => {
  test('equals the sum of the rounded items', () => {
    const item = { food: { servingG: 7, carbsG: 5.3 }, portion: createServings(0.5) };

    expect(calculateMealCarbs([item, item, item])).toBe(8.1);
  });

  test('returns 0 for no items', () => {
    expect(calculateMealCarbs([])).toBe(0);
  });
});

describe('calculateExchangePoints', () => {
  test.each([
    [44.2, 15, 2.9],
    [30, 10, 3],
    [17.4, 12, 1.5],
    [0, 15, 0],
  ])('converts %s g at %s g a point to %s', (carbsG, exchangeGrams, expectedPoints) => {
    expect(calculateExchangePoints(carbsG, exchangeGrams)).toBe(expectedPoints);
  });

  test('rejects exchangeGrams of 0', () => {
    expect(() => calculateExchangePoints(30, 0)).toThrow('exchangeGrams');
  });
});
