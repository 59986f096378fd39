import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatQuantity,
  getFactorConfirmationReasons,
  type FactorConfirmationReason,
  type RatioPeriod,
} from '@miqdar/clinical';
import { useState, type ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { saveProfile } from '../../data/profile/thunks';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import {
  navigateBack,
  useAsyncAction,
  useDiscardGuard,
  useToast,
  type AsyncAction,
} from '../../ui';
import { createRatioPeriodSchema, type RatioPeriodValues } from './ratio-period-schema';

const NEW_PERIOD = { name: '', startMinute: 6 * 60, endMinute: 10 * 60 };

type RatioPeriodForm = {
  control: Control<RatioPeriodValues, unknown, RatioPeriod>;
  savedPeriod: RatioPeriod | undefined;
  submitAction: AsyncAction<[]>;
  deletePeriod: () => Promise<void>;
  /** Set while a submitted period waits for the user to confirm its factors. */
  confirmation: {
    reasons: FactorConfirmationReason[];
    onConfirm: () => Promise<void>;
    onCancel: () => void;
  } | null;
  discardDialog: ReactNode;
};

export function useRatioPeriodForm(periodId: string | undefined): RatioPeriodForm {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const unit = useAppSelector(selectGlucoseUnit);
  const [unconfirmedPeriod, setUnconfirmedPeriod] = useState<RatioPeriod | null>(null);

  const savedPeriod = profile.ratioPeriods.find(({ id }) => id === periodId);
  const otherPeriods = profile.ratioPeriods.filter(({ id }) => id !== periodId);
  const { carbRatio, isf } = savedPeriod ?? profile;
  const initialFactors = { tdd: null, carbRatio, isf, raiseFactor: null };

  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      ...(savedPeriod ?? { ...NEW_PERIOD, id: createId() }),
      carbRatio: carbRatio === null ? '' : formatQuantity('carbRatio', carbRatio, unit),
      isf: isf === null ? '' : formatQuantity('isf', isf, unit),
    },
    resolver: zodResolver(
      createRatioPeriodSchema({ initialFactors, savedPeriods: otherPeriods, unit, t }),
    ),
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  function getReasons(period: RatioPeriod): FactorConfirmationReason[] {
    return getFactorConfirmationReasons(initialFactors, { ...initialFactors, ...period });
  }

  async function savePeriods(periods: RatioPeriod[]): Promise<void> {
    const ratioPeriods = [...periods].sort(
      (first, second) => first.startMinute - second.startMinute,
    );
    await dispatch(saveProfile(profile.id, { ratioPeriods }));
    setUnconfirmedPeriod(null);
    showSuccess(t('common.saved'));
    disableGuard();
    navigateBack();
  }

  const submitAction = useAsyncAction<[]>(
    handleSubmit(async (period) => {
      if (getReasons(period).length > 0) {
        setUnconfirmedPeriod(period);
      } else {
        await savePeriods([...otherPeriods, period]);
      }
    }),
  );

  return {
    control,
    savedPeriod,
    submitAction,
    deletePeriod: () => savePeriods(otherPeriods),
    confirmation: unconfirmedPeriod && {
      reasons: getReasons(unconfirmedPeriod),
      onConfirm: () => savePeriods([...otherPeriods, unconfirmedPeriod]),
      onCancel: () => setUnconfirmedPeriod(null),
    },
    discardDialog,
  };
}
