import type { Language } from '../../i18n/language';

/** Names a food, a category or a country. A feed food may have a name in one language only. */
export function getLocalizedName(
  entity: { nameAr: string; nameEn: string },
  language: Language,
): string {
  return language === 'ar' ? entity.nameAr || entity.nameEn : entity.nameEn || entity.nameAr;
}
