import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GlucoseField, MeterLimitChips } from '../../components/glucose-field';
import { selectMealNote } from '../../data/dose-draft/meal-slice';
import type { DoseTab } from '../../data/dose-draft/slice';
import { useAppSelector } from '../../data/hooks';
import { useTranslation } from '../../i18n';
import { Button, Card, FieldError, NumberField, Text } from '../../ui';
import { ActiveInsulinCaption } from './dose/active-insulin-caption';
import type { DoseInputs } from './evaluate-dose';
import { useDoseFields } from './use-dose-fields';
import type { DoseSnapshot } from './use-dose-snapshot';

type DoseFormProps = { tab: DoseTab; snapshot: DoseSnapshot; inputs: DoseInputs; isLow: boolean };

export function DoseForm({ tab, snapshot, inputs, isLow }: DoseFormProps): ReactNode {
  const { t } = useTranslation();
  const fields = useDoseFields(snapshot, inputs);
  const mealNote = useAppSelector(selectMealNote);
  // The unit hints are too long for half of the card's width.
  const { error: glucoseError, ...glucoseField } = fields.glucose;

  return (
    <Card hasPadding={false} className="gap-2 px-card py-3">
      <View className="flex-row gap-2.5">
        <GlucoseField
          {...glucoseField}
          meterLimit={fields.meterLimit.value}
          isInvalid={glucoseError !== undefined}
          className="flex-1"
        />
        {tab === 'meal' && <NumberField {...fields.carbs} isDisabled={isLow} className="flex-1" />}
        {tab === 'low' && <NumberField {...fields.target} selectTextOnFocus className="flex-1" />}
        {tab === 'correction' && (
          <View className="flex-1 justify-end pb-1">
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
      {tab === 'meal' && mealNote !== '' && (
        <Text size="caption" color="primary" numberOfLines={2}>
          {mealNote}
        </Text>
      )}
      {tab !== 'low' && (
        <View className="flex-row gap-2.5">
          <NumberField {...fields.target} selectTextOnFocus isDisabled={isLow} className="flex-1" />
          <NumberField
            {...fields.activeInsulin}
            value={isLow ? '' : fields.activeInsulin.value}
            selectTextOnFocus
            isDisabled={isLow}
            className="flex-1"
          />
        </View>
      )}
      {tab !== 'low' && !isLow && (
        <ActiveInsulinCaption snapshot={snapshot} prefill={inputs.prefill} />
      )}
    </Card>
  );
}
