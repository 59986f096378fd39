import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { motion, radii, spacing } from '@miqdar/design-tokens';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/use-translation';
import { DiscardDialog } from './discard-dialog';
import { TextInputComponentContext } from './input';
import { Text } from './text';
import { useTheme } from './theme';
import { useBackButton } from './use-back-button';

function SheetBackdrop({ style, ...props }: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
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

type SheetProps = {
  title?: string;
  /** While true, the backdrop and the back button ask before closing, and dragging does not close. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet sized to its content. It is open for as long as it is mounted. */
export function Sheet({ title, isDirty = false, onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: motion.sheetDurationMs });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const openDiscardDialog = useCallback(() => setIsDiscardDialogOpen(true), []);
  const requestClose = isDirty ? openDiscardDialog : onClose;
  useBackButton(requestClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) =>
      isDirty ? (
        <SheetBackdrop {...props} pressBehavior="collapse" onPress={openDiscardDialog} />
      ) : (
        <SheetBackdrop {...props} />
      ),
    [isDirty, openDiscardDialog],
  );

  // The modal also reports a dismissal after an unmount, when onClose would close its successor.
  function handleDismiss(): void {
    if (modalRef.current !== null) onClose();
  }

  return (
    <>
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
        enablePanDownToClose={!isDirty}
        backdropComponent={renderBackdrop}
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
            onAccessibilityEscape={requestClose}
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
      {isDiscardDialogOpen && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscardDialogOpen(false)} />
      )}
    </>
  );
}
