import type { ArabicCatalog } from '../catalog';
import type { glucose as english } from '../en/glucose';

export const glucose: ArabicCatalog<typeof english> = {
  unitLabel: 'وحدة قياس السكر',
  units: { mgdl: 'ملغ/دل', mmol: 'مليمول/ل' },
  meterShows: 'الجهاز يعرض %{meterLimit}',
  classes: {
    veryLow: 'منخفض جدًا',
    low: 'منخفض',
    inRange: 'ضمن النطاق',
    high: 'مرتفع',
    veryHigh: 'مرتفع جدًا',
  },
  errors: {
    outOfRange: 'يُرجى إدخال قراءة من %{min} إلى %{max}.',
    fraction: 'القراءة بوحدة ملغ/دل عدد صحيح بلا كسور.',
    mayBeMmol: 'ربما يقيس جهازك بوحدة مليمول/ل؛ يمكن تغيير الوحدة من الإعدادات.',
    mayBeMgdl: 'ربما يقيس جهازك بوحدة ملغ/دل؛ يمكن تغيير الوحدة من الإعدادات.',
    mayBeLowInMgdl: 'ربما يقيس جهازك بوحدة ملغ/دل، وهذا الرقم بها هبوط يجب علاجه الآن.',
    useMeterButton: 'إذا عرض الجهاز %{meterLimit} فيُرجى الضغط على زر %{meterLimit}.',
  },
  warnings: {
    meterLow: {
      title: 'قراءة LO تعني هبوطًا شديدًا',
      description: 'يلزم سكر سريع الآن إن كان البلع ممكنًا، ثم إعادة القياس.',
    },
    severeLow: {
      title: 'هبوط شديد',
      description: 'يلزم سكر سريع الآن إن كان البلع ممكنًا. الخطوات هنا.',
    },
    checkKetones: {
      title: 'يلزم فحص الكيتونات',
      description: 'السكر مرتفع جدًا. هنا معنى كل نتيجة للفحص.',
    },
    meterHigh: {
      title: 'قراءة HI تعني ارتفاعًا خطيرًا',
      description: 'تلزم إعادة القياس وفحص الكيتونات والاتصال بالطبيب الآن.',
    },
  },
};
