import { zodResolver } from '@hookform/resolvers/zod';
import { formatGlucose, GLUCOSE_UNITS, type GlucoseUnit } from '@miqdar/clinical';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'zod/mini';
import { createQuantitySchema } from '../../components/quantity-schema';
import type { UnitSettings } from '../../database/schema';
import { translators, useTranslation } from '../../i18n';
import { Button, Card, Icon, NumberField, Text, Touchable, useFormField } from '../../ui';
import { StepScreen } from './step-screen';

const SAMPLE_GLUCOSE_MGDL = 115;

type UnitsStepProps = {
  initialChoices: UnitSettings;
  onBack: () => void;
  onContinue: (choices: UnitSettings) => void;
};

export function UnitsStep({ initialChoices, onBack, onContinue }: UnitsStepProps): ReactNode {
  const { t } = useTranslation();
  const [unitPref, setUnitPref] = useState(initialChoices.unitPref);
  const { control, handleSubmit } = useForm({
    defaultValues: { exchangeGrams: String(initialChoices.exchangeGrams) },
    resolver: zodResolver(
      object({ exchangeGrams: createQuantitySchema('exchangeGrams', unitPref, t) }),
    ),
  });
  const exchangeGramsField = useFormField(control, 'exchangeGrams');
  const submitChoices = handleSubmit(({ exchangeGrams }) =>
    onContinue({ unitPref, exchangeGrams }),
  );

  return (
    <StepScreen
      title={t('onboarding.units.title')}
      stepNumber={2}
      onBack={onBack}
      footer={<Button label={t('common.continue')} onPress={submitChoices} />}
    >
      <Text size="subheading" weight="semibold" className="mt-2">
        {t('onboarding.units.question')}
      </Text>
      <View role="radiogroup" aria-label={t('glucose.unitLabel')} className="flex-row gap-gap">
        {GLUCOSE_UNITS.map((unit) => (
          <UnitOption
            key={unit}
            unit={unit}
            isSelected={unit === unitPref}
            onPress={() => setUnitPref(unit)}
          />
        ))}
      </View>
      <Card className="mt-2">
        <NumberField
          label={t('quantity.exchangeGrams')}
          hint={t('quantity.exchangeGramsHint')}
          unit={t('quantity.gramsSymbol')}
          {...exchangeGramsField}
        />
      </Card>
    </StepScreen>
  );
}

type UnitOptionProps = { unit: GlucoseUnit; isSelected: boolean; onPress: () => void };

function UnitOption({ unit, isSelected, onPress }: UnitOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-label={t(`glucose.units.${unit}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center rounded-card border-2 bg-surface px-2 py-card',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <View
        className={clsx(
          'w-[104px] items-center gap-3 rounded-sheet p-2.5 pb-3.5',
          isSelected ? 'bg-primary' : 'bg-neutralContainer',
        )}
      >
        <View className="items-center self-stretch rounded-card bg-surface py-3">
          <Text size="title" weight="semibold" isMono>
            {formatGlucose(SAMPLE_GLUCOSE_MGDL, unit)}
          </Text>
          <Text size="caption" color="textSecondary" isMono>
            {translators.en.t(`glucose.units.${unit}`)}
          </Text>
        </View>
        <View className="h-7 w-7 items-center justify-center rounded-pill bg-surface">
          {isSelected && <Icon name="check" size={18} />}
        </View>
      </View>
      <View className="mb-2 h-5 w-3.5 rounded-b-checkbox bg-border" />
      <Text weight="bold" isCentered>
        {t(`glucose.units.${unit}`)}
      </Text>
      <Text size="caption" color="textSecondary" isCentered>
        {t(`onboarding.units.${unit}`)}
      </Text>
    </Touchable>
  );
}
