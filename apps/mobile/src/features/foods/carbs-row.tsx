import type { IconName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../data/hooks';
import { selectExchangeGrams } from '../../data/settings/slice';
import { useTranslation } from '../../i18n';
import { Icon, IconTile, Text, Touchable, useScaledWindowWidth } from '../../ui';
import { formatPoints } from './food-text';

/** Below this scaled window width, the name needs the icon's space. */
const ICON_MIN_WIDTH = 340;

type CarbsRowProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  carbsG: number;
  /** Replaces the figures, which cannot be trusted until the user has reviewed them. */
  warning?: string;
  onPress?: () => void;
};

/** The title is never truncated: its last words, such as "raw" or "no rice", decide the dose. */
export function CarbsRow({
  icon,
  title,
  subtitle,
  carbsG,
  warning,
  onPress,
}: CarbsRowProps): ReactNode {
  const scaledWidth = useScaledWindowWidth();
  const Container = onPress ? Touchable : View;
  const hasWarning = warning !== undefined;

  return (
    <Container
      onPress={onPress && (() => onPress())}
      className="flex-row items-center gap-gap px-card py-3"
    >
      {scaledWidth >= ICON_MIN_WIDTH && (
        <IconTile name={hasWarning ? 'warning' : icon} tone={hasWarning ? 'high' : 'primary'} />
      )}
      <View className="flex-1 items-start">
        <Text weight="semibold" className="max-w-full">
          {title}
        </Text>
        <Text size="label" color="textSecondary" className="max-w-full">
          {subtitle}
        </Text>
        {hasWarning && (
          <Text size="label" weight="semibold" color="high">
            {warning}
          </Text>
        )}
      </View>
      {!hasWarning && <CarbsFigures carbsG={carbsG} />}
      {hasWarning && onPress && <Icon name="chevronForward" color="textSecondary" size={18} />}
    </Container>
  );
}

export function CarbsFigures({ carbsG }: { carbsG: number }): ReactNode {
  const { t } = useTranslation();
  const exchangeGrams = useAppSelector(selectExchangeGrams);
  return (
    <View className="items-end">
      <View className="flex-row items-baseline gap-1">
        <Text size="heading" weight="semibold" isMono>
          {carbsG}
        </Text>
        <Text size="label" color="textSecondary">
          {t('quantity.gramsSymbol')}
        </Text>
      </View>
      <Text size="label" color="textSecondary">
        {t('foods.points', { value: formatPoints(carbsG, exchangeGrams) })}
      </Text>
    </View>
  );
}
