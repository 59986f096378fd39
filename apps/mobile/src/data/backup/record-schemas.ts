import {
  DOSE_INCREMENTS,
  FACTOR_NAMES,
  getTargetOrderErrors,
  GLUCOSE_UNITS,
  isValidStoredValue,
  MINUTES_PER_HOUR,
  validateRatioPeriod,
  type QuantityName,
} from '@miqdar/clinical';
import { maxTime } from 'date-fns/constants';
import {
  array,
  enum as enumeration,
  literal,
  maxLength,
  minLength,
  nullable,
  number,
  object,
  refine,
  string,
  type ZodMiniType,
} from 'zod/mini';
import {
  LOG_CONTEXTS,
  logEntries,
  NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  type Bookmark,
  type LogEntry,
  type Profile,
} from '../../database/schema';
import { emergencyContactsSchema } from '../documents/emergency-contacts';
import type { Backup } from './backup-format';

const idSchema = string().check(minLength(1));
const nameSchema = string().check(maxLength(NAME_MAX_LENGTH));

export const timeSchema = number().check(refine((timeMs) => Math.abs(timeMs) <= maxTime));

function createStoredValueSchema(name: QuantityName): ZodMiniType<number> {
  return number().check(refine((value) => isValidStoredValue(name, value)));
}

const ratioPeriodsSchema = array(
  object({
    id: idSchema,
    name: nameSchema,
    startMinute: number(),
    endMinute: number(),
    carbRatio: number(),
    isf: number(),
  }),
).check(
  refine((periods) => new Set(periods.map(({ id }) => id)).size === periods.length),
  refine((periods) => periods.every((period) => validateRatioPeriod(period, periods) === null)),
);

export const profileSchema: ZodMiniType<Profile> = object({
  id: idSchema,
  name: nameSchema,
  tdd: nullable(createStoredValueSchema('tdd')),
  carbRatio: nullable(createStoredValueSchema('carbRatio')),
  isf: nullable(createStoredValueSchema('isf')),
  raiseFactor: nullable(createStoredValueSchema('raiseFactor')),
  typedFactorNames: array(enumeration(FACTOR_NAMES)),
  targetLow: createStoredValueSchema('targetLow'),
  targetDefault: createStoredValueSchema('targetDefault'),
  targetHigh: createStoredValueSchema('targetHigh'),
  doseIncrementUnits: literal(DOSE_INCREMENTS),
  insulinDurationMinutes: number().check(
    refine((minutes) => isValidStoredValue('insulinDurationHours', minutes / MINUTES_PER_HOUR)),
  ),
  doctorLowCarbsG: nullable(createStoredValueSchema('doctorLowCarbs')),
  ratioPeriods: ratioPeriodsSchema,
  emergencyContacts: emergencyContactsSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
}).check(
  refine((profile) => getTargetOrderErrors(profile).length === 0, { path: ['targetDefault'] }),
);

export const entrySchema: ZodMiniType<LogEntry> = object({
  id: idSchema,
  profileId: string(),
  takenAt: timeSchema,
  glucoseMgdl: nullable(createStoredValueSchema('glucose')),
  meterLimit: nullable(enumeration(logEntries.meterLimit.enumValues)),
  carbsG: nullable(createStoredValueSchema('carbs')),
  insulinUnits: nullable(number()),
  insulinKind: nullable(enumeration(logEntries.insulinKind.enumValues)),
  context: enumeration(LOG_CONTEXTS),
  note: string().check(maxLength(NOTE_MAX_LENGTH)),
  createdAt: timeSchema,
  updatedAt: timeSchema,
}).check(
  refine(hasValidInsulin, { path: ['insulinUnits'] }),
  refine((entry) => entry.glucoseMgdl === null || entry.meterLimit === null, {
    path: ['glucoseMgdl'],
  }),
  refine(
    (entry) =>
      (entry.glucoseMgdl ?? entry.meterLimit ?? entry.carbsG ?? entry.insulinUnits) !== null,
  ),
);

export const bookmarkSchema: ZodMiniType<Bookmark> = object({ articleId: idSchema });

export const settingsSchema: ZodMiniType<Backup['settings']> = object({
  unitPref: enumeration(GLUCOSE_UNITS),
  exchangeGrams: createStoredValueSchema('exchangeGrams'),
  activeProfileId: idSchema,
});

function hasValidInsulin({ insulinUnits, insulinKind }: LogEntry): boolean {
  if (insulinUnits === null) return insulinKind === null;
  return insulinKind !== null && isValidStoredValue(`${insulinKind}Insulin`, insulinUnits);
}
