export const CONTENT_LANGUAGES = ['ar', 'en'] as const;
export type ContentLanguage = (typeof CONTENT_LANGUAGES)[number];

export type LocalizedName = Record<ContentLanguage, string>;
