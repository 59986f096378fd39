const en = {
  title: 'Meter',
  description: 'The text and the shop button on the app’s Get a Meter screen.',
  fields: { meterText: 'Arabic text', meterTextEn: 'English text', meterShopUrl: 'Shop link' },
  englishHint: 'If this is empty, English readers see the Arabic text.',
  linkHint: 'If this is empty, the app hides the button and shows a note.',
  current: 'On phones now',
  openShop: 'Try the shop link',
  noText: 'No text is published.',
  noLink: 'No link is published, so the button is hidden.',
};

const ar: typeof en = {
  title: 'جهاز القياس',
  description: 'النص وزر المتجر في شاشة «جهاز القياس» في التطبيق.',
  fields: {
    meterText: 'النص بالعربية',
    meterTextEn: 'النص بالإنجليزية',
    meterShopUrl: 'رابط المتجر',
  },
  englishHint: 'إن تُرك فارغًا ظهر النص العربي لمستخدمي الإنجليزية.',
  linkHint: 'إن تُرك فارغًا أخفى التطبيق الزر وعرض ملاحظة.',
  current: 'على الهواتف الآن',
  openShop: 'تجربة رابط المتجر',
  noText: 'لا نص منشور.',
  noLink: 'لا رابط منشور، فالزر مخفي.',
};

export const meterStrings = { ar, en };
