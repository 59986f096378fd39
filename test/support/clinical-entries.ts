import { MINUTE_MS, type ClinicalEntry } from '@miqdar/clinical';

export const NOW_MS = Date.UTC(2027, 0, 12, 10);

export function createClinicalEntry(
  minutesAgo: number,
  fields: Partial<ClinicalEntry>,
): ClinicalEntry {
  return {
    takenAt: NOW_MS - minutesAgo * MINUTE_MS,
    glucoseMgdl: null,
    meterLimit: null,
    carbsG: null,
    insulinUnits: null,
    insulinKind: null,
    ...fields,
  };
}

export function createRapidDoseEntry(minutesAgo: number, insulinUnits: number): ClinicalEntry {
  return createClinicalEntry(minutesAgo, { insulinUnits, insulinKind: 'rapid' });
}
