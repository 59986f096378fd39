import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { HeroCard, Icon, Text, Touchable } from '../../ui';
import { MEAL_EXAMPLE } from './dose-examples';

export function WorkedExampleCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.navigate('/how-to/meal')}>
      <HeroCard className="gap-gap">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text size="label" color="onHeroSecondary">
              {t('guide.meal.summary')}
            </Text>
            <Text size="heading" weight="bold" color="onHero">
              {t('guide.featured.title')}
            </Text>
          </View>
          <Icon name="chevronForward" color="onHero" size={18} />
        </View>
        <View className="flex-row items-center gap-1.5">
          <Term label={t('calculator.dose.meal')} insulinUnits={MEAL_EXAMPLE.mealUnits} />
          <Text isMono color="onHero">
            +
          </Text>
          <Term
            label={t('calculator.dose.correction')}
            insulinUnits={MEAL_EXAMPLE.correctionUnits}
          />
          <Text isMono color="onHero">
            =
          </Text>
          <Term label={t('guide.featured.total')} insulinUnits={MEAL_EXAMPLE.totalUnits} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

function Term({ label, insulinUnits }: { label: string; insulinUnits: number }): ReactNode {
  return (
    <View className="flex-1 items-center rounded-input bg-onBrandOverlay py-2">
      <Text isMono size="figure" weight="semibold" color="onHero">
        {insulinUnits}
      </Text>
      <Text size="caption" color="onHero" isCentered>
        {label}
      </Text>
    </View>
  );
}
