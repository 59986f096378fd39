import type { ArabicCatalog } from '../catalog';
import type { feed as english } from '../en/feed';

export const feed: ArabicCatalog<typeof english> = {
  allLanguages: 'كل اللغات',
  showAllLanguages: 'عرض كل اللغات',
  refresh: 'تحديث',
  lastSync: 'آخر تحديث %{time}',
  syncFailed: 'تعذّر التحديث',
  syncFailedDescription: 'تعذّر الوصول إلى مكتبة مقدار. يُرجى التأكد من الاتصال ثم إعادة المحاولة.',
  linkFailed: 'تعذّر فتح الرابط',
};
