import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { motion, radii, spacing } from '@miqdar/design-tokens';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/use-translation';
import { TextInputComponentContext } from './input';
import { Text } from './text';
import { useTheme } from './theme';
import { useBackButton } from './use-back-button';

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-pill bg-border" />;
}

type SheetProps = { title?: string; onClose: () => void; children: ReactNode };

/** A bottom sheet sized to its content. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: motion.sheetDurationMs });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(onClose);

  // The modal also reports a dismissal after an unmount, when onClose would close its successor.
  function handleDismiss(): void {
    if (modalRef.current !== null) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          className="gap-gap px-screen pt-1"
          style={{ paddingBottom: insets.bottom + spacing.card }}
          onAccessibilityEscape={onClose}
        >
          {title !== undefined && (
            <Text role="heading" size="heading" weight="bold">
              {title}
            </Text>
          )}
          <TextInputComponentContext value={BottomSheetTextInput}>
            {children}
          </TextInputComponentContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
