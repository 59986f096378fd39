import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlucoseField, MeterLimitChips } from '../../components/glucose-field';
import { selectMealNote } from '../../data/dose-draft/meal-slice';
import type { DoseTab } from '../../data/dose-draft/slice';
import { useAppSelector } from '../../data/hooks';
import { useTranslation } from '../../i18n';
import { Button, Card, FieldError, NumberField, Text, useScaledWindowWidth } from '../../ui';
import { ActiveInsulinCaption } from './dose/active-insulin-caption';
import type { DoseInputs } from './evaluate-dose';
import { useDoseFields } from './use-dose-fields';
import type { DoseSnapshot } from './use-dose-snapshot';

// Scaled window widths under which "10.4" and its unit would be clipped.
const MIN_REGULAR_WIDTH = 360;
const MIN_TWO_COLUMN_WIDTH = 298;

type DoseFormProps = { tab: DoseTab; snapshot: DoseSnapshot; inputs: DoseInputs; isLow: boolean };

export function DoseForm({ tab, snapshot, inputs, isLow }: DoseFormProps): ReactNode {
  const { t } = useTranslation();
  const scaledWidth = useScaledWindowWidth();
  const fields = useDoseFields(snapshot, inputs);
  const mealNote = useAppSelector(selectMealNote);
  // The unit hints are too long for half of the card's width.
  const { error: glucoseError, ...glucoseField } = fields.glucose;

  const isDense = scaledWidth < MIN_REGULAR_WIDTH;
  const hasTwoColumns = scaledWidth >= MIN_TWO_COLUMN_WIDTH;
  const rowClassName = clsx('gap-2', hasTwoColumns && 'flex-row');
  const layoutProps = { isDense, className: clsx(hasTwoColumns && 'flex-1') };

  return (
    <Card hasPadding={false} className={clsx('gap-2 py-3', isDense ? 'px-3' : 'px-card')}>
      <View className={rowClassName}>
        <GlucoseField
          {...glucoseField}
          {...layoutProps}
          meterLimit={fields.meterLimit.value}
          isInvalid={glucoseError !== undefined}
        />
        {tab === 'meal' && <NumberField {...fields.carbs} {...layoutProps} isDisabled={isLow} />}
        {tab === 'low' && <NumberField {...fields.target} {...layoutProps} selectTextOnFocus />}
        {tab === 'correction' && (
          <View className={clsx('justify-end pb-1', layoutProps.className)}>
            <MeterLimitChips {...fields.meterLimit} />
          </View>
        )}
      </View>
      {glucoseError !== undefined && <FieldError message={glucoseError} />}
      {tab !== 'correction' && (
        <View className="flex-row flex-wrap justify-between gap-2">
          <MeterLimitChips {...fields.meterLimit} />
          {tab === 'meal' && (
            <Button
              isCompact
              variant="secondary"
              icon="bowl"
              label={t('calculator.pickFoods')}
              isDisabled={isLow}
              onPress={() => router.navigate('/foods')}
            />
          )}
        </View>
      )}
      {tab === 'meal' && !isLow && mealNote !== '' && (
        <Text size="caption" color="primary" numberOfLines={1}>
          {mealNote}
        </Text>
      )}
      {tab !== 'low' && (
        <View className={rowClassName}>
          <NumberField {...fields.target} {...layoutProps} selectTextOnFocus isDisabled={isLow} />
          <NumberField
            {...fields.activeInsulin}
            {...layoutProps}
            value={isLow ? '' : fields.activeInsulin.value}
            selectTextOnFocus
            isDisabled={isLow}
          />
        </View>
      )}
      {tab !== 'low' && !isLow && (
        <ActiveInsulinCaption snapshot={snapshot} prefill={inputs.prefill} />
      )}
    </Card>
  );
}
