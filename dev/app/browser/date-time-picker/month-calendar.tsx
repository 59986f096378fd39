import { radii, spacing } from '@miqdar/design-tokens';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { formatDate, useTranslation } from '../../../../apps/mobile/src/i18n';
import type { InlinePickerProps } from '../../../../apps/mobile/src/services/date-time-picker';
import { IconButton, Text, Touchable, useTheme } from '../../../../apps/mobile/src/ui';

const DAYS_PER_WEEK = 7;
const CELL_STYLE: ViewStyle = { width: `${100 / DAYS_PER_WEEK}%`, alignItems: 'center' };
const DAY_STYLE: ViewStyle = {
  width: 40,
  height: 40,
  marginVertical: 2,
  justifyContent: 'center',
  borderRadius: radii.pill,
};

export function MonthCalendar({
  valueMs,
  maximumMs = Infinity,
  onChange,
}: InlinePickerProps): ReactNode {
  const { language } = useTranslation();
  const { colors } = useTheme();
  const [month, setMonth] = useState(startOfMonth(valueMs));
  const previousMonth = addMonths(month, -1);
  const nextMonth = addMonths(month, 1);

  function formatMonth(date: Date): string {
    return date.toLocaleDateString(`${language}-u-nu-latn`, { month: 'long', year: 'numeric' });
  }

  function renderDay(day: Date): ReactNode {
    const isSelected = isSameDay(day, valueMs);
    return (
      <View key={day.getDate()} style={CELL_STYLE}>
        <Touchable
          role="radio"
          aria-label={formatDate(day.getTime(), 'dayMonthYear', language)}
          aria-checked={isSelected}
          disabled={day.getTime() > maximumMs}
          onPress={() =>
            onChange(
              new Date(valueMs).setFullYear(day.getFullYear(), day.getMonth(), day.getDate()),
            )
          }
          style={[DAY_STYLE, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
        >
          <Text isMono isCentered weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
            {day.getDate()}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={{ gap: spacing.gap, paddingHorizontal: spacing.screen }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }}>
        <IconButton
          variant="tinted"
          icon="chevronBack"
          label={formatMonth(previousMonth)}
          onPress={() => setMonth(previousMonth)}
        />
        <Text size="subheading" weight="semibold">
          {formatMonth(month)}
        </Text>
        <IconButton
          variant="tinted"
          icon="chevronForward"
          label={formatMonth(nextMonth)}
          isDisabled={nextMonth.getTime() > maximumMs}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <View key={index} style={CELL_STYLE}>
            <Text size="caption" color="textSecondary">
              {formatDate(addDays(month, index - month.getDay()).getTime(), 'weekday', language)}
            </Text>
          </View>
        ))}
        {Array.from({ length: month.getDay() }, (_, index) => (
          <View key={index} style={CELL_STYLE} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </View>
  );
}
