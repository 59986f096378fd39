import { motion } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export type TouchableProps = Omit<PressableProps, 'children' | 'style'> & {
  children: ReactNode;
  /** Positions the touch target in its parent; `className` and `style` draw the surface. */
  containerClassName?: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it shrinks while pressed. Reanimated honours "reduce motion". */
export function Touchable({
  children,
  containerClassName,
  className,
  style,
  ...props
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number): void {
    scale.set(withTiming(targetScale, { duration: motion.pressDurationMs }));
  }

  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => animateScale(motion.pressScale)}
      onPressOut={() => animateScale(1)}
      {...props}
    >
      <Animated.View style={[{ flexGrow: 1, opacity: props.disabled ? 0.45 : 1 }, animatedStyle]}>
        <View className={clsx('grow', className)} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
