import {
  getFactorConfirmationReasons,
  type FactorConfirmationReason,
  type ProfileFactors,
} from '@miqdar/clinical';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getFactorUnit } from '../../../components/factor-text';
import { getQuantityError } from '../../../components/quantity-text';
import {
  factorEditsCleared,
  factorsEdited,
  selectFactorEdits,
  selectHasFactorEdits,
  type FactorEdits,
} from '../../../data/dose-draft/factor-edits-slice';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { selectActiveProfile } from '../../../data/profile/selectors';
import { saveProfile } from '../../../data/profile/thunks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { useAsyncAction, useToast } from '../../../ui';
import { useDelayedError, type TypedField } from '../use-delayed-error';
import { canSaveFactors, evaluateFactors, type FactorFieldName } from './evaluate-factors';

export type FactorsForm = {
  fields: Record<FactorFieldName, TypedField>;
  /** Null while any field is invalid. */
  factors: ProfileFactors | null;
  isEdited: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  dialog: {
    reasons: FactorConfirmationReason[];
    onConfirm: () => void;
    onCancel: () => void;
  } | null;
  clearOverrides: () => void;
  discardEdits: () => void;
  submitFactors: () => void;
};

export function useFactorsForm(): FactorsForm {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const profile = useAppSelector(selectActiveProfile);
  const unit = useAppSelector(selectGlucoseUnit);
  const edits = useAppSelector(selectFactorEdits);
  const isEdited = useAppSelector(selectHasFactorEdits);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const { inputs, factors } = evaluateFactors(profile, edits, unit);
  const reasons = factors === null ? [] : getFactorConfirmationReasons(profile, factors);

  const saveAction = useAsyncAction(async (newFactors: ProfileFactors) => {
    setIsConfirming(false);
    await dispatch(saveProfile(profile.id, newFactors));
    discardEdits();
    showSuccess(t('factors.saved'));
    const isFirstSave = profile.carbRatio === null && newFactors.carbRatio !== null;
    if (isFirstSave && navigation.isFocused()) router.navigate('/calculator/meal');
  });

  function applyEdits(newEdits: FactorEdits): void {
    dispatch(factorsEdited(newEdits));
    setSubmitError(null);
  }

  function discardEdits(): void {
    dispatch(factorEditsCleared());
    Keyboard.dismiss();
  }

  function submitFactors(): void {
    if (factors === null) setSubmitError(t('factors.invalid'));
    else if (!canSaveFactors(factors)) setSubmitError(t('factors.incomplete'));
    else if (reasons.length > 0) setIsConfirming(true);
    else void saveAction.run(factors);
  }

  function createField(name: FactorFieldName): TypedField {
    const { text, parsed } = inputs[name];
    return {
      label: t(`factors.names.${name}`),
      unit: getFactorUnit(name, unit, t),
      value: text,
      error: parsed.kind === 'empty' ? undefined : getQuantityError(name, parsed, t),
      onChangeText: (newText) => applyEdits({ [name]: newText }),
    };
  }

  return {
    fields: {
      tdd: useDelayedError(createField('tdd')),
      carbRatio: useDelayedError(createField('carbRatio')),
      isf: useDelayedError(createField('isf')),
      raiseFactor: useDelayedError(createField('raiseFactor')),
    },
    factors,
    isEdited,
    isSaving: saveAction.isPending,
    errorMessage: submitError ?? (saveAction.hasFailed ? t('common.saveFailed') : null),
    dialog:
      isConfirming && factors !== null
        ? {
            reasons,
            onConfirm: () => void saveAction.run(factors),
            onCancel: () => setIsConfirming(false),
          }
        : null,
    clearOverrides: () => applyEdits({ carbRatio: '', isf: '', raiseFactor: '' }),
    discardEdits,
    submitFactors,
  };
}
