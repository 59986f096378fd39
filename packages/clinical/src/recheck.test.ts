import { expect, test } from 'vitest';

import { createClinicalEntry, NOW_MS } from '../../../test/support/clinical-entries';
import type { ClinicalEntry } from './log-entries';
import { getRecheckState, type RecheckState } from './recheck';
import { MINUTE_MS } from './time';

function createTreatment(minutesAgo: number): ClinicalEntry {
  return createClinicalEntry(minutesAgo, { glucoseMgdl: 60, carbsG: 17 });
}

function getState(...entries: ClinicalEntry[]): RecheckState {
  return getRecheckState({ entries, nowMs: NOW_MS, targetLowMgdl: 70 });
}

test.each([
  [0, { kind: 'waiting', remainingMs: 15 * MINUTE_MS }],
  [14, { kind: 'waiting', remainingMs: MINUTE_MS }],
  [15, { kind: 'due' }],
  [16, { kind: 'due' }],
])('%s minutes after a treatment the state is %o', (minutesAgo, expected) => {
  expect(getState(createTreatment(minutesAgo))).toMatchObject(expected);
});

test('a treated LO reading starts a recheck', () => {
  expect(getState(createClinicalEntry(1, { meterLimit: 'LO', carbsG: 28 })).kind).toBe('waiting');
});

test('a meal at an in-range reading starts no recheck', () => {
  expect(getState(createClinicalEntry(1, { glucoseMgdl: 70, carbsG: 40 })).kind).toBe('none');
});

test('a later reading ends the recheck', () => {
  const laterReading = createClinicalEntry(1, { glucoseMgdl: 95 });

  expect(getState(laterReading, createTreatment(16)).kind).toBe('none');
});

test('a later entry without a reading keeps the recheck', () => {
  expect(getState(createTreatment(16), createClinicalEntry(1, { carbsG: 15 })).kind).toBe('due');
});

test('a second treatment restarts the countdown', () => {
  const state = getState(createTreatment(5), createTreatment(20));

  expect(state).toMatchObject({ kind: 'waiting', remainingMs: 10 * MINUTE_MS });
});

test.each([
  [9, { kind: 'waiting', remainingMs: 15 * MINUTE_MS }],
  [10, { kind: 'waiting', remainingMs: 15 * MINUTE_MS }],
  [11, { kind: 'none' }],
])('carbs logged alone %s minutes after a low give the state %o', (minutesAgo, expected) => {
  const low = createClinicalEntry(minutesAgo, { glucoseMgdl: 60 });

  expect(getState(low, createClinicalEntry(0, { carbsG: 17 }))).toMatchObject(expected);
});

test('a snack after a recovered reading starts no recheck', () => {
  const recoveredReading = createClinicalEntry(2, { glucoseMgdl: 95 });
  const snack = createClinicalEntry(0, { carbsG: 15 });

  expect(getState(createTreatment(9), recoveredReading, snack).kind).toBe('none');
});
