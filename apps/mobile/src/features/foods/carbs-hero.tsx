import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatGrams, MISSING_VALUE } from '../../components/quantity-text';
import { useAppSelector } from '../../data/hooks';
import { selectExchangeGrams } from '../../data/settings/slice';
import { useTranslation } from '../../i18n';
import { HeroCard, Text, useAnnouncement } from '../../ui';
import { formatPoints } from './food-text';

type CarbsHeroProps = { label: string; carbsG: number | null };

export function CarbsHero({ label, carbsG }: CarbsHeroProps): ReactNode {
  const { t } = useTranslation();
  const exchangeGrams = useAppSelector(selectExchangeGrams);
  const points = carbsG === null ? MISSING_VALUE : formatPoints(carbsG, exchangeGrams);
  const summary =
    carbsG === null
      ? undefined
      : `${label} ${formatGrams(carbsG, t)}. ${t('foods.exchangePoints')} ${points}`;
  useAnnouncement(summary);

  return (
    <HeroCard accessible role="group" aria-label={summary} className="flex-row flex-wrap gap-gap">
      <View className="grow items-start">
        <Text size="label" color="onHeroSecondary">
          {label}
        </Text>
        <View className="flex-row items-baseline gap-1">
          <Text size="display" weight="semibold" color="onHero" isMono>
            {carbsG ?? MISSING_VALUE}
          </Text>
          <Text color="onHero">{t('quantity.gramsSymbol')}</Text>
        </View>
      </View>
      <View className="min-w-[42%] items-start">
        <Text size="label" color="onHeroSecondary">
          {t('foods.exchangePoints')}
        </Text>
        <Text size="display" weight="semibold" color="onHero" isMono>
          {points}
        </Text>
      </View>
    </HeroCard>
  );
}
