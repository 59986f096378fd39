import { validateRatioPeriod, type GlucoseUnit, type RatioPeriod } from '@miqdar/clinical';
import { number, object, string, superRefine, type ZodMiniType } from 'zod/mini';
import { createNameSchema } from '../../data/profile/name-schema';
import { isolateText, type Translate } from '../../i18n';
import { createEditedQuantitySchema } from './edited-quantity-schema';

export type RatioPeriodValues = Omit<RatioPeriod, 'carbRatio' | 'isf'> & {
  carbRatio: string;
  isf: string;
};

type SchemaOptions = {
  initialFactors: { carbRatio: number | null; isf: number | null };
  savedPeriods: RatioPeriod[];
  unit: GlucoseUnit;
  t: Translate;
};

export function createRatioPeriodSchema({
  initialFactors,
  savedPeriods,
  unit,
  t,
}: SchemaOptions): ZodMiniType<RatioPeriod, RatioPeriodValues> {
  return object({
    id: string(),
    name: createNameSchema(t),
    startMinute: number(),
    endMinute: number(),
    carbRatio: createEditedQuantitySchema('carbRatio', initialFactors.carbRatio, unit, t),
    isf: createEditedQuantitySchema('isf', initialFactors.isf, unit, t),
  }).check(
    superRefine((period, context) => {
      const error = validateRatioPeriod(period, savedPeriods);
      if (error === null) return;
      const message =
        error.kind === 'overlap'
          ? t('profile.periods.overlap', { name: isolateText(error.otherPeriod.name) })
          : t('profile.periods.emptyRange');
      context.addIssue({ code: 'custom', path: ['endMinute'], message });
    }),
  );
}
