const en = {
  title: 'Foods',
  description: 'Parents work out insulin doses from these figures.',
  searchLabel: 'Search in Arabic or English',
  allCategories: 'All categories',
  statuses: {
    bundled: 'Built in',
    corrected: 'Corrected',
    added: 'Added',
    unpublished: 'Withdrawn',
  },
  create: 'Add a food',
  guideTitle: 'Before you add it',
  guideRules: [
    'Search first: the food may be there under another name.',
    'Take the figure from a composition table or the package label.',
    'Say in the name whether it is cooked or raw.',
  ],
  gramUnit: 'g',
  carbs: 'carbs',
  // These are also the headings of the CSV file.
  fields: {
    id: 'Food ID',
    nameAr: 'Arabic name',
    nameEn: 'English name',
    category: 'Category',
    servingLabelAr: 'Serving in Arabic',
    servingLabel: 'Serving in English',
    servingG: 'Serving weight (g)',
    carbsG: 'Carbs per serving (g)',
  },
  servingLabelArHint: 'A household measure, such as كوب',
  servingLabelHint: 'The same measure, such as 1 cup',
  servingGHint: 'As eaten, without peel or bones.',
  carbsGHint: 'In one serving, not in 100 g.',
  currentFigure: 'Carbs on phones now',
  unpublishedFigure: 'Carbs before it was withdrawn',
  serving: 'Serving',
  per100G: 'In 100 g',
  bundledFigure: 'Built-in figure',
  publishCorrection: 'Publish correction',
  confirmationTitle: 'Nothing is published yet. Check this first.',
  confirmationLabel: 'I checked this against its source, and it is right.',
  warnings: {
    serving: (beforeG: number, afterG: number) =>
      `Carbs per serving change by more than 25%, from ${beforeG} g to ${afterG} g.`,
    per100G: (beforeG: number, afterG: number) =>
      `Carbs in 100 g change by more than 25%, from ${beforeG} g to ${afterG} g.`,
    republished: 'This food was withdrawn. The import would put it back on phones.',
    renamed: 'Both names change. Make sure that this is still the same food.',
    duplicateName: (name: string) =>
      `“${name}” already has one of these names, so parents would find both. To change its figure, correct that food instead.`,
  },
  errors: {
    notArabic: 'Write this in Arabic letters.',
    notNumber:
      'Enter grams as a number such as 44.2, with at most two decimals and no thousands separator.',
    unknownCategory: 'This is not one of the app’s categories.',
    servingOutOfRange: (maxG: number) => `A serving weighs more than 0 g and at most ${maxG} g.`,
    carbsExceedServing: (servingG: number) =>
      `Carbs cannot be more than the serving’s weight of ${servingG} g.`,
    labelWeightMismatch: (labelG: number, servingG: number) =>
      `This says ${labelG} g, but the serving’s weight is ${servingG} g.`,
  },
  unpublishTitle: 'Withdraw this food?',
  unpublishText: 'It leaves Food Search on every phone at the next sync. You can publish it again.',
};

const ar: typeof en = {
  title: 'الأطعمة',
  description: 'من هذه الأرقام يحسب الأهل جرعات الإنسولين.',
  searchLabel: 'البحث بالعربية أو الإنجليزية',
  allCategories: 'كل التصنيفات',
  statuses: { bundled: 'أصلي', corrected: 'مصحَّح', added: 'مضاف', unpublished: 'مسحوب' },
  create: 'إضافة طعام',
  guideTitle: 'قبل الإضافة',
  guideRules: [
    'يُرجى البحث أولًا، فقد يكون الطعام موجودًا باسم آخر.',
    'يؤخذ الرقم من جدول لمكونات الأغذية أو من بطاقة العبوة.',
    'يُذكر في الاسم إن كان مطبوخًا أو نيئًا.',
  ],
  gramUnit: 'غ',
  carbs: 'كربوهيدرات',
  fields: {
    id: 'معرّف الطعام',
    nameAr: 'الاسم بالعربية',
    nameEn: 'الاسم بالإنجليزية',
    category: 'التصنيف',
    servingLabelAr: 'الحصة بالعربية',
    servingLabel: 'الحصة بالإنجليزية',
    servingG: 'وزن الحصة (غ)',
    carbsG: 'كربوهيدرات الحصة (غ)',
  },
  servingLabelArHint: 'مقدار منزلي، مثل: كوب',
  servingLabelHint: 'المقدار نفسه، مثل: \u20661 cup\u2069',
  servingGHint: 'كما تؤكل، دون قشر أو عظم.',
  carbsGHint: 'في الحصة الواحدة، لا في 100 غ.',
  currentFigure: 'الكربوهيدرات على الهواتف الآن',
  unpublishedFigure: 'الكربوهيدرات قبل السحب',
  serving: 'الحصة',
  per100G: 'في 100 غ',
  bundledFigure: 'الرقم الأصلي في التطبيق',
  publishCorrection: 'نشر التصحيح',
  confirmationTitle: 'لم يُنشر شيء بعد. يُرجى التحقق أولًا.',
  confirmationLabel: 'راجعتُ هذه البيانات على مصدرها، وهي صحيحة.',
  warnings: {
    serving: (beforeG, afterG) =>
      `تتغير كربوهيدرات الحصة بأكثر من 25%، من ${beforeG} غ إلى ${afterG} غ.`,
    per100G: (beforeG, afterG) =>
      `تتغير الكربوهيدرات في كل 100 غ بأكثر من 25%، من ${beforeG} غ إلى ${afterG} غ.`,
    republished: 'سبق سحب هذا الطعام، وسيعيده الاستيراد إلى الهواتف.',
    renamed: 'يتغير الاسمان معًا. يُرجى التأكد من أنه الطعام نفسه.',
    duplicateName: (name) =>
      `«${name}» يحمل أحد هذين الاسمين، فسيظهر الطعامان معًا للأهل. لتغيير رقمه يُصحَّح ذلك الطعام نفسه.`,
  },
  errors: {
    notArabic: 'يُرجى الكتابة بحروف عربية.',
    notNumber: 'يُرجى إدخال عدد الغرامات، مثل 44.2، بمنزلتين عشريتين على الأكثر ودون فاصل آلاف.',
    unknownCategory: 'هذا ليس من تصنيفات التطبيق.',
    servingOutOfRange: (maxG) => `يجب أن يكون وزن الحصة أكبر من 0 وألا يتجاوز ${maxG} غ.`,
    carbsExceedServing: (servingG) =>
      `لا يمكن أن تزيد الكربوهيدرات على وزن الحصة، وهو ${servingG} غ.`,
    labelWeightMismatch: (labelG, servingG) =>
      `المكتوب هنا ${labelG} غ، لكن وزن الحصة ${servingG} غ.`,
  },
  unpublishTitle: 'سحب هذا الطعام؟',
  unpublishText: 'يختفي من «بحث الأطعمة» على كل هاتف عند مزامنته التالية، ويمكن نشره من جديد.',
};

export const foodStrings = { ar, en };
