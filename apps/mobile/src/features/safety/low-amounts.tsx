import { calculateHouseholdEquivalents } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../data/hooks';
import { selectActiveProfile } from '../../data/profile/selectors';
import { useTranslation } from '../../i18n';
import { Text } from '../../ui';

/** From BC Children's Hospital's table by body weight. */
const WEIGHT_BANDS = [
  { name: 'small', carbsG: 5 },
  { name: 'medium', carbsG: 10 },
  { name: 'large', carbsG: 15 },
] as const;

/** Shows the doctor's amount alone where the profile has one, so that there is nothing to choose. */
export function LowAmounts(): ReactNode {
  const { t } = useTranslation();
  const { doctorLowCarbsG } = useAppSelector(selectActiveProfile);

  if (doctorLowCarbsG !== null) {
    return <AmountRow label={t('safety.low.amounts.doctor')} carbsG={doctorLowCarbsG} />;
  }
  return (
    <View className="gap-1">
      {WEIGHT_BANDS.map(({ name, carbsG }) => (
        <AmountRow key={name} label={t(`safety.low.amounts.${name}`)} carbsG={carbsG} />
      ))}
      <Text size="label" color="textSecondary" className="mt-1">
        {t('safety.low.amounts.note')}
      </Text>
    </View>
  );
}

function AmountRow({ label, carbsG }: { label: string; carbsG: number }): ReactNode {
  const { t } = useTranslation();
  const { sugarTeaspoons } = calculateHouseholdEquivalents(carbsG);
  return (
    <View
      accessible
      className="flex-row items-center gap-2 rounded-input bg-background px-3 py-1.5"
    >
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        <Text size="label" color="textSecondary">
          {t('safety.low.amounts.teaspoons', { count: sugarTeaspoons })}
        </Text>
      </View>
      <View className="items-end">
        <Text isMono size="figure" weight="semibold" color="low">
          {carbsG}
        </Text>
        <Text size="caption" color="textSecondary">
          {t('safety.low.amounts.grams')}
        </Text>
      </View>
    </View>
  );
}
