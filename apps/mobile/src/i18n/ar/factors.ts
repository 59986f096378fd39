import type { ArabicCatalog } from '../catalog';
import type { factors as english } from '../en/factors';

export const factors: ArabicCatalog<typeof english> = {
  names: {
    tdd: 'الجرعة اليومية الكلية',
    carbRatio: 'معامل الكربوهيدرات',
    isf: 'معامل التصحيح',
    raiseFactor: 'معامل الرفع',
  },
  units: {
    tdd: 'وحدة',
    carbRatio: 'غ لكل وحدة',
    isf: '%{unit} لكل وحدة',
    raiseFactor: '%{unit} لكل غرام',
  },
  meanings: {
    carbRatio: 'كل %{carbsG} غ تحتاج إلى %{dose}',
    isf: 'الوحدة تخفض السكر بمقدار %{value}',
    raiseFactor: 'الغرام يرفع السكر بمقدار %{value}',
  },
  formulas: {
    carbRatio: 'إن تُرك فارغًا: 500 ÷ الجرعة اليومية الكلية',
    isf: 'إن تُرك فارغًا: %{constant} ÷ الجرعة اليومية الكلية',
    raiseFactor: 'إن تُرك فارغًا: معامل التصحيح ÷ معامل الكربوهيدرات',
  },
  setByHand: 'أُدخل يدويًا',
  tddHint: 'كل الإنسولين في يوم معتاد: السريع والقاعدي معًا.',
  resultTitle: 'للإنسولين السريع',
  missing: 'غير محدد',
  overridesTitle: 'هل حدّد الطبيب المعاملات؟',
  overridesHint: 'تُكتب هنا، وهي مقدَّمة على قاعدتَي 500 و1800.',
  clearOverrides: 'استخدام المعاملات المحسوبة',
  incomplete: 'يُرجى إدخال الجرعة اليومية الكلية، أو معامل الكربوهيدرات ومعامل التصحيح معًا.',
  invalid: 'يُرجى تصحيح الحقل المحدَّد أولًا.',
  save: 'حفظ في الملف الشخصي',
  saved: 'تم حفظ المعاملات',
  unsavedTitle: 'للإنسولين السريع · لم تُحفظ بعد',
  unsavedWarning: 'المعاملات الجديدة لم تُحفظ، وهذه الجرعة محسوبة بالسابقة.',
  profileLink: 'الأهداف والقلم وكمية علاج الهبوط',
  periodsLink: 'المعاملات حسب الوقت',
  periodsHint: 'معاملات كل فترة تحلّ محل هذه في وقتها.',
  confirmation: {
    title: 'حفظ هذه المعاملات؟',
    message: 'كل جرعة تُحسب منها، فيُرجى مطابقتها مع ما حدّده الطبيب.',
    confirm: 'حفظ المعاملات',
    largeChange: '%{name}: تغيير من %{savedValue} إلى %{newValue}، أي بأكثر من %{percent}%.',
    unusualValue: '%{name} %{value}، وهو خارج المعتاد (من %{min} إلى %{max}).',
    overrideReplaced: '%{name} أُدخل يدويًا، وسيُستبدل.',
  },
};
