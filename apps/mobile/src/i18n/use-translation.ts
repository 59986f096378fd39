import { createContext, use } from 'react';
import type { Language } from './language';
import { translators, type Translator } from './translator';

export const LanguageContext = createContext<Language>('ar');

export function useTranslation(): Translator {
  return translators[use(LanguageContext)];
}
