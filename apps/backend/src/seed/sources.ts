import type { LocalizedName } from '@miqdar/api-contract';

export const SOURCES = {
  ispadHypoglycaemia: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2022: هبوط السكر',
    en: 'ISPAD 2022 guidelines: hypoglycaemia',
    url: 'https://doi.org/10.1111/pedi.13443',
  },
  ispadSickDays: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2022: أيام المرض',
    en: 'ISPAD 2022 guidelines: sick days',
    url: 'https://doi.org/10.1111/pedi.13415',
  },
  ispadInsulin: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2022: العلاج بالإنسولين',
    en: 'ISPAD 2022 guidelines: insulin treatment',
    url: 'https://doi.org/10.1111/pedi.13442',
  },
  ispadExercise: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2022: الرياضة',
    en: 'ISPAD 2022 guidelines: exercise',
    url: 'https://doi.org/10.1111/pedi.13452',
  },
  ispadNutrition: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2022: التغذية',
    en: 'ISPAD 2022 guidelines: nutrition',
    url: 'https://doi.org/10.1111/pedi.13429',
  },
  ispadTargets2022: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2022: أهداف السكر',
    en: 'ISPAD 2022 guidelines: glucose targets',
    url: 'https://doi.org/10.1111/pedi.13455',
  },
  ispadTargets2024: {
    ar: 'إرشادات الجمعية الدولية لسكري الأطفال واليافعين 2024: أهداف السكر',
    en: 'ISPAD 2024 guidelines: glucose targets',
    url: 'https://doi.org/10.1159/000543266',
  },
  ucDavisLows: {
    ar: 'مستشفى الأطفال بجامعة كاليفورنيا في ديفيس: هبوط السكر',
    en: 'UC Davis Children’s Hospital: hypoglycemia',
    url: 'https://health.ucdavis.edu/children/patient-education/pediatric-diabetes/hypoglycemia',
  },
  bcChildrensLows: {
    ar: 'مستشفى كولومبيا البريطانية للأطفال: نشرة هبوط السكر (نسخة)',
    en: 'BC Children’s Hospital: hypoglycemia handout (copy)',
    url: 'https://paperzz.com/doc/8512330/hypoglycemia---bc-children-s-hospital',
  },
  massGeneralLows: {
    ar: 'مستشفى ماساتشوستس العام: هبوط السكر عند الأطفال',
    en: 'Mass General: hypoglycemia in children',
    url: 'https://www.massgeneral.org/children/hypoglycemia/default.page',
  },
  nationwideBolus: {
    ar: 'مستشفى نيشن وايد للأطفال: حساب الجرعات',
    en: 'Nationwide Children’s Hospital: calculating bolus injections',
    url: 'https://www.nationwidechildrens.org/family-resources-education/health-wellness-and-safety-resources/resources-for-parents-and-kids/managing-your-diabetes/chapter-seven-calculating-bolus-injections',
  },
  rchSickDays: {
    ar: 'مستشفى الأطفال الملكي: أيام المرض والكيتونات',
    en: 'Royal Children’s Hospital: sick days and ketones',
    url: 'https://rch.org.au/diabetes/diabetes-help/Sick_day_and_ketone_management_for_injections',
  },
  rchDoseSettings: {
    ar: 'مستشفى الأطفال الملكي: فهم معاملات الجرعة',
    en: 'Royal Children’s Hospital: understanding the dose settings',
    url: 'https://rch.org.au/diabetes/Understanding_the_dose_settings',
  },
  uclhHighs: {
    ar: 'مستشفيات كلية لندن الجامعية: التعامل مع ارتفاع السكر',
    en: 'University College London Hospitals: dealing with high glucose',
    url: 'https://uclh.nhs.uk/patients-and-visitors/patient-information-pages/dealing-high-glucose-levels-abc-multiple-daily-injections',
  },
  hscCorrections: {
    ar: 'هيئة الصحة والرعاية الاجتماعية في أيرلندا الشمالية: تصحيح السكر',
    en: 'Health and Social Care Northern Ireland: glucose correction',
    url: 'http://diabetesandme.hscni.net/treatments/multiple-daily-injections/blood-glucose-correction/',
  },
  meterManual: {
    ar: 'دليل استخدام جهاز القياس ون تاتش',
    en: 'OneTouch meter manual',
    url: 'https://manuals.online/onetouch/blood-glucose-meter/ultraeasy/user-manual/21wil',
  },
  injectionRecommendations: {
    ar: 'توصيات حقن الإنسولين',
    en: 'Insulin injection recommendations',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6640874/table/T1',
  },
  penTechnique: {
    ar: 'طريقة الحقن بالقلم',
    en: 'Pen injection technique',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6079517/table/tab4',
  },
  injectionSurvey: {
    ar: 'كالرا وزملاؤه 2018: مسح عن الحقن عند الأطفال',
    en: 'Kalra et al. 2018: a survey of injections in children',
    url: 'https://doi.org/10.1007/s13300-018-0514-1',
  },
  insulinWithoutFridge: {
    ar: 'أطباء غدد صماء يجيبون: حفظ الإنسولين دون ثلاجة',
    en: 'Endocrinologists’ answers: storing insulin without refrigeration',
    url: 'https://diabetes.co.in/how-to-store-insulin-without-refrigeration',
  },
  dailyActivity: {
    ar: 'دراسة تنقل توصية الجمعية الأمريكية للسكري عن النشاط البدني',
    en: 'A study citing the American Diabetes Association’s activity advice',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7364455',
  },
  adaSchool: {
    ar: 'الجمعية الأمريكية للسكري: رعاية السكري في المدرسة',
    en: 'American Diabetes Association: diabetes care at school',
    url: 'https://diabetesjournals.org/care/article/38/10/1958/37670/Diabetes-Care-in-the-School-Setting-A-Position',
  },
  rileySchool: {
    ar: 'مستشفى رايلي للأطفال: معلومات رعاية السكري (نسخة)',
    en: 'Riley Hospital for Children: diabetes management information (copy)',
    url: 'https://docplayer.net/amp/14292141-Riley-hospital-for-children-general-diabetes-medical-management-information-injections.html',
  },
  niddkSchool: {
    ar: 'المعهد الوطني الأمريكي للسكري: دليل المدرسة',
    en: 'NIDDK: school guide',
    url: 'https://www.niddk.nih.gov/health-information/health-communication-programs/ndep/health-care-professionals/school-guide/section1/elements/Pages/default.aspx',
  },
  ramadanStudy: {
    ar: 'دراسة من الإمارات عن صيام رمضان، 2022',
    en: 'A UAE study of Ramadan fasting, Frontiers in Nutrition 2022',
    url: 'https://frontiersin.org/articles/10.3389/fnut.2022.786678/full',
  },
  breakingTheFast: {
    ar: 'عيادة جلوكير: متى يجب الإفطار',
    en: 'GluCare clinic: when to break the fast',
    url: 'https://wpcontent.glucare.health/2022/08/21/when-to-break-the-fast/',
  },
  ramadanInterview: {
    ar: 'صحيفة خليج تايمز: حديث طبي عن الإفطار قبل المغرب',
    en: 'Khaleej Times: an endocrinologist on breaking the fast',
    url: 'https://www.khaleejtimes.com/ramadan-2021/ramadan-2021-when-people-must-break-fast-even-1-minute-before-iftar',
  },
  ramadanPlanning: {
    ar: 'مقال صحفي عن الاستعداد للصيام مع السكري',
    en: 'A press article on preparing to fast with diabetes',
    url: 'https://gulfnewsnow.com/how-to-fast-safely-during-ramadan-if-you-have-diabetes',
  },
} satisfies Record<string, LocalizedName & { url: string }>;

export type SourceId = keyof typeof SOURCES;
