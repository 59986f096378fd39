import { createContext, use, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ThemeScope } from './theme';

const FADE_IN_STYLE = { flex: 1, animationName: { from: { opacity: 0 } }, animationDuration: 150 };

/** A closing sheet keeps its last content mounted, but a modal in it must close at once. */
export const IsClosingContext = createContext(false);

type ModalLayerProps = { title: string; onRequestClose: () => void; children: ReactNode };

/** A scrim over the whole window. It is open for as long as it is mounted. */
export function ModalLayer({ title, onRequestClose, children }: ModalLayerProps): ReactNode {
  if (use(IsClosingContext)) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On iOS, a modal that opens during another's animated dismissal can block every touch.
      animationType="none"
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      <ThemeScope>
        <Animated.View style={FADE_IN_STYLE}>
          <View
            className="flex-1 bg-scrim"
            // A flattened view would not receive VoiceOver's escape gesture.
            collapsable={false}
            onAccessibilityEscape={onRequestClose}
          >
            {children}
          </View>
        </Animated.View>
      </ThemeScope>
    </Modal>
  );
}
