import {
  calculateFactors,
  DOSE_INCREMENTS,
  FACTOR_NAMES,
  getDisplayLimits,
  getTargetOrderErrors,
  GLUCOSE_UNITS,
  MINUTES_PER_DAY,
  convertToStoredValue,
  type QuantityName,
  type RatioPeriod,
} from '@miqdar/clinical';
import { loadBundledFoods } from '@miqdar/food-catalog';
import { isBlank } from '@miqdar/text';
import fc, { type Arbitrary } from 'fast-check';
import { createItem } from '../../../apps/mobile/src/data/foods/item-status';
import {
  AMOUNT_LIMITS,
  FOOD_NAME_MAX_LENGTH,
  SERVING_LABEL_MAX_LENGTH,
} from '../../../apps/mobile/src/data/foods/limits';
import { calculateUserServing } from '../../../apps/mobile/src/data/foods/user-food';
import { isSameName } from '../../../apps/mobile/src/data/profile/name-schema';
import {
  LOG_CONTEXTS,
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  type FoodItem,
  type LogEntry,
  type Profile,
  type UserFoodDefinition,
} from '../../../apps/mobile/src/database/schema';
import type { Seed } from '../../../dev/demo-data/seed';

/** Numbers that a user can type within the limits, with the limits themselves made likely. */
function generateTypedValue({ min, max }: { min: number; max: number }): Arbitrary<number> {
  const hundredths = fc.integer({ min: Math.round(100 * min), max: Math.round(100 * max) });
  return fc.oneof(
    fc.constantFrom(min, max),
    hundredths.map((value) => value / 100),
  );
}

function generateStoredValue(name: QuantityName): Arbitrary<number> {
  return fc
    .constantFrom(...GLUCOSE_UNITS)
    .chain((unit) =>
      generateTypedValue(getDisplayLimits(name, unit)).map((value) =>
        convertToStoredValue(name, value, unit),
      ),
    );
}

function generateText(maxLength: number): Arbitrary<string> {
  return fc.string({ unit: 'binary', maxLength, size: 'max' });
}

function generateName(maxLength: number): Arbitrary<string> {
  return generateText(maxLength)
    .map((name) => name.trim())
    .filter((name) => !isBlank(name));
}

function generateRecords<Row extends { id: string }>(row: Arbitrary<Row>): Arbitrary<Row[]> {
  return fc.uniqueArray(row, { selector: ({ id }) => id });
}

const time = fc.integer({ min: 0, max: Date.UTC(2100, 0) });

/** Each period ends where the next starts, and the last one crosses midnight. */
const ratioPeriods: Arbitrary<RatioPeriod[]> = fc
  .uniqueArray(fc.nat(MINUTES_PER_DAY - 1), { maxLength: 4 })
  .filter((minutes) => minutes.length !== 1)
  .map((minutes) => minutes.toSorted((first, second) => first - second))
  .chain((minutes) =>
    fc.tuple(
      ...minutes.map((startMinute, index) =>
        fc.record({
          id: fc.constant(`period-${index}`),
          name: generateName(NAME_MAX_LENGTH),
          startMinute: fc.constant(startMinute),
          endMinute: fc.constant(minutes[index + 1] ?? Math.min(...minutes)),
          carbRatio: generateStoredValue('carbRatio'),
          isf: generateStoredValue('isf'),
        }),
      ),
    ),
  );

const factors = fc.oneof(
  generateStoredValue('tdd').map((tdd) => ({ tdd, ...calculateFactors(tdd), raiseFactor: null })),
  fc.record({
    tdd: fc.option(generateStoredValue('tdd')),
    carbRatio: fc.option(generateStoredValue('carbRatio')),
    isf: fc.option(generateStoredValue('isf')),
    raiseFactor: fc.option(generateStoredValue('raiseFactor')),
  }),
);

const profile: Arbitrary<Profile> = fc
  .record({
    id: fc.uuid(),
    name: generateName(NAME_MAX_LENGTH),
    factors,
    typedFactorNames: fc.subarray([...FACTOR_NAMES]),
    targetLow: generateStoredValue('targetLow'),
    targetDefault: generateStoredValue('targetDefault'),
    targetHigh: generateStoredValue('targetHigh'),
    doseIncrementUnits: fc.constantFrom(...DOSE_INCREMENTS),
    insulinDurationMinutes: generateStoredValue('insulinDurationHours').map((hours) =>
      Math.round(60 * hours),
    ),
    doctorLowCarbsG: fc.option(generateStoredValue('doctorLowCarbs')),
    ratioPeriods,
    emergencyContacts: fc.array(
      fc.record({ name: generateName(NAME_MAX_LENGTH), phone: fc.stringMatching(/^\+?\d{3,15}$/) }),
      { maxLength: 3 },
    ),
    createdAt: time,
    updatedAt: time,
  })
  .map(({ factors, ...fields }) => ({ ...fields, ...factors }))
  .filter((fields) => getTargetOrderErrors(fields).length === 0);

const profiles = fc.oneof(
  profile.map((fields) => [{ ...fields, name: '' }]),
  fc.uniqueArray(profile, {
    minLength: 1,
    maxLength: 3,
    comparator: (first, second) => first.id === second.id || isSameName(first.name, second.name),
  }),
);

const reading = fc.oneof(
  generateStoredValue('glucose').map((glucoseMgdl) => ({ glucoseMgdl, meterLimit: null })),
  fc.constantFrom('LO', 'HI', null).map((meterLimit) => ({ glucoseMgdl: null, meterLimit })),
);

const insulin = fc.oneof(
  fc.constantFrom('rapid', 'basal').chain((insulinKind) =>
    generateStoredValue(`${insulinKind}Insulin`).map((insulinUnits) => ({
      insulinUnits,
      insulinKind,
    })),
  ),
  fc.constant({ insulinUnits: null, insulinKind: null }),
);

function generateEntry(profileId: Arbitrary<string>): Arbitrary<LogEntry> {
  return fc
    .record({
      id: fc.uuid(),
      profileId,
      takenAt: time,
      reading,
      carbsG: fc.option(generateStoredValue('carbs')),
      insulin,
      context: fc.constantFrom(...LOG_CONTEXTS),
      note: generateText(NOTE_MAX_LENGTH),
      createdAt: time,
      updatedAt: time,
    })
    .map(({ reading, insulin, ...fields }) => ({ ...fields, ...reading, ...insulin }))
    .filter(
      (entry) =>
        (entry.glucoseMgdl ?? entry.meterLimit ?? entry.carbsG ?? entry.insulinUnits) !== null,
    );
}

const foodItems: Arbitrary<FoodItem[]> = fc.array(
  fc
    .record({
      food: fc.constantFrom(...loadBundledFoods()),
      portion: fc.oneof(
        fc.record({
          kind: fc.constant('servings'),
          multiplier: generateTypedValue(AMOUNT_LIMITS.multiplier),
        }),
        fc.record({
          kind: fc.constant('weight'),
          weightG: generateTypedValue(AMOUNT_LIMITS.weightG),
        }),
      ),
    })
    .map(({ food, portion }) => createItem(food, portion)),
  { minLength: 1, maxLength: 4 },
);

const servingG = generateTypedValue(AMOUNT_LIMITS.servingG);

const definition: Arbitrary<UserFoodDefinition> = fc
  .oneof(
    fc.record({
      kind: fc.constant('label'),
      label: fc.record({
        basis: fc.constantFrom('perServing', 'per100G'),
        carbsG: generateTypedValue(AMOUNT_LIMITS.labelCarbsG),
        servingG,
      }),
    }),
    fc.record({
      kind: fc.constant('recipe'),
      ingredients: foodItems,
      recipeYield: fc.oneof(
        fc.record({
          kind: fc.constant('servings'),
          servingCount: generateTypedValue(AMOUNT_LIMITS.servingCount),
        }),
        fc.record({
          kind: fc.constant('cookedWeight'),
          cookedWeightG: generateTypedValue(AMOUNT_LIMITS.cookedWeightG),
          servingG,
        }),
      ),
    }),
  )
  .filter((fields) => calculateUserServing(fields).kind === 'serving');

const foodRecordFields = {
  id: fc.uuid(),
  name: generateName(FOOD_NAME_MAX_LENGTH),
  updatedAt: time,
};

/** Any data that the app's forms can store, in either glucose unit. */
export const seedArbitrary: Arbitrary<Seed> = profiles
  .chain((people) => {
    const profileId = fc.constantFrom(...people.map(({ id }) => id));
    return fc.record({
      settings: fc.record({
        unitPref: fc.constantFrom(...GLUCOSE_UNITS),
        exchangeGrams: generateStoredValue('exchangeGrams'),
        activeProfileId: profileId,
      }),
      profiles: fc.constant(people),
      entries: generateRecords(generateEntry(profileId)),
      rows: fc.record({
        userFoods: generateRecords(
          fc.record({
            ...foodRecordFields,
            category: fc.constant('snacks'),
            servingLabel: generateText(SERVING_LABEL_MAX_LENGTH),
            definition,
          }),
        ),
        savedMeals: generateRecords(fc.record({ ...foodRecordFields, items: foodItems })),
        favoriteFoods: generateRecords(fc.record({ id: fc.uuid(), updatedAt: time })),
        bookmarks: fc.uniqueArray(fc.uuid()).map((ids) => ids.map((articleId) => ({ articleId }))),
      }),
    });
  })
  // fast-check also makes objects without a prototype, which Drizzle cannot insert.
  .map((seed) => structuredClone(seed));
