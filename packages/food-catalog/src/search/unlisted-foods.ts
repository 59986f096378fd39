/**
 * Words for foods that no source table publishes. They are spelled correctly, so typo matching
 * must not turn them into a different food, such as مفركة into مفروكة. A user
 * or feed food with such a name is found as usual.
 */
export const UNLISTED_FOOD_WORDS = [
  'مقلوبة maqluba maqlouba makloubeh',
  'مندي mandi مظبي madhbi مدفون مضغوط زربيان',
  'حريرة harira رفيسة rfissa طنجية',
  'مسمن msemen بغرير baghrir حرشة harcha ملاوي محاجب بطبوط',
  'مقروض مقروط makroud شباكية chebakia سلو sellou بريوات',
  'دولمة dolma مسقوف masgouf باجة',
  'سلتة saltah فحسة fahsa شفوت ملوح',
  'كسرة kisra ويكة ملاح',
  'مسخن musakhan مفتول maftoul شاكرية أوزي ouzi',
  'شكشوكة shakshuka شخشوخة رشتة لبلابي lablabi زعلوك بركوكس بازين bazin',
  'حواوشي hawawshi ممبار فسيخ',
  'مفركة مدلوقة بلورية تمرية برمة',
  'لبنة labneh labna مكدوس كشك kishk جميد muhammara',
  'سحلب sahlab سوبيا sobia عرقسوس خشاف جلاب',
  'طاووق tawook تكة tikka',
  'رطب rutab تميس خبيص خنفروش جباب معدوس',
];
