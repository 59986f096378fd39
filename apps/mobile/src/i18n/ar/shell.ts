import type { ArabicCatalog } from '../catalog';
import type { shell as english } from '../en/shell';

export const shell: ArabicCatalog<typeof english> = {
  tabs: { home: 'الرئيسية', calculator: 'الحاسبة', foods: 'الأطعمة', newEntry: 'تسجيل جديد' },
  failure: {
    database: {
      title: 'تعذّر فتح بياناتك',
      description:
        'لم يُحذف شيء. يُرجى التأكد من وجود مساحة في الهاتف ومن تحديث مقدار، ثم إعادة المحاولة.',
    },
    render: {
      title: 'حدث خطأ غير متوقع',
      description: 'كل البيانات المحفوظة ما زالت على هذا الهاتف.',
    },
    carePlan: 'حان وقت الجرعة؟ يُرجى اتباع خطة الطبيب المكتوبة.',
  },
};
