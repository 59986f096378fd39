import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { motion, radii, spacing } from '@miqdar/design-tokens';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/use-translation';
import { TextInputComponentContext } from './input';
import { IsClosingContext } from './modal-layer';
import { useTheme } from './theme';

const CLOSED_INDEX = -1;

/**
 * Props reach a sheet's content one render after a keystroke. TextInput would write the old
 * `value` back in between, which moves the cursor, so the typed text stands until new props arrive.
 */
function SheetTextInput(props: TextInputProps): ReactNode {
  const [lastEdit, setLastEdit] = useState<{ text: string; props: TextInputProps } | null>(null);
  return (
    <BottomSheetTextInput
      {...props}
      value={lastEdit?.props === props ? lastEdit.text : props.value}
      onChangeText={(text) => {
        setLastEdit({ text, props });
        props.onChangeText?.(text);
      }}
    />
  );
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-pill bg-border" />;
}

export type SheetPanelProps = {
  /** Once false, the panel slides away and ignores input. */
  isOpen: boolean;
  canDragToClose: boolean;
  onRequestClose: () => void;
  children: ReactNode;
};

/** The backdrop and surface that SheetHost draws for one Sheet. */
export function SheetPanel({
  isOpen,
  canDragToClose,
  onRequestClose,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: motion.sheetDurationMs });
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    // The outer view keeps the second tap of a double tap from reaching the screen underneath.
    <View collapsable={false} accessibilityViewIsModal={isOpen} style={StyleSheet.absoluteFill}>
      <View aria-hidden={!isOpen} style={{ flex: 1, pointerEvents: isOpen ? 'auto' : 'none' }}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onRequestClose()}
            className="flex-1 bg-scrim"
          />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          onClose={isOpen ? onRequestClose : undefined}
          // An accessible container would hide its controls from VoiceOver.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={animationConfigs}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          enableBlurKeyboardOnGesture
          enablePanDownToClose={canDragToClose}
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
              // A flattened view would not receive VoiceOver's escape gesture.
              collapsable={false}
              onAccessibilityEscape={onRequestClose}
            >
              <TextInputComponentContext value={SheetTextInput}>
                <IsClosingContext value={!isOpen}>{children}</IsClosingContext>
              </TextInputComponentContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}
