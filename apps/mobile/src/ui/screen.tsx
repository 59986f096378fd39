import { spacing } from '@miqdar/design-tokens';
import { createContext, use, useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** The height of the bottom bar under the current screen, or 0 where there is none. */
export const BottomBarHeightContext = createContext(0);

/** Returns the padding that keeps a screen's last element clear of the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const hasBottomBar = use(BottomBarHeightContext) > 0;
  return spacing.gap + (hasBottomBar ? 0 : insets.bottom);
}

type ScreenProps = Partial<ScreenHeaderProps> & { children: ReactNode };

/** The background, top safe area and header. Its child is a ScreenBody or a virtualized list. */
export function Screen({ title, onBack, actions, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {title !== undefined && <ScreenHeader title={title} onBack={onBack} actions={actions} />}
      {children}
    </View>
  );
}

type ScreenBodyProps = Pick<ScrollViewProps, 'refreshControl'> & {
  children: ReactNode;
  /** The main action, pinned below the content and above the keyboard. */
  footer?: ReactNode;
};

/** Scrolling content with the screen's margins, which keeps the focused field above the keyboard. */
export function ScreenBody({ children, footer, refreshControl }: ScreenBodyProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const footerDistanceToWindow = use(BottomBarHeightContext) + bottomPadding - spacing.gap;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + spacing.touch}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <View
          className="gap-gap px-screen pt-1"
          style={{ paddingBottom: footer ? spacing.gap : bottomPadding }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: footerDistanceToWindow }}>
          <View
            className="gap-2 bg-background px-screen pt-2"
            style={{ paddingBottom: bottomPadding }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
