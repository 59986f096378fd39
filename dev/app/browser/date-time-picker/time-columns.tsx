import { radii, spacing } from '@miqdar/design-tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../../../apps/mobile/src/i18n';
import type { InlinePickerProps } from '../../../../apps/mobile/src/services/date-time-picker';
import { Text, Touchable, useTheme } from '../../../../apps/mobile/src/ui';

const ROW_HEIGHT = spacing.touch;
const HOURS_PER_PERIOD = 12;
const HOUR_LABELS = Array.from({ length: HOURS_PER_PERIOD }, (_, hour) => String(hour || 12));
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));

const TEXTS = {
  ar: { hour: 'الساعة', minute: 'الدقيقة', period: 'الفترة', periods: ['ص', 'م'] },
  en: { hour: 'Hour', minute: 'Minute', period: 'Period', periods: ['am', 'pm'] },
};

export function TimeColumns({ valueMs, onChange }: InlinePickerProps): ReactNode {
  const texts = TEXTS[useTranslation().language];
  const hours = new Date(valueMs).getHours();
  const hourIndex = hours % HOURS_PER_PERIOD;
  const periodIndex = Math.floor(hours / HOURS_PER_PERIOD);
  const selectHours = (newHours: number): void => onChange(new Date(valueMs).setHours(newHours));

  return (
    <div dir="ltr" style={{ display: 'flex', justifyContent: 'center', gap: spacing.gap }}>
      <OptionColumn
        name={texts.hour}
        labels={HOUR_LABELS}
        selectedIndex={hourIndex}
        onSelect={(index) => selectHours(periodIndex * HOURS_PER_PERIOD + index)}
      />
      <OptionColumn
        name={texts.minute}
        labels={MINUTE_LABELS}
        selectedIndex={new Date(valueMs).getMinutes()}
        onSelect={(index) => onChange(new Date(valueMs).setMinutes(index))}
      />
      <OptionColumn
        name={texts.period}
        labels={texts.periods}
        selectedIndex={periodIndex}
        onSelect={(index) => selectHours(index * HOURS_PER_PERIOD + hourIndex)}
      />
    </div>
  );
}

type OptionColumnProps = {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

function OptionColumn({ name, labels, selectedIndex, onSelect }: OptionColumnProps): ReactNode {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: selectedIndex * ROW_HEIGHT, animated: false });
  }, [selectedIndex]);

  return (
    <View role="radiogroup" aria-label={name} style={{ width: 80, height: 5 * ROW_HEIGHT }}>
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingVertical: 2 * ROW_HEIGHT }}
      >
        {labels.map((label, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={{
                height: ROW_HEIGHT,
                justifyContent: 'center',
                borderRadius: radii.input,
                backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
              }}
            >
              <Text
                isCentered
                size={isSelected ? 'figure' : 'subheading'}
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
