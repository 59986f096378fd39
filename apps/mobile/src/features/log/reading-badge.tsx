import { classifyGlucose, formatGlucose, type GlucoseReading } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { GLUCOSE_CLASS_ICONS } from '../../components/glucose-badge';
import { MISSING_VALUE } from '../../components/quantity-text';
import { useAppSelector } from '../../data/hooks';
import { selectTargetRange } from '../../data/profile/selectors';
import { selectGlucoseUnit } from '../../data/settings/slice';
import { Badge, Text } from '../../ui';

export function ReadingBadge({ reading }: { reading: GlucoseReading | null }): ReactNode {
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  if (reading === null) {
    return (
      <Text isMono color="textSecondary" className="px-2.5">
        {MISSING_VALUE}
      </Text>
    );
  }

  const glucoseClass = classifyGlucose(reading, targetRange);
  return (
    <Badge
      isMono
      label={formatGlucose(reading, unit)}
      tone={glucoseClass}
      icon={GLUCOSE_CLASS_ICONS[glucoseClass]}
    />
  );
}
