import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import type { PickerOptions } from '../services/date-time-picker';
import { useServices } from '../services/services-context';
import { PickerModal } from './picker-modal';
import { useTheme } from './theme';
import { useToast } from './toast';

export type DateTimeValueProps = Pick<PickerOptions, 'mode' | 'valueMs' | 'maximumMs'> & {
  /** Called once, when the user confirms. */
  onChange: (valueMs: number) => void;
};

type DateTimePickerControl = {
  openPicker: () => Promise<void>;
  /** Render this beside the control that calls `openPicker`. */
  pickerModal: ReactNode;
};

export function useDateTimePicker(
  title: string,
  { onChange, ...valueProps }: DateTimeValueProps,
): DateTimePickerControl {
  const { t, language } = useTranslation();
  const { isDark } = useTheme();
  const { dateTimePicker, logError } = useServices();
  const { showError } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const options: PickerOptions = {
    ...valueProps,
    languageCode: language,
    colorScheme: isDark ? 'dark' : 'light',
  };

  function closePicker(valueMs: number | null): void {
    setIsOpen(false);
    if (valueMs !== null) onChange(valueMs);
  }

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    if (dateTimePicker.kind === 'inline') {
      setIsOpen(true);
      return;
    }
    try {
      const labels = { confirmLabel: t('common.done'), cancelLabel: t('common.cancel') };
      closePicker(await dateTimePicker.openDialog({ ...options, ...labels }));
    } catch (error) {
      logError(error);
      showError(t('common.actionFailed'));
    }
  }

  return {
    openPicker,
    pickerModal: isOpen && dateTimePicker.kind === 'inline' && (
      <PickerModal
        title={title}
        Picker={dateTimePicker.Picker}
        options={options}
        onClose={closePicker}
      />
    ),
  };
}
