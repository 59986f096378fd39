import type { LocalizedName } from './language';

/** The 22 Arab League states by ISO 3166-1 alpha-2 code, followed by "other". */
export const COUNTRY_NAMES = {
  DZ: { ar: 'الجزائر', en: 'Algeria' },
  BH: { ar: 'البحرين', en: 'Bahrain' },
  KM: { ar: 'جزر القمر', en: 'Comoros' },
  DJ: { ar: 'جيبوتي', en: 'Djibouti' },
  EG: { ar: 'مصر', en: 'Egypt' },
  IQ: { ar: 'العراق', en: 'Iraq' },
  JO: { ar: 'الأردن', en: 'Jordan' },
  KW: { ar: 'الكويت', en: 'Kuwait' },
  LB: { ar: 'لبنان', en: 'Lebanon' },
  LY: { ar: 'ليبيا', en: 'Libya' },
  MR: { ar: 'موريتانيا', en: 'Mauritania' },
  MA: { ar: 'المغرب', en: 'Morocco' },
  OM: { ar: 'عُمان', en: 'Oman' },
  PS: { ar: 'فلسطين', en: 'Palestine' },
  QA: { ar: 'قطر', en: 'Qatar' },
  SA: { ar: 'السعودية', en: 'Saudi Arabia' },
  SO: { ar: 'الصومال', en: 'Somalia' },
  SD: { ar: 'السودان', en: 'Sudan' },
  SY: { ar: 'سوريا', en: 'Syria' },
  TN: { ar: 'تونس', en: 'Tunisia' },
  AE: { ar: 'الإمارات', en: 'United Arab Emirates' },
  YE: { ar: 'اليمن', en: 'Yemen' },
  other: { ar: 'دولة أخرى', en: 'Other' },
} satisfies Record<string, LocalizedName>;

export type CountryCode = keyof typeof COUNTRY_NAMES;
export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES) as CountryCode[];
