const en = {
  title: 'Registrations',
  description: 'People who agreed to share these details so that the team can reach them.',
  searchLabel: 'Search by name or number',
  allCountries: 'All countries',
  allRelations: 'All relations',
  columns: {
    name: 'Name',
    country: 'Country',
    relation: 'Relation',
    childBirthYear: 'Child’s birth year',
    phone: 'Contact number',
    createdAt: 'Registered',
  },
  relations: { parent: 'Parent', self: 'Has diabetes' },
  count: (rowCount: number) => `Registrations: ${rowCount}`,
  export: 'Export CSV',
  emptyTitle: 'No registrations yet',
  emptyText: 'People who register in the app’s Guide appear here.',
  eraseLabel: (name: string) => `Erase ${name}`,
  eraseTitle: 'Erase this registration?',
  eraseText:
    'The details are removed from the server for good. Delete them from any exported files too.',
};

const ar: typeof en = {
  title: 'المسجّلون',
  description: 'من وافقوا على مشاركة هذه البيانات ليتواصل معهم الفريق.',
  searchLabel: 'البحث بالاسم أو بالرقم',
  allCountries: 'كل الدول',
  allRelations: 'كل الصفات',
  columns: {
    name: 'الاسم',
    country: 'الدولة',
    relation: 'الصفة',
    childBirthYear: 'سنة ميلاد الطفل',
    phone: 'رقم التواصل',
    createdAt: 'تاريخ التسجيل',
  },
  relations: { parent: 'وليّ أمر', self: 'لديه سكري' },
  count: (rowCount) => `عدد المسجّلين: ${rowCount}`,
  export: 'تصدير CSV',
  emptyTitle: 'لا مسجّلين بعد',
  emptyText: 'يظهر هنا من يسجّل بياناته من «دليل التطبيق».',
  eraseLabel: (name) => `محو ${name}`,
  eraseTitle: 'محو هذا التسجيل؟',
  eraseText: 'تُمحى البيانات من الخادم نهائيًا. يُرجى حذفها من الملفات المصدَّرة أيضًا.',
};

export const registrationStrings = { ar, en };
