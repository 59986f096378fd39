import type { Language } from '../../i18n/language';

/** Names a food, a category or a country. */
export function getLocalizedName(
  entity: { nameAr: string; nameEn: string },
  language: Language,
): string {
  return language === 'ar' ? entity.nameAr : entity.nameEn;
}
