import type { ArabicCatalog } from '../catalog';
import type { outbox as english } from '../en/outbox';

export const outbox: ArabicCatalog<typeof english> = {
  send: 'إرسال',
  name: 'الاسم',
  nameMissing: 'يُرجى كتابة الاسم',
  nameInvalid: 'يُرجى كتابة اسم لا يزيد على %{max} حرفًا',
  offlineDescription: 'يمكن الضغط على إرسال الآن، ويكتمل الإرسال عند عودة الاتصال.',
  statuses: {
    pending: 'قيد الانتظار',
    sent: 'تم الإرسال',
    answered: 'تم الرد',
    failed: 'تعذّر الإرسال',
  },
  progress: {
    offline: 'تم الحفظ على الهاتف، ويكتمل الإرسال حين يعود الاتصال والتطبيق مفتوح.',
    sending: 'جارٍ الإرسال…',
    retrying: 'لم نصل إلى الفريق بعد. سنعيد المحاولة بعد قليل.',
    failed: 'لم يكتمل الإرسال، وما كُتب ما زال محفوظًا على الهاتف.',
  },
};
