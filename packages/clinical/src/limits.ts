/** Selects the conversion and the displayed decimals of a quantity; see units.ts. */
export type Scale = 'glucose' | 'isf' | 'raiseFactor' | 'plain';

type Limit = { min: number; max: number; scale: Scale; defaultValue?: number };

/** Inclusive ranges, in mg/dL for every scale except 'plain'. Sources: docs/dose-rules.md. */
export const LIMITS = {
  glucose: { min: 20, max: 600, scale: 'glucose' },
  tdd: { min: 1, max: 300, scale: 'plain' },
  carbRatio: { min: 1, max: 500, scale: 'plain' },
  isf: { min: 5, max: 1800, scale: 'isf' },
  raiseFactor: { min: 0.5, max: 50, scale: 'raiseFactor' },
  targetLow: { min: 70, max: 100, scale: 'glucose', defaultValue: 70 },
  targetDefault: { min: 80, max: 200, scale: 'glucose', defaultValue: 120 },
  targetHigh: { min: 120, max: 250, scale: 'glucose', defaultValue: 180 },
  carbs: { min: 0, max: 500, scale: 'plain' },
  rapidInsulin: { min: 0.01, max: 100, scale: 'plain' },
  basalInsulin: { min: 0.01, max: 200, scale: 'plain' },
  activeInsulin: { min: 0, max: 100, scale: 'plain' },
  /** The amount given for a calculated dose, where 0 means no insulin. */
  givenInsulin: { min: 0, max: 100, scale: 'plain' },
  insulinDurationHours: { min: 3, max: 6, scale: 'plain', defaultValue: 5 },
  doctorLowCarbs: { min: 2, max: 30, scale: 'plain' },
  exchangeGrams: { min: 5, max: 20, scale: 'plain', defaultValue: 15 },
} as const satisfies Record<string, Limit>;

export type QuantityName = keyof typeof LIMITS;

export const DOSE_INCREMENTS = [0.5, 1] as const;
export type DoseIncrement = (typeof DOSE_INCREMENTS)[number];
export const DEFAULT_DOSE_INCREMENT: DoseIncrement = 0.5;

export const THRESHOLDS = {
  severeLowMgdl: 54,
  ketoneCheckMgdl: 250,
  glucoseExpiryMinutes: 10,
  carbsExpiryMinutes: 60,
  minLowTreatmentG: 15,
  largeLowTreatmentG: 30,
  recheckMinutes: 15,
  insulinPeakMinutes: 75,
  mealDoseWindowMinutes: 30,
  largeDoseUnits: 30,
  dailyDosePercent: 40,
  usualDoseCount: 3,
  doseHistoryDays: 14,
  largeMealG: 150,
  highGlucoseMmol: 20,
  recentDoseMinutes: 60,
  recentLowMinutes: 120,
  factorChangePercent: 30,
  usualCarbRatio: { min: 3, max: 150 },
  usualIsf: { min: 10, max: 500 },
} as const;
