import {
  calculateHouseholdEquivalents,
  FACTOR_NAMES,
  formatGlucose,
  formatQuantity,
  THRESHOLDS,
} from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFactor } from '../../../components/factor-text';
import { useAppSelector } from '../../../data/hooks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { isolateLtr, useTranslation } from '../../../i18n';
import { Icon, Text } from '../../../ui';
import {
  CORRECTION_EXAMPLE,
  EXAMPLE_FACTORS,
  EXAMPLE_TARGET_MGDL,
  EXAMPLE_TDD,
  LOW_EXAMPLE,
  MEAL_EXAMPLE,
  type DoseExample,
} from '../dose-examples';
import {
  PreviewButton,
  PreviewField,
  PreviewFigure,
  PreviewGlucoseField,
  PreviewRow,
} from './parts';

export function FactorsPreview(): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  return (
    <>
      <View className="flex-row items-center gap-2 rounded-input bg-brand px-2.5 py-2">
        <Text size="label" weight="semibold" color="onBrand" className="flex-1">
          {t('factors.names.tdd')}
        </Text>
        <PreviewFigure
          value={EXAMPLE_TDD}
          unit={t('factors.units.tdd')}
          size="heading"
          color="onBrand"
        />
      </View>
      {FACTOR_NAMES.map((name) => (
        <PreviewRow
          key={name}
          title={t(`factors.names.${name}`)}
          subtitle={describeFactor(name, EXAMPLE_FACTORS[name], unit, t)}
        >
          <Text isMono size="heading" weight="semibold" color="primary">
            {formatQuantity(name, EXAMPLE_FACTORS[name], unit)}
          </Text>
        </PreviewRow>
      ))}
    </>
  );
}

export function MealPreview(): ReactNode {
  const { t } = useTranslation();
  const { glucoseMgdl, carbsG, mealUnits } = MEAL_EXAMPLE;
  return (
    <>
      <View className="flex-row gap-1.5">
        <PreviewGlucoseField label={t('calculator.fields.glucose')} glucoseMgdl={glucoseMgdl} />
        <PreviewField
          label={t('calculator.fields.carbs')}
          value={carbsG}
          unit={t('quantity.gramsSymbol')}
        />
      </View>
      <DoseResult example={MEAL_EXAMPLE}>
        <FormulaRow
          label={t('calculator.dose.meal')}
          formula={`${carbsG} ÷ ${EXAMPLE_FACTORS.carbRatio} = ${mealUnits}`}
        />
      </DoseResult>
    </>
  );
}

export function CorrectionPreview(): ReactNode {
  return (
    <>
      <GlucoseAndTarget glucoseMgdl={CORRECTION_EXAMPLE.glucoseMgdl} />
      <DoseResult example={CORRECTION_EXAMPLE} />
    </>
  );
}

export function LowPreview(): ReactNode {
  const { t } = useTranslation();
  const { glucoseMgdl, carbsG } = LOW_EXAMPLE;
  const { juiceMl } = calculateHouseholdEquivalents(carbsG);
  return (
    <>
      <GlucoseAndTarget glucoseMgdl={glucoseMgdl} />
      <View className="flex-row items-center rounded-input bg-lowContainer px-3 py-2">
        <View className="flex-1">
          <Text size="caption">{t('calculator.low.title')}</Text>
          <PreviewFigure
            value={carbsG}
            unit={t('quantity.gramsWord', { count: carbsG })}
            size="display"
            color="low"
          />
          <Text size="caption">{`${t('calculator.low.juiceAmount', { juiceMl })} ${t('calculator.low.juice')}`}</Text>
        </View>
        <Icon name="cup" color="low" size={44} />
      </View>
      <PreviewButton
        icon="timer"
        label={t('calculator.low.save', { minutes: THRESHOLDS.recheckMinutes })}
      />
    </>
  );
}

function GlucoseAndTarget({ glucoseMgdl }: { glucoseMgdl: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <PreviewGlucoseField label={t('calculator.fields.glucose')} glucoseMgdl={glucoseMgdl} />
      <PreviewGlucoseField
        label={t('calculator.fields.target')}
        glucoseMgdl={EXAMPLE_TARGET_MGDL}
      />
    </View>
  );
}

function DoseResult({
  example,
  children,
}: {
  example: DoseExample;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const { glucoseMgdl, correctionUnits, totalUnits } = example;
  const difference = `${formatGlucose(glucoseMgdl, unit)} − ${formatGlucose(EXAMPLE_TARGET_MGDL, unit)}`;
  const isf = formatQuantity('isf', EXAMPLE_FACTORS.isf, unit);

  return (
    <View className="rounded-input bg-brand px-2.5 py-2">
      <Text size="caption" color="onBrandSecondary">
        {t('calculator.dose.title')}
      </Text>
      <PreviewFigure
        value={totalUnits}
        unit={t('quantity.unitsWord', { count: totalUnits })}
        size="display"
        color="onBrand"
      />
      {children}
      <FormulaRow
        label={t('calculator.dose.correction')}
        formula={`(${difference}) ÷ ${isf} = ${correctionUnits}`}
      />
    </View>
  );
}

function FormulaRow({ label, formula }: { label: string; formula: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text size="caption" color="onBrand">
        {label}
      </Text>
      <Text isMono size="label" color="onBrand">
        {isolateLtr(formula)}
      </Text>
    </View>
  );
}
