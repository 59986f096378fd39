import type { GlucoseClass } from '@miqdar/clinical';
import type { IconName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { Badge } from '../ui';

export const GLUCOSE_CLASS_ICONS: Record<GlucoseClass, IconName | undefined> = {
  veryLow: 'arrowDown',
  low: 'arrowDown',
  inRange: undefined,
  high: 'arrowUp',
  veryHigh: 'arrowUp',
};

type GlucoseClassBadgeProps = { glucoseClass: GlucoseClass; isStale?: boolean };

export function GlucoseClassBadge({
  glucoseClass,
  isStale = false,
}: GlucoseClassBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`glucose.classes.${glucoseClass}`)}
      tone={isStale ? 'neutral' : glucoseClass}
      icon={GLUCOSE_CLASS_ICONS[glucoseClass]}
    />
  );
}
