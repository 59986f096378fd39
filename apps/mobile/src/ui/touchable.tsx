import { motion } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export type TouchableProps = Omit<PressableProps, 'children' | 'style'> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

// Rendering Pressable from JSX here lets NativeWind resolve its `className`.
function StyledPressable(props: PressableProps): ReactNode {
  return <Pressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/**
 * The base of every control: it shrinks while pressed. Reanimated honours "reduce motion".
 * It is one view, because on a phone a growing inner surface stretches it to all available height.
 */
export function Touchable({ children, style, ...props }: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number): void {
    scale.set(withTiming(targetScale, { duration: motion.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      role="button"
      style={[{ opacity: props.disabled ? 0.45 : 1 }, style, animatedStyle]}
      onPressIn={() => animateScale(motion.pressScale)}
      onPressOut={() => animateScale(1)}
      {...props}
    >
      {children}
    </AnimatedPressable>
  );
}
