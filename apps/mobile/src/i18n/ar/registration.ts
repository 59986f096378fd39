import type { ArabicCatalog } from '../catalog';
import type { registration as english } from '../en/registration';

export const registration: ArabicCatalog<typeof english> = {
  title: 'تسجيل البيانات',
  heading: 'لنبقَ على تواصل',
  description: 'التسجيل اختياري، وكل ما في مقدار يعمل من دونه.',
  country: 'الدولة',
  countryPlaceholder: 'اختيار',
  relation: 'من لديه السكري؟',
  relations: { parent: 'طفلي', self: 'أنا' },
  childBirthYear: 'سنة ميلاد الطفل',
  phone: 'رقم التواصل',
  localPhoneHint: 'بصيغته المحلية أو مع رمز الدولة',
  internationalPhoneHint: 'يبدأ بعلامة + ثم رمز الدولة',
  consent:
    'أوافق على مشاركة اسمي ودولتي ومن لديه السكري وسنة ميلاد طفلي (إن وُجدت) ورقمي مع فريق مقدار للتواصل معي.',
  privacy: 'القراءات والجرعات والوجبات لا تُرسل أبدًا.',
  received: 'شكرًا لك. وصلت بياناتك إلى الفريق.',
  details: 'بياناتك',
  edit: 'تعديل بياناتي',
  errors: {
    country: 'يُرجى اختيار الدولة',
    childBirthYear: 'يُرجى إدخال سنة ميلادية من %{min} إلى %{max}',
    phone: 'يُرجى إدخال رقم هاتف كامل. إن كان من دولة أخرى فيبدأ بعلامة + ثم رمزها.',
    consent: 'يُرجى تحديد مربع الموافقة في آخر النموذج',
  },
};
