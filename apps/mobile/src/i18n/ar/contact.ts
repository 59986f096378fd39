import type { ArabicCatalog } from '../catalog';
import type { contact as english } from '../en/contact';

export const contact: ArabicCatalog<typeof english> = {
  noMedicines: 'لا نَصِف أدوية، لأن ذلك يحتاج إلى فحص الحالة.',
  notForEmergencies: 'الرسائل ليست للطوارئ. عندها يلزم الاتصال بالإسعاف أو الطبيب.',
  childAge: 'عمر الطفل (اختياري)',
  years: 'بالسنوات',
  question: 'سؤالك',
  questionPlaceholder: 'كيف يمكننا المساعدة؟',
  questionHint: '%{min} أحرف على الأقل',
  privacy: 'لا يُرسل إلا المكتوب هنا. سجلّك يبقى على هاتفك.',
  errors: {
    childAge: 'يُرجى إدخال عمر من %{min} إلى %{max}',
    tooShort: 'يُرجى كتابة %{min} أحرف على الأقل',
    tooLong: 'يُرجى اختصار السؤال إلى %{max} حرف',
    invalidCharacter: 'في النص المنسوخ رمز خفي. يُرجى كتابته من جديد.',
  },
  messages: {
    title: 'رسائلي',
    ask: 'سؤال جديد',
    emptyTitle: 'لا توجد رسائل بعد',
    emptyDescription: 'هنا تظهر أسئلتك وردود الفريق عليها.',
    offlineDescription: 'تُرسل الرسائل وتصل الردود عند عودة الاتصال.',
    pollFailed: 'تعذّر التحقق من الردود الجديدة',
    pollFailedDescription: 'نواصل المحاولة ما دامت هذه الصفحة مفتوحة.',
    awaitingReply: 'وصل سؤالك إلى الفريق، وسيظهر الرد هنا.',
    replyAuthor: 'فريق مقدار',
    deleteTitle: 'حذف هذه الرسالة؟',
    deleteConfirm: 'حذف الرسالة',
    deleteDescription: 'تُحذف من الهاتف ولا يُعاد إرسالها.',
  },
};
