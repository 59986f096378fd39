import { zodResolver } from '@hookform/resolvers/zod';
import { formatQuantity, getDisplayLimits, getTargetOrderErrors } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { object, refine } from 'zod/mini';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { saveProfile } from '../../data/profile/thunks';
import { selectGlucoseUnit } from '../../data/settings/slice';
import type { Profile } from '../../database/schema';
import { useTranslation } from '../../i18n';
import { FormSheet, NumberField, useFormField } from '../../ui';
import { createEditedQuantitySchema } from './edited-quantity-schema';

const TARGET_NAMES = ['targetLow', 'targetDefault', 'targetHigh'] as const;
type TargetName = (typeof TARGET_NAMES)[number];

export function TargetsSheet({
  profile,
  onClose,
}: {
  profile: Profile;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectGlucoseUnit);

  const schema = object({
    targetLow: createEditedQuantitySchema('targetLow', profile.targetLow, unit, t),
    targetDefault: createEditedQuantitySchema('targetDefault', profile.targetDefault, unit, t),
    targetHigh: createEditedQuantitySchema('targetHigh', profile.targetHigh, unit, t),
  }).check(
    refine((targets) => !getTargetOrderErrors(targets).includes('defaultNotAboveLow'), {
      path: ['targetDefault'],
      error: t('profile.targets.defaultNotAboveLow'),
    }),
    refine((targets) => !getTargetOrderErrors(targets).includes('highBelowDefault'), {
      path: ['targetHigh'],
      error: t('profile.targets.highBelowDefault'),
    }),
  );
  const form = useForm({
    defaultValues: {
      targetLow: formatQuantity('targetLow', profile.targetLow, unit),
      targetDefault: formatQuantity('targetDefault', profile.targetDefault, unit),
      targetHigh: formatQuantity('targetHigh', profile.targetHigh, unit),
    },
    resolver: zodResolver(schema),
  });

  return (
    <FormSheet
      title={t('profile.targets.title')}
      form={form}
      onSave={(targets) => dispatch(saveProfile(profile.id, targets))}
      onClose={onClose}
    >
      {TARGET_NAMES.map((name) => (
        <TargetField key={name} name={name} control={form.control} />
      ))}
    </FormSheet>
  );
}

type TargetFieldProps = {
  name: TargetName;
  control: Control<Record<TargetName, string>, unknown, Record<TargetName, number>>;
};

function TargetField({ name, control }: TargetFieldProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const field = useFormField(control, name);
  return (
    <NumberField
      label={t(`profile.targets.${name}`)}
      hint={t('profile.targets.hint', getDisplayLimits(name, unit))}
      unit={t(`glucose.units.${unit}`)}
      {...field}
    />
  );
}
