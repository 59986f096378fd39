import type { ArabicCatalog } from '../catalog';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: ArabicCatalog<typeof english> = {
  tagline: 'رفيقكم اليومي مع السكري.',
  benefits: {
    doses: 'حساب الجرعة خطوة بخطوة',
    foods: 'كربوهيدرات أكلاتنا، دون إنترنت',
    log: 'سجلّ يبقى على هاتفك وحده',
  },
  continueInLanguage: 'المتابعة بالعربية',
  step: '%{stepNumber} من %{stepCount}',
  units: {
    title: 'وحدات القياس',
    question: 'أيّهما يشبه شاشة جهازك؟',
    mgdl: 'أعداد صحيحة',
    mmol: 'بفاصلة عشرية',
  },
  disclaimer: {
    title: 'قبل أن نبدأ',
    doctor: {
      title: 'كل نتيجة تُراجَع مع الطبيب',
      description: 'مقدار يُجري الحساب فقط، ولا يغني عن الطبيب ولا يصف علاجًا.',
    },
    inputs: {
      title: 'صحة النتيجة من صحة الأرقام',
      description: 'يُرجى التأكد من القراءة والكربوهيدرات والمعاملات قبل كل جرعة.',
    },
    emergency: {
      title: 'في الطوارئ، الإسعاف أولًا',
      description: 'فقدان الوعي أو التشنج أو التنفس السريع العميق يحتاج إلى مساعدة طبية فورًا.',
    },
    accept: 'فهمتُ ذلك، وسأراجع الجرعات المحسوبة مع الطبيب المعالج.',
    start: 'لنبدأ',
  },
};
