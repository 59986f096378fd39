import { shadows } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from './theme';

/** Fills its parent with the brand gradient. */
export function BrandGradient(): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.brandGradientStart, colors.brandGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Holds the one figure that a screen is for. Its text uses `onHero` and `onHeroSecondary`. */
export function HeroCard({ className, children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const { isDark, colors, elevation } = useTheme();
  const surfaceStyle = isDark
    ? {
        ...elevation,
        backgroundColor: colors.surfaceAlt,
        borderTopWidth: 3,
        borderTopColor: colors.primary,
      }
    : { backgroundColor: colors.brand, boxShadow: shadows.high };

  return (
    <View
      className={clsx('overflow-hidden rounded-hero px-5 py-card', className)}
      style={surfaceStyle}
      {...props}
    >
      {!isDark && <BrandGradient />}
      {children}
    </View>
  );
}

export function HeroDivider(): ReactNode {
  return <View className="h-px bg-onBrandOverlay" />;
}
