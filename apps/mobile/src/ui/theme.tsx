import { palettes, shadows, type ColorScheme, type Palette } from '@miqdar/design-tokens';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

export type Theme = {
  isDark: boolean;
  colors: Palette;
  /** Lifts a surface off the background: a shadow in the light theme, a border in the dark one. */
  elevation: ViewStyle;
};

const THEMES: Record<ColorScheme, Theme> = {
  light: { isDark: false, colors: palettes.light, elevation: { boxShadow: shadows.medium } },
  dark: {
    isDark: true,
    colors: palettes.dark,
    elevation: { borderWidth: 1, borderColor: palettes.dark.border },
  },
};

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

/** Defines the variables behind Tailwind's colour classes, at the app's root and in each modal. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[use(ColorSchemeContext)]}>
      {children}
    </View>
  );
}
