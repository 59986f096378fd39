import { parseQuantity, type RatioPeriod } from '@miqdar/clinical';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FactorConfirmDialog } from '../../components/factor-confirm-dialog';
import { describeFactor, getFactorUnit } from '../../components/factor-text';
import { ProfileNameBadge } from '../../components/profile-name-badge';
import { useAppSelector } from '../../data/hooks';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { convertMinuteOfDayToMs, getMinuteOfDay, isolateText, useTranslation } from '../../i18n';
import {
  Button,
  Card,
  DateTimeField,
  DeleteDialog,
  navigateBack,
  NumberField,
  SaveButton,
  Screen,
  ScreenBody,
  TextField,
  useFormField,
} from '../../ui';
import type { RatioPeriodValues } from './ratio-period-schema';
import { useRatioPeriodForm } from './use-ratio-period-form';

type ControlProps = { control: Control<RatioPeriodValues, unknown, RatioPeriod> };

export function RatioPeriodScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { control, savedPeriod, submitAction, deletePeriod, confirmation, discardDialog } =
    useRatioPeriodForm(id);
  const nameField = useFormField(control, 'name');
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const footer = (
    <SaveButton
      label={t('common.save')}
      isPending={submitAction.isPending}
      hasFailed={submitAction.hasFailed}
      onPress={submitAction.run}
    />
  );

  return (
    <Screen
      title={t(savedPeriod ? 'profile.periods.edit' : 'profile.periods.add')}
      onBack={navigateBack}
      actions={<ProfileNameBadge />}
    >
      <ScreenBody footer={footer}>
        <Card className="gap-gap">
          <TextField
            label={t('profile.periods.name')}
            placeholder={t('profile.periods.namePlaceholder')}
            {...nameField}
          />
          <TimeRangeFields control={control} />
        </Card>
        <Card className="gap-gap">
          <FactorField control={control} name="carbRatio" />
          <FactorField control={control} name="isf" />
        </Card>
        {savedPeriod && (
          <Button
            variant="danger"
            icon="trash"
            label={t('profile.periods.delete')}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )}
      </ScreenBody>

      {discardDialog}
      {confirmation && <FactorConfirmDialog {...confirmation} />}
      {savedPeriod && isDeleteDialogOpen && (
        <DeleteDialog
          title={t('profile.people.deleteTitle', { name: isolateText(savedPeriod.name) })}
          message={t('profile.periods.deleteMessage')}
          onConfirm={deletePeriod}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

function TimeRangeFields({ control }: ControlProps): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startMinute', rules: { deps: 'endMinute' } });
  const end = useController({ control, name: 'endMinute' });

  return (
    <View className="flex-row gap-gap">
      <DateTimeField
        mode="time"
        label={t('profile.periods.start')}
        valueMs={convertMinuteOfDayToMs(start.field.value)}
        onChange={(timeMs) => start.field.onChange(getMinuteOfDay(timeMs))}
        className="flex-1"
      />
      <DateTimeField
        mode="time"
        label={t('profile.periods.end')}
        hint={
          end.field.value < start.field.value ? t('profile.periods.crossesMidnight') : undefined
        }
        error={end.fieldState.error?.message}
        valueMs={convertMinuteOfDayToMs(end.field.value)}
        onChange={(timeMs) => end.field.onChange(getMinuteOfDay(timeMs))}
        className="flex-1"
      />
    </View>
  );
}

function FactorField({ control, name }: ControlProps & { name: 'carbRatio' | 'isf' }): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const field = useFormField(control, name);
  const parsed = parseQuantity(name, field.value, unit);
  return (
    <NumberField
      label={t(`factors.names.${name}`)}
      hint={parsed.kind === 'valid' ? describeFactor(name, parsed.value, unit, t) : undefined}
      unit={getFactorUnit(name, unit, t)}
      {...field}
    />
  );
}
