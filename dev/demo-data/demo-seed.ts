import { set, subDays } from 'date-fns';
import type { Language } from '../../apps/mobile/src/i18n/language';
import type { Seed, SeedEntry } from './seed';

const DAY_COUNT = 35;

// The lengths are coprime with the readings in a day, so that no two consecutive days repeat.
const GLUCOSE_SERIES_MGDL = [
  110, 142, 131, 168, 124, 214, 97, 152, 88, 176, 192, 139, 118, 64, 147, 263, 105, 133, 159, 121,
  188, 101, 144,
];
const CARBS_SERIES_G = [40, 60, 45, 35, 70, 50, 55];

const TEXTS = {
  ar: { name: 'ليلى', breakfast: 'الفطور', lunch: 'كشري', dinner: 'العشاء' },
  en: { name: 'Layla', breakfast: 'Breakfast', lunch: 'Koshari', dinner: 'Dinner' },
};

/** Five weeks of an invented child's log, ending at `nowMs`. */
export function createDemoSeed(nowMs: number, language: Language): Seed {
  const texts = TEXTS[language];
  const schedule = [
    { hours: 7, minutes: 10, context: 'fasting', note: texts.breakfast },
    { hours: 13, minutes: 5, context: 'preMeal', note: texts.lunch },
    { hours: 18, minutes: 30, context: 'preMeal', note: texts.dinner },
    { hours: 21, minutes: 0, context: 'bedtime', note: '' },
  ] as const;

  const entries: SeedEntry[] = [];
  for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset += 1) {
    for (const { hours, minutes, context, note } of schedule) {
      const carbsG = CARBS_SERIES_G[entries.length % CARBS_SERIES_G.length] ?? 0;
      entries.push({
        takenAt: set(subDays(nowMs, dayOffset), {
          hours,
          minutes,
          seconds: 0,
          milliseconds: 0,
        }).getTime(),
        glucoseMgdl: GLUCOSE_SERIES_MGDL[entries.length % GLUCOSE_SERIES_MGDL.length],
        context,
        note,
        ...(context === 'bedtime'
          ? { insulinUnits: 11, insulinKind: 'basal' }
          : { carbsG, insulinUnits: Math.floor(carbsG / 10) / 2, insulinKind: 'rapid' }),
      });
    }
  }

  return {
    profiles: [{ name: texts.name, tdd: 25, carbRatio: 20, isf: 72 }],
    entries: entries.filter(({ takenAt }) => takenAt <= nowMs),
  };
}
