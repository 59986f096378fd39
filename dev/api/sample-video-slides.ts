import type { LocalizedName } from '@miqdar/api-contract';
import type { iconPaths } from '@miqdar/design-tokens';

export type Slide = LocalizedName & { icon: keyof typeof iconPaths };

/** By file name. The first slide is the title; the others repeat facts of the seed articles. */
export const SAMPLE_VIDEO_SLIDES: Record<string, [Slide, ...Slide[]]> = {
  'treating-a-low': [
    {
      icon: 'glucoseMeter',
      ar: 'علاج هبوط السكر في أربع خطوات',
      en: 'Treating a low in four steps',
    },
    {
      icon: 'cup',
      ar: 'إذا كان الطفل واعيًا ويستطيع البلع، أعطوه سكرًا سريعًا',
      en: 'If your child is awake and can swallow, give fast sugar',
    },
    { icon: 'timer', ar: 'أعيدوا القياس بعد 15 دقيقة', en: 'Test again after 15 minutes' },
    {
      icon: 'refresh',
      ar: 'ما زال منخفضًا؟ كرروا الكمية نفسها',
      en: 'Still low? Repeat the same amount',
    },
    {
      icon: 'bowl',
      ar: 'بعد زوال الهبوط، قدّموا الوجبة أو وجبة خفيفة',
      en: 'After recovery, give the meal or a snack',
    },
  ],
  'storing-insulin': [
    { icon: 'sun', ar: 'حفظ الإنسولين في الجو الحار', en: 'Keeping insulin safe in the heat' },
    {
      icon: 'thermometer',
      ar: 'الاحتياطي في الثلاجة، بين 2 و8 درجات مئوية',
      en: 'Keep spares in the refrigerator at 2 to 8 °C',
    },
    { icon: 'warning', ar: 'لا تتركوه في سيارة متوقفة', en: 'Never leave it in a parked car' },
    {
      icon: 'trash',
      ar: 'تخلصوا منه إذا تجمّد أو تغيّر لونه',
      en: 'Discard it if it has frozen or changed colour',
    },
  ],
  school: [
    { icon: 'backpack', ar: 'الاستعداد لليوم الدراسي', en: 'Getting ready for school' },
    { icon: 'article', ar: 'خطة رعاية مكتوبة لطفلكم', en: 'A written care plan for your child' },
    {
      icon: 'person',
      ar: 'شخص بالغ مدرَّب في الحصص والرحلات',
      en: 'A trained adult for lessons and trips',
    },
    {
      icon: 'shield',
      ar: 'مستلزمات العلاج في المتناول دائمًا',
      en: 'Treatment supplies always within reach',
    },
  ],
};
