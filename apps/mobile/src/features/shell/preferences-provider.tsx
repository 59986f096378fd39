import { palettes } from '@miqdar/design-tokens';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../../data/hooks';
import { selectPreferences } from '../../data/preferences/slice';
import { LanguageContext } from '../../i18n';
import { ColorSchemeContext, ThemeScope } from '../../ui';

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { language, theme } = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <ThemeScope>{children}</ThemeScope>
      </ColorSchemeContext>
    </LanguageContext>
  );
}
