import { formatGlucose, formatQuantity, isValidTarget, type MeterLimit } from '@miqdar/clinical';
import { getGlucoseError } from '../../components/glucose-text';
import { getQuantityError } from '../../components/quantity-text';
import {
  activeInsulinTyped,
  carbsTyped,
  glucoseChanged,
  targetTyped,
} from '../../data/dose-draft/slice';
import { useAppDispatch } from '../../data/hooks';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import type { DoseInputs } from './evaluate-dose';
import { useDelayedError, type TypedField } from './use-delayed-error';
import type { DoseSnapshot } from './use-dose-snapshot';

export type DoseFields = Record<'glucose' | 'carbs' | 'target' | 'activeInsulin', TypedField> & {
  meterLimit: { value: MeterLimit | null; onChange: (meterLimit: MeterLimit | null) => void };
};

/** Returns the props that bind each field of the dose form to the draft. */
export function useDoseFields(
  { draft, profile, unit }: DoseSnapshot,
  inputs: DoseInputs,
): DoseFields {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  const dispatch = useAppDispatch();
  const glucoseUnitLabel = t(`glucose.units.${unit}`);
  const isTargetTooLow =
    inputs.target.kind === 'valid' && !isValidTarget(inputs.target.value, profile.targetLow);

  return {
    meterLimit: {
      value: draft.meterLimit,
      onChange: (meterLimit) =>
        dispatch(glucoseChanged({ text: '', meterLimit, nowMs: getNowMs() })),
    },
    glucose: useDelayedError({
      label: t('calculator.fields.glucose'),
      unit: glucoseUnitLabel,
      value: draft.glucoseText,
      error: getGlucoseError(inputs.glucose, unit, t),
      onChangeText: (text) =>
        dispatch(glucoseChanged({ text, meterLimit: null, nowMs: getNowMs() })),
    }),
    carbs: useDelayedError({
      label: t('calculator.fields.carbs'),
      unit: t('quantity.gramsSymbol'),
      value: draft.carbsText,
      error: inputs.carbs.kind === 'empty' ? undefined : getQuantityError('carbs', inputs.carbs, t),
      onChangeText: (text) => dispatch(carbsTyped(text)),
    }),
    target: useDelayedError({
      label: t('calculator.fields.target'),
      unit: glucoseUnitLabel,
      value: draft.targetText ?? formatGlucose(profile.targetDefault, unit),
      error: isTargetTooLow
        ? t('calculator.targetNotAboveLow', { targetLow: formatGlucose(profile.targetLow, unit) })
        : getQuantityError('targetDefault', inputs.target, t),
      onChangeText: (text) => dispatch(targetTyped({ text, nowMs: getNowMs() })),
    }),
    activeInsulin: useDelayedError({
      label: t('calculator.fields.activeInsulin'),
      unit: t('quantity.unitsSymbol'),
      value:
        draft.activeInsulinText ??
        formatQuantity('activeInsulin', inputs.prefill.defaultUnits, unit),
      error: getQuantityError('activeInsulin', inputs.activeInsulin, t),
      onChangeText: (text) => dispatch(activeInsulinTyped({ text, nowMs: getNowMs() })),
    }),
  };
}
