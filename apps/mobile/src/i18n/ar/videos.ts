import type { ArabicCatalog } from '../catalog';
import type { videos as english } from '../en/videos';

export const videos: ArabicCatalog<typeof english> = {
  unavailable: 'الفيديو غير متاح، يُرجى المحاولة من جديد',
  more: 'فيديوهات أخرى',
  showAll: 'عرض كل الفيديوهات',
  offline: {
    title: 'يُرجى الاتصال بالإنترنت لتحميل الفيديوهات',
    description: 'تشغيل الفيديوهات يحتاج إلى اتصال بالإنترنت.',
  },
  empty: {
    title: 'لا توجد فيديوهات بعد',
    description: 'ستظهر هنا إجابات قصيرة عن الأسئلة الشائعة.',
  },
  otherLanguagesOnly: 'لا توجد فيديوهات بالعربية بعد',
  notFound: {
    title: 'هذا الفيديو غير متاح',
    description: 'ربما أُزيل، أو لم يصل إلى هذا الهاتف بعد.',
  },
};
