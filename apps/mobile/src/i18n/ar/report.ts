import type { ArabicCatalog } from '../catalog';
import type { report as english } from '../en/report';

export const report: ArabicCatalog<typeof english> = {
  title: 'تقرير متابعة السكري',
  glucoseUnit: 'السكر بوحدة %{unit}',
  averageGlucose: 'متوسط السكر',
  standardDeviation: 'الانحراف المعياري %{value}',
  lowReadings: 'القراءات المنخفضة',
  rapidUnits: 'الإنسولين السريع',
  basalUnits: 'الإنسولين القاعدي',
  carbsG: 'الكربوهيدرات',
  dailyAverage: {
    zero: 'يوميًا',
    one: 'في يوم واحد',
    two: 'يوميًا، متوسط يومين',
    few: 'يوميًا، متوسط %{count} أيام',
    many: 'يوميًا، متوسط %{count} يومًا',
    other: 'يوميًا، متوسط %{count} يوم',
  },
  noDailyAverage: 'لا مجاميع يومية',
  byClass: 'توزيع القراءات',
  byContext: 'المتوسط حسب توقيت القياس',
  byHour: 'القراءات حسب ساعات اليوم',
  median: 'الوسيط',
  targetRange: 'النطاق المستهدف',
  factors: 'المعاملات والأهداف الحالية',
  allDay: 'طوال اليوم',
  footnote:
    'أعدّه تطبيق مقدار من تسجيلات مكتوبة يدويًا. النسب من عدد القراءات لا من الوقت. تدخل قراءات LO وHI في العدد لا في المتوسط. لا يدخل في المتوسطات اليومية اليوم الأخير ولا الأيام التي لم تُسجَّل فيها الكمية.',
  logbook: 'دفتر المتابعة',
  logbookLegend:
    'السكر بوحدة %{unit} والإنسولين بالوحدات. ↓ منخفض، ↓↓ منخفض جدًا، ↑ مرتفع، ↑↑ مرتفع جدًا.',
  dayTotal: 'مجموع اليوم',
  slots: {
    night: 'آخر الليل',
    morning: 'الصباح',
    midday: 'الظهر',
    afternoon: 'العصر',
    evening: 'المساء',
    late: 'أول الليل',
  },
  recheck: 'القراءة التالية خلال ساعة',
  noLows: 'لم تُسجَّل قراءة منخفضة في هذه المدة.',
  notes: 'الملاحظات',
};
