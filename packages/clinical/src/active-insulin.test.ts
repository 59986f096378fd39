import { describe, expect, test } from 'vitest';

import {
  createClinicalEntry,
  createRapidDoseEntry,
  NOW_MS,
} from '../../../test/support/clinical-entries';
import {
  calculateActiveInsulin,
  calculateDefaultActiveInsulin,
  type DefaultActiveInsulin,
} from './active-insulin';
import type { ClinicalEntry } from './log-entries';
import { MINUTE_MS } from './time';

function calculateRemaining(minutesAgo: number, durationMinutes: number): number {
  const doses = [{ takenAtMs: NOW_MS - minutesAgo * MINUTE_MS, insulinUnits: 1 }];
  return calculateActiveInsulin({ doses, nowMs: NOW_MS, durationMinutes });
}

function calculateDefault(entries: ClinicalEntry[], correctionUnits = 0): DefaultActiveInsulin {
  return calculateDefaultActiveInsulin({
    entries,
    nowMs: NOW_MS,
    durationMinutes: 300,
    correctionUnits,
    targetLowMgdl: 70,
  });
}

describe('active insulin curve', () => {
  test.each([
    [180, [0.688, 0.211, 0, 0]],
    [240, [0.737, 0.342, 0.081, 0]],
    [300, [0.764, 0.411, 0.159, 0.033]],
    [360, [0.779, 0.45, 0.208, 0.073]],
  ])('matches the reference values for a duration of %s minutes', (durationMinutes, expected) => {
    const remaining = [60, 120, 180, 240].map((minutesAgo) =>
      calculateRemaining(minutesAgo, durationMinutes),
    );

    expect(remaining).toEqual(expected.map((fraction) => expect.closeTo(fraction, 3)));
  });

  test.each([
    [-5, 1],
    [0, 1],
    [300, 0],
    [301, 0],
    [3000, 0],
  ])('a dose from %s minutes ago has a remaining fraction of %s', (minutesAgo, expected) => {
    expect(calculateRemaining(minutesAgo, 300)).toBe(expected);
  });

  test.each([180, 256, 150 + 75 * Math.SQRT2, 300, 360])(
    'decreases every minute over a duration of %s minutes',
    (durationMinutes) => {
      for (let minutesAgo = 1; minutesAgo <= durationMinutes; minutesAgo += 1) {
        expect(calculateRemaining(minutesAgo, durationMinutes)).toBeLessThan(
          calculateRemaining(minutesAgo - 1, durationMinutes),
        );
      }
    },
  );

  test.each([179, 361, NaN])('throws for a duration of %s minutes', (durationMinutes) => {
    expect(() => calculateRemaining(60, durationMinutes)).toThrow(RangeError);
  });

  test('sums every rapid dose', () => {
    const entries = [createRapidDoseEntry(60, 2), createRapidDoseEntry(120, 3)];

    expect(calculateDefault(entries).fullUnits).toBeCloseTo(2 * 0.764 + 3 * 0.411, 2);
  });

  test('never counts a basal dose', () => {
    const entries = [createClinicalEntry(10, { insulinUnits: 12, insulinKind: 'basal' })];

    expect(calculateDefault(entries)).toEqual({ defaultUnits: 0, fullUnits: 0 });
  });
});

describe('active insulin prefill', () => {
  const mealDose = { ...createRapidDoseEntry(0, 3), carbsG: 60 };

  test('counts a dose without carbs in full', () => {
    expect(calculateDefault([createRapidDoseEntry(0, 2)]).defaultUnits).toBe(2);
  });

  test.each([
    [0, 0],
    [2.5, 2.5],
    [3, 3],
    [3.5, 3],
  ])('with a correction of %s counts %s of a 3-unit meal dose', (correctionUnits, defaultUnits) => {
    expect(calculateDefault([mealDose], correctionUnits)).toEqual({ defaultUnits, fullUnits: 3 });
  });

  test.each([
    [-31, 0.764],
    [-30, 0],
    [29, 0],
    [30, 0],
    [31, 0.764],
  ])('with carbs %s minutes before a 1-unit dose counts %s', (offsetMinutes, expected) => {
    const entries = [
      createRapidDoseEntry(60, 1),
      createClinicalEntry(60 + offsetMinutes, { carbsG: 20 }),
    ];

    expect(calculateDefault(entries).defaultUnits).toBeCloseTo(expected, 3);
  });

  test('adds a full correction dose to the limited meal dose', () => {
    const entries = [mealDose, createRapidDoseEntry(60, 1)];

    expect(calculateDefault(entries, 1).defaultUnits).toBeCloseTo(1.764, 3);
  });

  test('finds the carbs of a dose whose action has almost ended', () => {
    const entries = [createClinicalEntry(305, { carbsG: 40 }), createRapidDoseEntry(275, 4)];

    expect(calculateDefault(entries).defaultUnits).toBe(0);
  });

  test('ignores a remainder that would be displayed as 0', () => {
    expect(calculateDefault([createRapidDoseEntry(290, 2)]).defaultUnits).toBe(0);
  });

  test('does not treat 0 g as food', () => {
    expect(calculateDefault([{ ...mealDose, carbsG: 0 }]).defaultUnits).toBe(3);
  });

  test('does not treat carbs logged just after a low as food that a dose covered', () => {
    const entries = [
      createRapidDoseEntry(60, 1),
      createClinicalEntry(40, { glucoseMgdl: 60 }),
      createClinicalEntry(35, { carbsG: 15 }),
    ];

    expect(calculateDefault(entries).defaultUnits).toBeCloseTo(0.764, 3);
  });

  test('does not treat carbs taken for a low as food that a dose covered', () => {
    const entries = [
      createRapidDoseEntry(60, 1),
      createClinicalEntry(35, { glucoseMgdl: 60, carbsG: 15 }),
    ];

    expect(calculateDefault(entries).defaultUnits).toBeCloseTo(0.764, 3);
  });
});
