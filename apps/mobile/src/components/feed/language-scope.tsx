import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRtlLanguage, LanguageContext, type Language } from '../../i18n';

type LanguageScopeProps = { language: Language; className?: string; children: ReactNode };

/**
 * Gives its children the font, strings and direction of `language`, whatever the app's is. On iOS
 * and Android, text aligns to the start of the `direction` that it inherits.
 */
export function LanguageScope({ language, className, children }: LanguageScopeProps): ReactNode {
  return (
    <LanguageContext value={language}>
      <View className={className} style={{ direction: isRtlLanguage(language) ? 'rtl' : 'ltr' }}>
        {children}
      </View>
    </LanguageContext>
  );
}
