import { calculateHouseholdEquivalents, THRESHOLDS, type LowTreatmentPlan } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Card, Divider, Text, useTheme } from '../../../ui';
import { FactTile } from '../fact-tile';
import { formatGlucoseFormula } from '../format-formula';
import { DoctorReviewLine, getPeriodName, ResultFigure, ResultHeading } from '../result-parts';
import type { DoseSnapshot } from '../use-dose-snapshot';

type LowTreatmentCardProps = { snapshot: DoseSnapshot; plan: LowTreatmentPlan };

export function LowTreatmentCard({ snapshot, plan }: LowTreatmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { juiceMl, sugarTeaspoons } = calculateHouseholdEquivalents(plan.carbsG);
  const title = t(plan.isDoctorAmount ? 'calculator.low.doctorTitle' : 'calculator.low.title');
  const isCalculatedAmount = !plan.isDoctorAmount && !plan.isLargeResult;

  return (
    <Card
      hasPadding={false}
      className="gap-2 px-card py-3"
      style={{ borderWidth: 1.5, borderColor: colors.low }}
    >
      <View>
        <ResultHeading
          title={title}
          color="textSecondary"
          periodName={getPeriodName(snapshot, t)}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ResultFigure
            title={title}
            value={plan.carbsG}
            unitWord={t('quantity.gramsWord', { count: plan.carbsG })}
            color="low"
          />
          {isCalculatedAmount && <Arithmetic snapshot={snapshot} plan={plan} />}
        </View>
        {!isCalculatedAmount && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text size="label" color="textSecondary">
              {t('calculator.low.calculated', { carbsG: plan.calculatedCarbsG })}
            </Text>
            <Arithmetic snapshot={snapshot} plan={plan} />
          </View>
        )}
        {plan.isLargeResult && (
          <Text size="label" weight="semibold" color="low" className="mt-1">
            {t('calculator.low.largeResult', { carbsG: plan.carbsG })}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <FactTile
          icon="cup"
          title={t('calculator.low.juiceAmount', { juiceMl })}
          caption={t('calculator.low.juice')}
        />
        <FactTile
          icon="spoon"
          title={t('calculator.low.sugarAmount', { count: sugarTeaspoons })}
          caption={t('calculator.low.sugar')}
        />
      </View>
      <Divider />
      <DoctorReviewLine color="textSecondary" />
    </Card>
  );
}

function Arithmetic({ snapshot, plan }: LowTreatmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { targetMgdl, glucoseMgdl, raiseFactor } = plan;
  if (raiseFactor === null) {
    return (
      <View>
        <Text size="caption" weight="semibold" color="textSecondary">
          {t('calculator.missingFactors.title')}
        </Text>
        <Text size="caption" color="textSecondary">
          {t('calculator.missingFactors.lowDescription')}
        </Text>
      </View>
    );
  }

  const operands = { higherMgdl: targetMgdl, lowerMgdl: glucoseMgdl, factorMgdl: raiseFactor };
  return (
    <View className="items-end">
      <Text isMono size="label" color="textSecondary">
        {formatGlucoseFormula(operands, snapshot.unit)}
      </Text>
      {plan.isMinimumApplied && (
        <Text size="caption" color="textSecondary">
          {t('calculator.low.minimum', { carbsG: THRESHOLDS.minLowTreatmentG })}
        </Text>
      )}
    </View>
  );
}
