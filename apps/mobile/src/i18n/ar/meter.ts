import type { ArabicCatalog } from '../catalog';
import type { meter as english } from '../en/meter';

export const meter: ArabicCatalog<typeof english> = {
  heading: 'جهاز قياس السكر عبر الإنترنت',
  openShop: 'فتح المتجر',
  shopHost: 'يُفتح الموقع %{host} في المتصفح',
  noLink: {
    title: 'رابط المتجر غير متاح حاليًا',
    description: 'يمكن للصيدلية أو فريق السكري المساعدة في الحصول على جهاز.',
  },
  logReading: { title: 'لديك جهاز بالفعل؟', description: 'تسجيل قراءة' },
};
