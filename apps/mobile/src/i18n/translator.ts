import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar as getArabicPluralForm } from 'make-plural/cardinals';
import * as ar from './ar';
import type { CatalogKey } from './catalog';
import * as en from './en';
import { isRtlLanguage, type Language } from './language';

export type TranslationKey = CatalogKey<typeof en>;

/** `values.count` selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export type Translator = { language: Language; isRtl: boolean; t: Translate };

const i18n = new I18n({ ar: { ...ar }, en: { ...en } });
i18n.pluralization.register('ar', createPluralizer({ pluralizer: getArabicPluralForm }));

function createTranslator(language: Language): Translator {
  return {
    language,
    isRtl: isRtlLanguage(language),
    t: (key, values) => i18n.t(key, { ...values, locale: language }),
  };
}

export const translators: Record<Language, Translator> = {
  ar: createTranslator('ar'),
  en: createTranslator('en'),
};
