const en = {
  title: 'Import foods',
  action: 'Import CSV',
  description: 'Add or correct many foods at once. You see every change before it is published.',
  fileLabel: 'CSV file',
  fileHint: (megabytes: number, rowCount: number) =>
    `Saved from Excel as “CSV UTF-8”. Up to ${megabytes} MB and ${rowCount.toLocaleString('en')} rows.`,
  fileRequired: 'Choose a CSV file.',
  preview: 'Preview changes',
  guideTitle: 'Prepare the file',
  guideRules: [
    'Write one food in each row, and keep the headings.',
    'To correct a food, keep its ID. To add one, leave the ID empty.',
    'Give the carbs of one serving, not of 100 g.',
    'Foods that are not in the file stay as they are.',
  ],
  downloadTemplate: 'Download the template',
  downloadFoods: 'Download all foods',
  categoriesTitle: 'Category names',
  fileErrors: {
    notUtf8:
      'This file is not saved as UTF-8, so its Arabic cannot be read. In Excel choose File, Save As, then “CSV UTF-8 (Comma delimited)”, and upload that file.',
    noHeader:
      'No row of column headings was found. Start from the template and keep its first row.',
    noRows: 'The file has headings but no foods under them.',
    tooManyRows: (maxRowCount: number) =>
      `The file has more than ${maxRowCount.toLocaleString('en')} rows. Split it into smaller files.`,
    missingColumns: (rowNumber: number, headings: string[]) =>
      `The headings in row ${rowNumber} lack: ${headings.join(', ')}.`,
    repeatedColumns: (rowNumber: number, headings: string[]) =>
      `The headings in row ${rowNumber} repeat: ${headings.join(', ')}. Keep one column of each.`,
    invalidQuotes: (rowNumber: number) =>
      `Row ${rowNumber} has a quotation mark that is misplaced or never closed. Remove it, or save the file from Excel again.`,
  },
  cellErrors: {
    unknownId:
      'No food has this ID. Copy it from “Download all foods”, or leave it empty to add a food.',
    ambiguousName: 'Several foods have these names. Give the ID of the one to correct.',
    repeatedFood: (rowNumber: number) => `This food is also in row ${rowNumber}. Keep one of them.`,
    extraCell:
      'This cell has no heading. If a comma split a number or name in two, fix that; otherwise give the column a heading.',
  },
  errorSummary: (errorCount: number) =>
    `Nothing was imported. Fix the cells below and upload the file again. Errors: ${errorCount}`,
  columns: {
    row: 'Row',
    column: 'Column',
    value: 'Value',
    problem: 'Problem',
    food: 'Food',
    change: 'Change',
  },
  previewTitle: 'Review the import',
  previewDescription: 'Nothing is published yet. All rows are published together, or none.',
  changeKinds: {
    added: 'New',
    corrected: 'Corrected',
    republished: 'Published again',
    unchanged: 'Unchanged',
  },
  warningsTitle: 'Check these first',
  changesTitle: 'Changes',
  previousValue: 'was',
  confirmationLabel: 'I checked each row under “Check these first” against its source.',
  confirmationRequired: 'Nothing was imported. Check the marked rows, then tick the confirmation.',
  stalePreview:
    'Nothing was imported: some of these foods changed after your preview. Review this new one.',
  apply: 'Publish all changes',
  chooseAnotherFile: 'Choose another file',
  noChangesTitle: 'Nothing to change',
  noChangesText: 'Every row matches what phones already show.',
};

const ar: typeof en = {
  title: 'استيراد الأطعمة',
  action: 'استيراد CSV',
  description: 'إضافة أطعمة كثيرة أو تصحيحها دفعة واحدة، مع عرض كل تغيير قبل نشره.',
  fileLabel: 'ملف CSV',
  fileHint: (megabytes, rowCount) =>
    `يُحفظ من Excel بصيغة «CSV UTF-8». حتى ${megabytes} ميغابايت و${rowCount} صف.`,
  fileRequired: 'يُرجى اختيار ملف CSV.',
  preview: 'معاينة التغييرات',
  guideTitle: 'إعداد الملف',
  guideRules: [
    'لكل طعام صف واحد، وتبقى عناوين الأعمدة كما هي.',
    'لتصحيح طعام يبقى معرّفه كما هو، ولإضافة طعام يُترك المعرّف فارغًا.',
    'تُكتب كربوهيدرات الحصة الواحدة، لا كربوهيدرات 100 غ.',
    'الأطعمة التي ليست في الملف لا تتغير.',
  ],
  downloadTemplate: 'تنزيل القالب',
  downloadFoods: 'تنزيل كل الأطعمة',
  categoriesTitle: 'أسماء التصنيفات',
  fileErrors: {
    notUtf8:
      'الملف غير محفوظ بترميز UTF-8، فلا يمكن قراءة نصه العربي. من Excel: «ملف» ثم «حفظ باسم» ثم النوع «CSV UTF-8»، ثم يُرفع الملف الجديد.',
    noHeader: 'لم نجد صف عناوين الأعمدة. يُرجى البدء من القالب وإبقاء صفه الأول.',
    noRows: 'في الملف عناوين الأعمدة فقط، ولا أطعمة تحتها.',
    tooManyRows: (maxRowCount) => `في الملف أكثر من ${maxRowCount} صف. يُرجى تقسيمه إلى ملفات أصغر.`,
    missingColumns: (rowNumber, headings) =>
      `ينقص عناوينَ الصف ${rowNumber}: ${headings.join('، ')}.`,
    repeatedColumns: (rowNumber, headings) =>
      `يتكرر في عناوين الصف ${rowNumber}: ${headings.join('، ')}. يكفي عمود واحد لكل عنوان.`,
    invalidQuotes: (rowNumber) =>
      `في الصف ${rowNumber} علامة اقتباس في غير موضعها أو غير مغلقة. يُرجى حذفها أو حفظ الملف من Excel من جديد.`,
  },
  cellErrors: {
    unknownId: 'لا طعام بهذا المعرّف. يُنسخ المعرّف من «تنزيل كل الأطعمة»، أو يُترك فارغًا لإضافة طعام.',
    ambiguousName: 'أكثر من طعام يحمل هذين الاسمين. يُرجى كتابة معرّف الطعام المراد تصحيحه.',
    repeatedFood: (rowNumber) => `ورد هذا الطعام في الصف ${rowNumber} أيضًا. يُرجى إبقاء أحدهما.`,
    extraCell:
      'هذه الخلية بلا عنوان عمود. إن قسمت فاصلةٌ رقمًا أو اسمًا فيُرجى تصحيحه، وإلا فيُكتب للعمود عنوان.',
  },
  errorSummary: (errorCount) =>
    `لم يُستورد شيء. يُرجى تصحيح الخلايا التالية ثم رفع الملف من جديد. عدد الأخطاء: ${errorCount}`,
  columns: {
    row: 'الصف',
    column: 'العمود',
    value: 'القيمة',
    problem: 'المشكلة',
    food: 'الطعام',
    change: 'التغيير',
  },
  previewTitle: 'مراجعة الاستيراد',
  previewDescription: 'لم يُنشر شيء بعد. تُنشر الصفوف كلها معًا أو لا يُنشر منها شيء.',
  changeKinds: {
    added: 'جديد',
    corrected: 'تصحيح',
    republished: 'إعادة نشر',
    unchanged: 'دون تغيير',
  },
  warningsTitle: 'تحتاج إلى تحقق',
  changesTitle: 'التغييرات',
  previousValue: 'كان',
  confirmationLabel: 'راجعتُ كل صف في «تحتاج إلى تحقق» على مصدره.',
  confirmationRequired: 'لم يُستورد شيء. يُرجى مراجعة الصفوف المحددة ثم وضع علامة التأكيد.',
  stalePreview: 'لم يُستورد شيء: تغيّر بعض هذه الأطعمة بعد المعاينة. يُرجى مراجعة المعاينة الجديدة.',
  apply: 'نشر كل التغييرات',
  chooseAnotherFile: 'اختيار ملف آخر',
  noChangesTitle: 'لا تغييرات',
  noChangesText: 'كل الصفوف مطابقة لما يظهر على الهواتف.',
};

export const foodImportStrings = { ar, en };
