import { spacing } from '@miqdar/design-tokens';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/use-translation';
import type { InlinePickerProps, PickerOptions } from '../services/date-time-picker';
import { Button } from './button';
import { ModalLayer } from './modal-layer';
import { Text } from './text';

type PickerModalProps = {
  title: string;
  Picker: ComponentType<InlinePickerProps>;
  options: PickerOptions;
  /** Receives null when the user cancels. */
  onClose: (valueMs: number | null) => void;
};

/** Looks like a Sheet, but has no drag gesture to compete with the picker's wheels. */
export function PickerModal({ title, Picker, options, onClose }: PickerModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [valueMs, setValueMs] = useState(options.valueMs);
  const cancelSelection = (): void => onClose(null);

  return (
    <ModalLayer title={title} onRequestClose={cancelSelection}>
      <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={cancelSelection} />
      <View
        className="gap-gap rounded-t-sheet bg-surface pt-5"
        style={{ paddingBottom: insets.bottom + spacing.card }}
      >
        <Text role="heading" size="heading" weight="bold" className="px-screen">
          {title}
        </Text>
        <Picker {...options} valueMs={valueMs} onChange={setValueMs} />
        <View className="flex-row gap-gap px-screen">
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancelSelection}
            className="flex-1"
          />
          <Button label={t('common.done')} onPress={() => onClose(valueMs)} className="flex-1" />
        </View>
      </View>
    </ModalLayer>
  );
}
