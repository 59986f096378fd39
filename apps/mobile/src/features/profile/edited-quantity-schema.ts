import {
  convertToDisplayValue,
  convertToStoredValue,
  type GlucoseUnit,
  type QuantityName,
} from '@miqdar/clinical';
import { pipe, transform, type ZodMiniType } from 'zod/mini';
import { createQuantitySchema } from '../../components/quantity-schema';
import type { Translate } from '../../i18n';

/** A field that still shows the rounded `savedValue` gives back the unrounded one. */
export function createEditedQuantitySchema(
  name: QuantityName,
  savedValue: number | null,
  unit: GlucoseUnit,
  t: Translate,
): ZodMiniType<number, string> {
  const schema = createQuantitySchema(name, unit, t);
  if (savedValue === null) return schema;
  const displayedValue = convertToStoredValue(
    name,
    convertToDisplayValue(name, savedValue, unit),
    unit,
  );
  return pipe(
    schema,
    transform((value) => (value === displayedValue ? savedValue : value)),
  );
}
