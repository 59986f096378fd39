import type { SourceReference } from './food';

export type SourceCredit = {
  id: string;
  dataset: string;
  /** Selects the publication's rows within a dataset that combines several publications. */
  sourceIdPattern?: RegExp;
  titleAr: string;
  titleEn: string;
  publisherAr: string;
  publisherEn: string;
  licenseAr?: string;
  licenseEn?: string;
  url: string;
};

const USDA = {
  publisherAr: 'دائرة البحوث الزراعية، وزارة الزراعة الأمريكية',
  publisherEn: 'USDA Agricultural Research Service',
  licenseAr: 'ملكية عامة',
  licenseEn: 'Public domain',
  url: 'https://fdc.nal.usda.gov',
};

export const SOURCE_CREDITS: readonly SourceCredit[] = [
  {
    id: 'saudi-arabia',
    dataset: 'arab-dishes',
    sourceIdPattern: /^sa-/,
    titleAr: 'الجداول السعودية لمكونات الأغذية، 2026',
    titleEn: 'Saudi Food Composition Tables, 2026',
    publisherAr: 'الهيئة العامة للغذاء والدواء',
    publisherEn: 'Saudi Food and Drug Authority',
    url: 'https://www.sfda.gov.sa/sites/default/files/2026-04/SFCT-E.pdf',
  },
  {
    id: 'egypt',
    dataset: 'arab-dishes',
    sourceIdPattern: /^eg-/,
    titleAr: 'جداول مكونات الأغذية المصرية',
    titleEn: 'Food Composition Tables for Egypt',
    publisherAr: 'المعهد القومي للتغذية، القاهرة',
    publisherEn: 'National Nutrition Institute, Cairo',
    url: 'https://www.fao.org/infoods/infoods/tables-and-databases/egypt/en',
  },
  {
    id: 'lebanon',
    dataset: 'arab-dishes',
    sourceIdPattern: /^lb-/,
    titleAr: 'تحليل أطباق لبنانية تقليدية، 2021',
    titleEn: 'Analysis of traditional Lebanese dishes, 2021',
    publisherAr: 'حطيط وآخرون، مجلة F1000Research',
    publisherEn: 'Hoteit et al., F1000Research',
    url: 'https://doi.org/10.12688/f1000research.27461.1',
  },
  {
    id: 'bahrain',
    dataset: 'arab-dishes',
    // The Bahraini tables reprint rows of the Kuwaiti, Omani and Emirati tables.
    sourceIdPattern: /^(bh-|kw-|om-|ae-001$)/,
    titleAr: 'جداول مكونات الأغذية في البحرين، 2025',
    titleEn: 'Bahrain Food Composition Tables, 2025',
    publisherAr: 'وزارة الصحة، البحرين',
    publisherEn: 'Ministry of Health, Bahrain',
    url: 'https://www.moh.gov.bh/Content/Upload/File/638916394661198002-FCT-book-final-2025_ar.pdf',
  },
  {
    id: 'united-arab-emirates',
    dataset: 'arab-dishes',
    sourceIdPattern: /^ae-00[2-6]$/,
    titleAr: 'دراسة المؤشر الجلايسيمي لأطعمة إماراتية، 2015',
    titleEn: 'Glycemic index study of Emirati foods, 2015',
    publisherAr: 'الظاهري وآخرون، BioMed Central',
    publisherEn: 'Al Dhaheri et al., BioMed Central',
    url: 'https://doi.org/10.1186/2055-0928-1-4',
  },
  {
    id: 'morocco',
    dataset: 'arab-dishes',
    sourceIdPattern: /^ma-/,
    titleAr: 'جدول مكونات الوصفات المغربية، 2021',
    titleEn: 'Composition Table of Moroccan Culinary Recipes, 2021',
    publisherAr: 'المير وآخرون، E3S Web of Conferences',
    publisherEn: 'El Mir et al., E3S Web of Conferences',
    url: 'https://doi.org/10.1051/e3sconf/202131901038',
  },
  {
    id: 'near-east',
    dataset: 'arab-dishes',
    sourceIdPattern: /^ne-/,
    titleAr: 'جداول مكونات الأغذية للشرق الأدنى، 1982',
    titleEn: 'Food Composition Tables for the Near East, 1982',
    publisherAr: 'منظمة الأغذية والزراعة ووزارة الزراعة الأمريكية',
    publisherEn: 'FAO and USDA',
    url: 'https://www.fao.org/4/x6879e/x6879e00.htm',
  },
  {
    id: 'usda-fndds',
    dataset: 'usda-fndds-2021-2023',
    titleAr: 'قاعدة بيانات الأغذية والمغذيات للدراسات الغذائية، 2021–2023',
    titleEn: 'Food and Nutrient Database for Dietary Studies, 2021–2023',
    ...USDA,
  },
  {
    id: 'usda-sr',
    dataset: 'usda-sr28',
    titleAr: 'قاعدة البيانات المرجعية الوطنية للمغذيات، الإصدار 28',
    titleEn: 'National Nutrient Database for Standard Reference, Release 28',
    ...USDA,
  },
  {
    id: 'ciqual',
    dataset: 'anses-ciqual-2025',
    titleAr: 'جدول سيكوال الفرنسي لمكونات الأغذية، 2025',
    titleEn: 'Ciqual French food composition table, 2025',
    publisherAr: 'الوكالة الفرنسية لسلامة الغذاء ANSES',
    publisherEn: 'ANSES',
    licenseAr: 'رخصة إيتالاب المفتوحة 2.0',
    licenseEn: 'Etalab Open Licence 2.0',
    url: 'https://ciqual.anses.fr',
  },
  {
    id: 'cofid',
    dataset: 'uk-cofid-2021',
    titleAr: 'مجموعة البيانات المتكاملة لمكونات الأغذية، 2021',
    titleEn: 'Composition of Foods Integrated Dataset, 2021',
    publisherAr: 'هيئة الصحة العامة في إنجلترا',
    publisherEn: 'Public Health England',
    licenseAr: 'يتضمن معلومات من القطاع العام بموجب رخصة الحكومة المفتوحة 3.0',
    licenseEn: 'Contains public sector information licensed under the Open Government Licence v3.0',
    url: 'https://www.gov.uk/government/publications/composition-of-foods-integrated-dataset-cofid',
  },
];

export function findSourceCredit({ dataset, sourceId }: SourceReference): SourceCredit | undefined {
  return SOURCE_CREDITS.find(
    (credit) => credit.dataset === dataset && (credit.sourceIdPattern?.test(sourceId) ?? true),
  );
}
