import { formatGlucose, GLUCOSE_UNITS, LIMITS } from '@miqdar/clinical';
import { calculateExchangePoints, loadBundledFoods } from '@miqdar/food-catalog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFactor } from '../../../components/factor-text';
import { GLUCOSE_CLASS_ICONS } from '../../../components/glucose-badge';
import { getLocalizedName } from '../../../data/foods/localized-name';
import { useAppSelector } from '../../../data/hooks';
import { selectExchangeGrams, selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { Badge, Icon, Text } from '../../../ui';
import { ChartDrawing } from './drawings';
import { PreviewButton, PreviewCard, PreviewField, PreviewGlucoseField, PreviewRow } from './parts';

const COOKED_RICE_ID = 'fndds-56205008';

const EXAMPLE_READINGS = [
  { context: 'fasting', glucoseMgdl: 110, glucoseClass: 'inRange' },
  { context: 'postMeal', glucoseMgdl: 214, glucoseClass: 'high' },
] as const;

const EXAMPLE_PEOPLE = [
  { nameKey: 'guide.samples.firstChild', carbRatio: 25, isActive: true },
  { nameKey: 'guide.samples.secondChild', carbRatio: 10, isActive: false },
] as const;

export function FoodsPreview(): ReactNode {
  const { t, language } = useTranslation();
  const exchangeGrams = useAppSelector(selectExchangeGrams);
  const food = loadBundledFoods().find(({ id }) => id === COOKED_RICE_ID);
  if (food === undefined) throw new Error(`The bundled foods must include ${COOKED_RICE_ID}`);

  return (
    <>
      <PreviewCard className="flex-row items-center gap-2">
        <Icon name="search" color="textSecondary" size={16} />
        <Text size="label">{t('guide.samples.search')}</Text>
      </PreviewCard>
      <PreviewRow
        icon="riceBowl"
        title={getLocalizedName(food, language)}
        subtitle={language === 'ar' ? food.servingLabelAr : food.servingLabel}
      />
      <View className="flex-row gap-1.5">
        <PreviewField
          label={t('foods.carbs')}
          value={food.carbsG}
          unit={t('quantity.gramsSymbol')}
          size="figure"
          color="primary"
        />
        <PreviewField
          label={t('foods.exchangePoints')}
          value={calculateExchangePoints(food.carbsG, exchangeGrams).toFixed(1)}
          size="figure"
          color="primary"
        />
      </View>
      <PreviewButton icon="calculator" label={t('foods.useInMealDose')} />
    </>
  );
}

export function LogPreview(): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  return (
    <>
      <PreviewCard>
        <ChartDrawing />
      </PreviewCard>
      {EXAMPLE_READINGS.map(({ context, glucoseMgdl, glucoseClass }) => (
        <PreviewRow key={context} title={t(`log.contexts.${context}`)}>
          <Badge
            isMono
            label={formatGlucose(glucoseMgdl, unit)}
            tone={glucoseClass}
            icon={GLUCOSE_CLASS_ICONS[glucoseClass]}
          />
        </PreviewRow>
      ))}
    </>
  );
}

export function SettingsPreview(): ReactNode {
  const { t } = useTranslation();
  const selectedUnit = useAppSelector(selectGlucoseUnit);
  return (
    <>
      <PreviewCard className="gap-1 pb-2.5">
        <Text size="caption" color="textSecondary">
          {t('glucose.unitLabel')}
        </Text>
        <View className="flex-row gap-1.5">
          {GLUCOSE_UNITS.map((unit) => (
            <Badge
              key={unit}
              label={t(`glucose.units.${unit}`)}
              tone={unit === selectedUnit ? 'primary' : 'neutral'}
              icon={unit === selectedUnit ? 'check' : undefined}
            />
          ))}
        </View>
      </PreviewCard>
      <View className="flex-row gap-1.5">
        <PreviewGlucoseField
          label={t('profile.targets.targetLow')}
          glucoseMgdl={LIMITS.targetLow.defaultValue}
        />
        <PreviewGlucoseField
          label={t('profile.targets.targetHigh')}
          glucoseMgdl={LIMITS.targetHigh.defaultValue}
        />
      </View>
      <PreviewRow
        icon="syringe"
        title={t('profile.increment.label')}
        subtitle={t('profile.increment.half')}
      />
    </>
  );
}

export function PeoplePreview(): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  return (
    <>
      {EXAMPLE_PEOPLE.map(({ nameKey, carbRatio, isActive }) => (
        <PreviewRow
          key={nameKey}
          icon="person"
          title={t(nameKey)}
          subtitle={describeFactor('carbRatio', carbRatio, unit, t)}
        >
          {isActive && <Icon name="check" size={18} />}
        </PreviewRow>
      ))}
      <PreviewButton icon="plus" label={t('profile.people.add')} />
    </>
  );
}
