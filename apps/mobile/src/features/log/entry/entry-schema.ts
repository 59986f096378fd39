import {
  formatGlucose,
  isAllowedEntryTime,
  parseGlucose,
  parseQuantity,
  roundToDecimals,
  type GlucoseUnit,
  type QuantityName,
} from '@miqdar/clinical';
import { isBlank } from '@miqdar/text';
import { custom, pipe, transform, type ZodMiniType } from 'zod/mini';
import { getGlucoseError } from '../../../components/glucose-text';
import { getQuantityError } from '../../../components/quantity-text';
import type { EntryFields } from '../../../data/log/thunks';
import { NOTE_MAX_LENGTH } from '../../../database/schema';
import type { Translate } from '../../../i18n';

/** The form's state. Quantities are the text as typed. */
export type EntryValues = Pick<EntryFields, 'meterLimit' | 'insulinKind' | 'context' | 'note'> & {
  glucose: string;
  carbs: string;
  insulin: string;
  /** Null stands for the current time. */
  takenAt: number | null;
};

export const EMPTY_VALUES: EntryValues = {
  glucose: '',
  meterLimit: null,
  carbs: '',
  insulin: '',
  insulinKind: null,
  takenAt: null,
  context: 'other',
  note: '',
};

export function getEntryValues(entry: EntryFields, unit: GlucoseUnit): EntryValues {
  const { glucoseMgdl, carbsG, insulinUnits } = entry;
  return {
    glucose: glucoseMgdl === null ? '' : formatGlucose(glucoseMgdl, unit),
    meterLimit: entry.meterLimit,
    carbs: carbsG === null ? '' : String(roundToDecimals(carbsG, 2)),
    insulin: insulinUnits === null ? '' : String(roundToDecimals(insulinUnits, 2)),
    insulinKind: entry.insulinKind,
    takenAt: entry.takenAt,
    context: entry.context,
    note: entry.note,
  };
}

type SchemaOptions = {
  /** The entry being edited, whose unedited quantities keep their unrounded values. */
  entry: EntryFields | null;
  unit: GlucoseUnit;
  t: Translate;
  getNowMs: () => number;
};

type ReportError = (name: keyof EntryValues, message: string | undefined) => void;

export function createEntrySchema(options: SchemaOptions): ZodMiniType<EntryFields, EntryValues> {
  return pipe(
    custom<EntryValues>(),
    transform((values, { issues }) => {
      const fields = parseValues(values, options, (name, message) => {
        if (message) issues.push({ code: 'custom', path: [name], input: values[name], message });
      });
      return { ...fields, ...getUneditedQuantities(values, options) };
    }),
  );
}

function parseValues(
  values: EntryValues,
  { unit, t, getNowMs }: SchemaOptions,
  reportError: ReportError,
): EntryFields {
  const { meterLimit, insulinKind, context } = values;

  function parseAmount(name: 'carbs' | 'insulin', quantityName: QuantityName): number | null {
    const parsed = parseQuantity(quantityName, values[name], unit);
    if (parsed.kind !== 'empty') reportError(name, getQuantityError(quantityName, parsed, t));
    return parsed.kind === 'valid' ? parsed.value : null;
  }

  if (meterLimit === null && [values.glucose, values.carbs, values.insulin].every(isBlank)) {
    reportError('glucose', t('log.entry.errors.empty'));
  }

  const glucose = parseGlucose(values.glucose, unit);
  reportError('glucose', getGlucoseError(glucose, unit, t));

  const hasInsulin = !isBlank(values.insulin);
  if (hasInsulin && insulinKind === null) {
    reportError('insulinKind', t('log.entry.errors.insulinKind'));
  }

  const takenAt = values.takenAt ?? getNowMs();
  if (!isAllowedEntryTime(takenAt, getNowMs())) {
    reportError('takenAt', t('log.entry.errors.futureTime'));
  }

  const note = values.note.trim();
  if (note.length > NOTE_MAX_LENGTH) {
    const lengths = { max: NOTE_MAX_LENGTH, length: note.length };
    reportError('note', t('log.entry.errors.noteTooLong', lengths));
  }

  return {
    takenAt,
    glucoseMgdl: glucose.kind === 'valid' ? glucose.glucoseMgdl : null,
    meterLimit,
    carbsG: parseAmount('carbs', 'carbs'),
    insulinUnits: parseAmount('insulin', insulinKind === 'rapid' ? 'rapidInsulin' : 'basalInsulin'),
    insulinKind: hasInsulin ? insulinKind : null,
    context,
    note,
  };
}

function getUneditedQuantities(
  values: EntryValues,
  { entry, unit }: SchemaOptions,
): Partial<EntryFields> {
  if (entry === null) return {};
  const initialValues = getEntryValues(entry, unit);
  return {
    ...(values.glucose === initialValues.glucose && { glucoseMgdl: entry.glucoseMgdl }),
    ...(values.carbs === initialValues.carbs && { carbsG: entry.carbsG }),
    ...(values.insulin === initialValues.insulin && { insulinUnits: entry.insulinUnits }),
  };
}
