import { router, useNavigation } from 'expo-router';
import { Keyboard } from 'react-native';
import { saveResult, type CalculatorResult } from '../../data/dose-draft/thunks';
import { useAppDispatch } from '../../data/hooks';
import { useTranslation } from '../../i18n';
import { useAsyncAction, useToast, type AsyncAction } from '../../ui';

export function useSaveResult(): AsyncAction<[CalculatorResult]> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return useAsyncAction(async (result: CalculatorResult) => {
    const isSaved = await dispatch(saveResult(result));
    if (!isSaved) return;
    Keyboard.dismiss();
    showSuccess(t('calculator.dose.saved'));
    // A low can be saved from any tab, and its countdown is on Low treatment.
    if (result.tab === 'low' && navigation.isFocused()) router.navigate('/calculator/low');
  });
}
