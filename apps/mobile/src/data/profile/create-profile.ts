import { DEFAULT_DOSE_INCREMENT, LIMITS, MINUTES_PER_HOUR } from '@miqdar/clinical';
import type { Profile } from '../../database/schema';

export function createProfile(id: string, nowMs: number): Profile {
  return {
    id,
    name: '',
    tdd: null,
    carbRatio: null,
    isf: null,
    raiseFactor: null,
    typedFactorNames: [],
    targetLow: LIMITS.targetLow.defaultValue,
    targetDefault: LIMITS.targetDefault.defaultValue,
    targetHigh: LIMITS.targetHigh.defaultValue,
    doseIncrementUnits: DEFAULT_DOSE_INCREMENT,
    insulinDurationMinutes: LIMITS.insulinDurationHours.defaultValue * MINUTES_PER_HOUR,
    doctorLowCarbsG: null,
    ratioPeriods: [],
    emergencyContacts: [],
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
