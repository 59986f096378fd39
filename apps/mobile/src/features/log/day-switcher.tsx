import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../data/hooks';
import { getDayStartMs } from '../../data/log/local-days';
import { displayDay } from '../../data/log/thunks';
import { useTranslation } from '../../i18n';
import { Button, Icon, IconButton, Text, Touchable, useDateTimePicker } from '../../ui';
import { formatDay } from './log-text';

export function DaySwitcher({ dayMs, todayMs }: { dayMs: number; todayMs: number }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const dispatch = useAppDispatch();
  const selectDay = (timeMs: number): void => dispatch(displayDay(timeMs));
  const { openPicker, pickerModal } = useDateTimePicker(t('log.days.choose'), {
    mode: 'date',
    valueMs: dayMs,
    maximumMs: todayMs,
    onChange: selectDay,
  });
  const dayText = formatDay(dayMs, todayMs, translator);

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="chevronBack"
          label={t('log.days.previous')}
          onPress={() => selectDay(getDayStartMs(dayMs, -1))}
        />
        <Touchable
          aria-label={`${t('log.days.choose')}: ${dayText}`}
          onPress={openPicker}
          className="flex-1 min-h-touch flex-row items-center justify-center gap-2"
        >
          <Icon name="calendar" size={18} />
          <Text size="subheading" weight="semibold" isCentered className="shrink">
            {dayText}
          </Text>
        </Touchable>
        <IconButton
          icon="chevronForward"
          label={t('log.days.next')}
          isDisabled={dayMs >= todayMs}
          onPress={() => selectDay(getDayStartMs(dayMs, 1))}
        />
      </View>
      {dayMs !== todayMs && (
        <Button
          isCompact
          variant="secondary"
          label={t('log.days.backToToday')}
          onPress={() => selectDay(todayMs)}
          className="self-center"
        />
      )}
      {pickerModal}
    </View>
  );
}
