/** Keyed by ISO 3166 code. `nearEast` is a regional table that states no country. */
export const COUNTRIES = {
  AE: { nameAr: 'الإمارات', nameEn: 'United Arab Emirates' },
  BH: { nameAr: 'البحرين', nameEn: 'Bahrain' },
  EG: { nameAr: 'مصر', nameEn: 'Egypt' },
  FR: { nameAr: 'فرنسا', nameEn: 'France' },
  GB: { nameAr: 'المملكة المتحدة', nameEn: 'United Kingdom' },
  KW: { nameAr: 'الكويت', nameEn: 'Kuwait' },
  LB: { nameAr: 'لبنان', nameEn: 'Lebanon' },
  MA: { nameAr: 'المغرب', nameEn: 'Morocco' },
  OM: { nameAr: 'عُمان', nameEn: 'Oman' },
  SA: { nameAr: 'السعودية', nameEn: 'Saudi Arabia' },
  US: { nameAr: 'الولايات المتحدة', nameEn: 'United States' },
  nearEast: { nameAr: 'الشرق الأدنى', nameEn: 'Near East' },
} as const;

export type CountryCode = keyof typeof COUNTRIES;
