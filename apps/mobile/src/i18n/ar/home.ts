import type { ArabicCatalog } from '../catalog';
import type { home as english } from '../en/home';

export const home: ArabicCatalog<typeof english> = {
  offlineDescription: 'الحاسبة والسجل والأطعمة تعمل كالمعتاد.',
  treatLow: 'السكر منخفض؟ العلاج الآن',
  lastReading: 'آخر قراءة · %{age}',
  lastRapid: 'آخر جرعة سريعة',
  lastBasal: 'آخر جرعة قاعدية',
  activeInsulin: 'الإنسولين النشط',
  activeInsulinCaption: 'حسب السجل',
  notLogged: 'لم تُسجَّل',
  empty: {
    title: 'كيف حال السكر اليوم؟',
    description: 'بعد تسجيل القراءة تظهر هنا مع آخر الجرعات.',
    action: 'تسجيل قراءة',
  },
};
