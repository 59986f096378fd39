import { roundToDecimals } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatUnits } from '../../../components/quantity-text';
import { isolateLtr, useTranslation } from '../../../i18n';
import { HeroCard, HeroDivider, Text } from '../../../ui';
import type { DoseOutcome } from '../evaluate-dose';
import { formatGlucoseFormula, formatMealFormula } from '../format-formula';
import { DoctorReviewLine, getPeriodName, ResultFigure, ResultHeading } from '../result-parts';
import type { DoseSnapshot } from '../use-dose-snapshot';

type DoseCardProps = { hasMeal: boolean; snapshot: DoseSnapshot; outcome: DoseOutcome };

export function DoseCard({ hasMeal, snapshot, outcome }: DoseCardProps): ReactNode {
  const { t } = useTranslation();
  const { input, dose } = outcome;
  const title = t('calculator.dose.title');
  const correctionFormula = formatGlucoseFormula(
    { higherMgdl: input.glucoseMgdl, lowerMgdl: input.targetMgdl, factorMgdl: input.isf },
    snapshot.unit,
  );
  const correctionDetail =
    dose.correctionUnits > 0
      ? { formula: correctionFormula }
      : {
          note: t(dose.isBelowTarget ? 'calculator.dose.belowTarget' : 'calculator.dose.onTarget'),
        };

  return (
    <HeroCard className="gap-2">
      <View>
        <ResultHeading
          title={title}
          color="onHeroSecondary"
          periodName={getPeriodName(snapshot, t)}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ResultFigure
            title={title}
            value={dose.totalUnits}
            unitWord={t('quantity.unitsWord', { count: dose.totalUnits })}
            color="onHero"
          />
          <RoundingNote outcome={outcome} />
        </View>
        {hasMeal && (
          <PartRow
            label={t('calculator.dose.meal')}
            formula={formatMealFormula(input.carbsG, input.carbRatio)}
            insulinUnits={dose.mealUnits}
          />
        )}
        <PartRow
          label={t('calculator.dose.correction')}
          insulinUnits={dose.correctionUnits}
          {...correctionDetail}
        />
        <PartRow
          isSubtracted
          label={t('calculator.fields.activeInsulin')}
          insulinUnits={input.activeInsulinUnits}
        />
      </View>
      <HeroDivider />
      <DoctorReviewLine color="onHeroSecondary" />
    </HeroCard>
  );
}

function RoundingNote({ outcome: { input, dose } }: { outcome: DoseOutcome }): ReactNode {
  const { t } = useTranslation();
  // The bound keeps 2.998 from reading as "2.5, rounded down from 3".
  const maxValue = dose.totalUnits + input.doseIncrementUnits - 0.01;
  const value = roundToDecimals(Math.min(dose.unroundedTotalUnits, maxValue), 2);

  return (
    value > dose.totalUnits && (
      <View className="rounded-tile bg-onBrandOverlay px-2.5 py-1">
        <Text size="caption" color="onHero" isCentered>
          {t('calculator.dose.roundedDown', { value })}
        </Text>
      </View>
    )
  );
}

type PartRowProps = {
  label: string;
  insulinUnits: number;
  formula?: string;
  note?: string;
  isSubtracted?: boolean;
};

function PartRow({ label, insulinUnits, formula, note, isSubtracted }: PartRowProps): ReactNode {
  const { t } = useTranslation();
  const value = roundToDecimals(insulinUnits, 2);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatUnits(value, t)}`}
      accessibilityHint={formula ?? note}
      className="min-h-[23px] flex-row items-center gap-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="label" color="onHero">
          {label}
        </Text>
        <Text size="label" color="onHeroSecondary" isMono={formula !== undefined}>
          {formula ?? note}
        </Text>
      </View>
      <View className="min-w-11 items-end">
        <Text isMono weight="semibold" color="onHero">
          {isSubtracted && value > 0 ? isolateLtr(`−${value}`) : value}
        </Text>
      </View>
    </View>
  );
}
