import type { ArabicCatalog } from '../catalog';
import type { backup as english } from '../en/backup';

export const backup: ArabicCatalog<typeof english> = {
  title: 'النسخ الاحتياطي',
  sections: {
    profiles: 'الأشخاص',
    entries: 'التسجيلات',
    userFoods: 'أطعمتي',
    savedMeals: 'الوجبات',
    favoriteFoods: 'المفضلة',
    bookmarks: 'مقالات محفوظة',
  },
  create: {
    title: 'كل بياناتك في ملف واحد',
    description: 'معاملات كل شخص وأهدافه وسجله، مع أطعمتك ومقالاتك المحفوظة.',
    action: 'إنشاء نسخة احتياطية',
    progress: 'جارٍ تجهيز النسخة',
    failed: 'لم تُنشأ النسخة الاحتياطية',
    storageHint: 'يُرجى التأكد من وجود مساحة في الهاتف ثم إعادة المحاولة.',
    tooLarge:
      'حجم بياناتك يتجاوز حد النسخة، وهو %{maxMegabytes} ميغابايت. يُرجى إبلاغنا من «تواصل معنا».',
    invalid:
      'في هذا الهاتف قيمة غير مقبولة. يُرجى تصحيحها وإعادة المحاولة، أو إبلاغنا من «تواصل معنا».',
    doneTitle: 'تم إنشاء ملف النسخة',
    doneDescription: 'يُرجى التأكد من وصوله إلى المكان المختار، خارج هذا الهاتف.',
    privacyTitle: 'في الملف بيانات صحية',
    privacyDescription: 'الملف بلا كلمة مرور. مقدار لا يرسله إلى أي جهة، واختيار وجهته لك.',
  },
  newPhone: {
    title: 'الانتقال إلى هاتف جديد',
    create: { title: 'إنشاء النسخة', description: 'بعد آخر جرعة تُسجَّل في هذا الهاتف.' },
    send: { title: 'إرسال الملف', description: 'ثم حفظه في الهاتف الجديد.' },
    restore: { title: 'الاستعادة', description: 'يعرضها مقدار في آخر خطوة من الإعداد.' },
  },
  restore: {
    title: 'الاستعادة',
    action: 'استعادة نسخة احتياطية',
    description: 'معاينة ما سيُضاف قبل أي تغيير',
    reading: 'جارٍ فحص الملف',
    writing: 'جارٍ استعادة البيانات',
    confirm: 'استعادة',
    chooseAnother: 'اختيار ملف آخر',
    unchanged: 'لم يتغير شيء في هذا الهاتف.',
    failed: 'تعذّرت الاستعادة ولم يتغير شيء. يُرجى التأكد من وجود مساحة في الهاتف ثم إعادة المحاولة.',
  },
  preview: {
    madeAt: 'نسخة أُنشئت الساعة %{time}',
    upToDateTitle: 'لا جديد في هذه النسخة',
    upToDateDescription: 'في هذا الهاتف كل ما في النسخة، أو ما هو أحدث منه.',
    futureTitle: 'يُرجى التأكد من تاريخ الهاتف',
    futureDescription:
      'تاريخ النسخة في المستقبل. الجرعة المؤرخة في المستقبل تُحسب كاملة ضمن الإنسولين النشط.',
    separateTitle: 'يبقى كل شخص منفصلًا',
    separateDescription: 'السجلات لا تختلط، فلا تُحسب جرعات شخص ضمن الإنسولين النشط لغيره.',
    unnamed: 'المعاملات والسجل',
    previousName: 'الاسم في هذا الهاتف: %{name}',
    kinds: {
      added: 'من النسخة',
      replaced: 'أحدث في النسخة',
      kept: 'في الهاتف والنسخة',
      notInBackup: 'في هذا الهاتف فقط',
    },
    addedEntries: {
      zero: 'لا تسجيلات جديدة',
      one: 'تسجيل جديد',
      two: 'تسجيلان جديدان',
      few: '%{count} تسجيلات جديدة',
      many: '%{count} تسجيلًا جديدًا',
      other: '%{count} تسجيل جديد',
    },
    storedEntries: {
      zero: 'لا تسجيلات',
      one: 'تسجيل واحد',
      two: 'تسجيلان',
      few: '%{count} تسجيلات',
      many: '%{count} تسجيلًا',
      other: '%{count} تسجيل',
    },
    updatedCount: 'المحدَّث: %{updatedCount}',
    skippedEntries: 'تسجيلات لن تُستعاد لأنها في سجل شخص آخر هنا: %{skippedCount}',
    sharedTitle: 'الأطعمة والمقالات',
    mergeNote: 'لن يُحذف شيء، وما حُذف بعد إنشاء هذه النسخة سيعود.',
    nameHint: 'اسم مختلف لكل شخص يوضّح لمن تُحسب الجرعة.',
    backupName: 'اسم الشخص الذي في النسخة',
    storedName: 'اسم الشخص الذي في هذا الهاتف',
  },
  changes: {
    phone: 'الهاتف',
    backup: 'النسخة',
    replaced: 'ستُستبدل هذه القيم',
    kept: 'تبقى قيم هذا الهاتف',
    keep: 'الإبقاء على قيم هذا الهاتف',
    units: 'وحدات القياس',
    hours: 'الوقت',
    contact: 'رقم في ورقة الرعاية',
    confirmTitle: 'استبدال هذه القيم؟',
    confirmMessage:
      'الجرعات تُحسب من المعاملات ووحدات القياس. يُرجى التأكد من أن قيم النسخة هي المعتمدة اليوم.',
    confirm: 'استبدال واستعادة',
  },
  done: {
    title: 'تمت استعادة بياناتك',
    description: 'قبل الجرعة القادمة، يُرجى التأكد من أن هذه هي آخر معاملات حددها الطبيب.',
    dosesTitle: 'هل أُعطي إنسولين في الساعات الأخيرة؟',
    dosesDescription:
      'ليس في النسخة أي جرعة بعد %{time}. يُرجى تسجيل الناقص ليُحسب ضمن الإنسولين النشط.',
  },
  problems: {
    tooLarge: {
      title: 'الملف كبير جدًا',
      description: 'نسخة مقدار الاحتياطية لا تزيد على %{maxMegabytes} ميغابايت.',
    },
    foreign: {
      title: 'هذا الملف ليس نسخة من مقدار',
      description: 'يُرجى اختيار الملف كما حفظه مقدار، واسمه يبدأ بـ %{filePrefix}.',
    },
    truncated: {
      title: 'النسخة ناقصة أو تالفة',
      description: 'وصل الملف ناقصًا أو جرى تعديله. يُرجى تنزيل الملف الأصلي أو إرساله من جديد.',
    },
    newerVersion: {
      title: 'النسخة تحتاج إلى إصدار أحدث',
      description: 'يُرجى تحديث مقدار ثم استعادة الملف من جديد.',
    },
    invalidStructure: {
      title: 'النسخة تالفة',
      description: 'جزء منها مفقود أو معدَّل. يُرجى استخدام الملف الأصلي أو إنشاء نسخة جديدة.',
    },
    invalidRecord: {
      title: 'في النسخة قيمة غير مقبولة',
      description: 'يُرجى استخدام الملف الأصلي أو إنشاء نسخة جديدة.',
    },
    unreadable: {
      title: 'تعذّر فتح الملف',
      description:
        'قد لا يكون نسخة من مقدار. وإن كان نسخة، فيُرجى حفظه في هذا الهاتف ثم اختياره من جديد.',
    },
    entryLocation: 'تسجيل %{date}، %{time}',
    location: '%{section}، العنصر %{recordNumber}',
    fields: { glucoseMgdl: 'السكر', carbsG: 'الكربوهيدرات', insulinUnits: 'الإنسولين' },
  },
};
