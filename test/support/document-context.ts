import { DAY_MS, type GlucoseUnit } from '@miqdar/clinical';
import type { ExportedEntry } from '../../apps/mobile/src/data/documents/repository';
import { createProfile } from '../../apps/mobile/src/data/profile/create-profile';
import type { Profile } from '../../apps/mobile/src/database/schema';
import type { DocumentContext } from '../../apps/mobile/src/features/documents/document-context';
import { translators, type Language } from '../../apps/mobile/src/i18n';
import { FACTORS, NOW_MS } from './fixtures';

export function createDocumentContext(
  profile: Partial<Profile> = {},
  language: Language = 'en',
  unit: GlucoseUnit = 'mgdl',
): DocumentContext {
  return {
    ...translators[language],
    profile: { ...createProfile('profile-1', NOW_MS), name: 'Layla', ...FACTORS, ...profile },
    unit,
    nowMs: NOW_MS,
  };
}

/** Returns ten entries a day up to NOW_MS, oldest first, over every glucose class. */
export function createGeneratedLog(entryCount: number): ExportedEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    takenAt: NOW_MS - ((entryCount - index) * DAY_MS) / 10,
    glucoseMgdl: 45 + ((index * 37) % 300),
    meterLimit: null,
    carbsG: ((index * 173) % 1200) / 10,
    insulinUnits: 0.5 + (index % 24) / 2,
    insulinKind: index % 10 === 0 ? 'basal' : 'rapid',
    context: 'preMeal',
    note: index % 3 === 0 ? 'كشري وسلطة, after school' : '',
  }));
}
