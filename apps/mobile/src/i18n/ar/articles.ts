import type { ArabicCatalog } from '../catalog';
import type { articles as english } from '../en/articles';

export const articles: ArabicCatalog<typeof english> = {
  search: 'بحث في المقالات',
  category: 'الموضوع',
  allCategories: 'كل المواضيع',
  bookmarksTitle: 'المحفوظات',
  showBookmarks: 'عرض المحفوظات',
  showAll: 'عرض كل المقالات',
  clearFilters: 'تصفّح المقالات',
  addBookmark: 'حفظ المقال',
  removeBookmark: 'إزالة من المحفوظات',
  bookmarked: 'في المحفوظات',
  latest: 'الأحدث',
  readingTime: {
    zero: 'قراءة في دقيقة',
    one: 'قراءة في دقيقة',
    two: 'قراءة في دقيقتين',
    few: 'قراءة في %{count} دقائق',
    many: 'قراءة في %{count} دقيقة',
    other: 'قراءة في %{count} دقيقة',
  },
  offline: {
    title: 'يُرجى الاتصال بالإنترنت لتحميل المقالات',
    description: 'بعد تحميلها تبقى على الهاتف للقراءة دون إنترنت.',
  },
  empty: {
    title: 'لا توجد مقالات بعد',
    description: 'ستظهر هنا إجابات عن أكثر ما تسأل عنه الأسر.',
  },
  noMatches: {
    title: 'لا توجد مقالات مطابقة',
    description: 'يمكن تجربة كلمة أخرى أو موضوع آخر.',
  },
  noBookmarks: {
    title: 'لا توجد مقالات محفوظة بعد',
    description: 'بالضغط على علامة الحفظ أعلى أي مقال يظهر هنا.',
  },
  otherLanguagesOnly: 'لا توجد مقالات بالعربية بعد',
  notFound: {
    title: 'هذا المقال غير متاح',
    description: 'ربما أُزيل، أو لم يصل إلى هذا الهاتف بعد.',
  },
  contact: { title: 'هل بقي لديك سؤال؟', description: 'يسعد فريق مقدار باستقباله' },
};
