export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each option is labelled in its own language. */
export const LANGUAGE_OPTIONS: { value: Language; label: string; language: Language }[] = [
  { value: 'ar', label: 'العربية', language: 'ar' },
  { value: 'en', label: 'English', language: 'en' },
];

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar';
}
