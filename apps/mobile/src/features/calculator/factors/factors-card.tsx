import {
  FACTOR_NAMES,
  formatQuantity,
  getOverriddenFactorNames,
  resolveRaiseFactor,
  type FactorName,
  type ProfileFactors,
} from '@miqdar/clinical';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeFactor, getFactorUnit } from '../../../components/factor-text';
import { MISSING_VALUE } from '../../../components/quantity-text';
import { useAppSelector } from '../../../data/hooks';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { HeroCard, HeroDivider, Text } from '../../../ui';
import { DoctorReviewLine, ResultHeading } from '../result-parts';

type FactorsCardProps = { factors: ProfileFactors | null; isEdited: boolean };

export function FactorsCard({ factors, isEdited }: FactorsCardProps): ReactNode {
  const { t } = useTranslation();
  const values = factors && { ...factors, raiseFactor: resolveRaiseFactor(factors) };
  // Without a daily dose every factor is typed, so the label would distinguish nothing.
  const overriddenNames =
    factors === null || factors.tdd === null ? [] : getOverriddenFactorNames(factors);
  const title = t(isEdited ? 'factors.unsavedTitle' : 'factors.resultTitle');

  return (
    <HeroCard className="gap-2">
      <ResultHeading title={title} color="onHeroSecondary" periodName={null} />
      {FACTOR_NAMES.map((name) => (
        <Fragment key={name}>
          <FactorRow
            name={name}
            value={values?.[name] ?? null}
            isOverridden={overriddenNames.includes(name)}
          />
          <HeroDivider />
        </Fragment>
      ))}
      <DoctorReviewLine color="onHeroSecondary" />
    </HeroCard>
  );
}

type FactorRowProps = { name: FactorName; value: number | null; isOverridden: boolean };

function FactorRow({ name, value, isOverridden }: FactorRowProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const label = t(`factors.names.${name}`);
  const unitLabel = getFactorUnit(name, unit, t);
  const valueText = value === null ? null : formatQuantity(name, value, unit);
  const meaning = value === null ? t('factors.missing') : describeFactor(name, value, unit, t);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText === null ? meaning : `${valueText} ${unitLabel}`}`}
      accessibilityHint={meaning}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1">
        <Text weight="semibold" color="onHero">
          {label}
        </Text>
        <Text size="caption" color="onHeroSecondary">
          {isOverridden ? `${t('factors.setByHand')} · ${meaning}` : meaning}
        </Text>
      </View>
      <View className="items-end">
        <Text isMono size="title" weight="semibold" color="onHero">
          {valueText ?? MISSING_VALUE}
        </Text>
        <Text size="caption" color="onHeroSecondary">
          {unitLabel}
        </Text>
      </View>
    </View>
  );
}
