import { palettes } from '@miqdar/design-tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';
import type {
  DateTimePickerService,
  InlinePickerProps,
  PickerDialogOptions,
} from '../date-time-picker';

// iOS clamps the time of day to maximumDate, which would change it in `date` mode.
function getMaximumDate(maximumMs: number | undefined): Date | undefined {
  return maximumMs === undefined ? undefined : endOfDay(maximumMs);
}

function IosPicker({
  mode,
  valueMs,
  maximumMs,
  languageCode,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      // The library supports `locale` reliably only in this display.
      display="spinner"
      value={new Date(valueMs)}
      maximumDate={getMaximumDate(maximumMs)}
      // Some Arabic regions default to the Hijri calendar and Arabic-Indic digits.
      locale={`${languageCode}@calendar=gregorian;numbers=latn`}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

async function openAndroidDialog(options: PickerDialogOptions): Promise<number | null> {
  // The library's config plugin gives the date dialog a light theme in both colour schemes.
  const textColor = palettes[options.mode === 'date' ? 'light' : options.colorScheme].primary;
  // The dialog follows the native colour scheme, which differs from a theme chosen in Settings.
  Appearance.setColorScheme(options.colorScheme);
  try {
    return await new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: options.mode,
        value: new Date(options.valueMs),
        maximumDate: getMaximumDate(options.maximumMs),
        is24Hour: false,
        positiveButton: { label: options.confirmLabel, textColor },
        negativeButton: { label: options.cancelLabel, textColor },
        onValueChange: (_event, date) => resolve(date.getTime()),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    });
  } finally {
    Appearance.setColorScheme('unspecified');
  }
}

export const deviceDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Picker: IosPicker };
