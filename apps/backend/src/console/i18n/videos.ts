const en = {
  title: 'Videos',
  description: 'Short answers to common questions, played inside the app.',
  statuses: { published: 'Published', unpublished: 'Withdrawn' },
  emptyTitle: 'No videos yet',
  emptyText: 'Upload an MP4 file, or give the direct address of one.',
  create: 'New video',
  edit: 'Edit video',
  fields: {
    title: 'Title',
    duration: 'Length',
    videoFile: 'Video file',
    url: 'Or a direct address',
    thumbnailFile: 'Thumbnail',
  },
  durationHint: 'Minutes and seconds, such as 3:45.',
  videoFileHint: (megabytes: number) => `MP4, up to ${megabytes} MB. H.264 plays on every phone.`,
  urlHint:
    'An https address of an .mp4 file or an HLS .m3u8 playlist, not a YouTube or Facebook page.',
  thumbnailHint: (megabytes: number) =>
    `JPEG, PNG or WebP, up to ${megabytes} MB. A wide picture fits best.`,
  replaceHint: 'Choose a file only to replace the current one.',
  preview: 'Preview',
  previewHint: 'The video plays here once you choose it, and its length is filled in.',
  uploading: 'Uploading. Keep this page open.',
  uploadFailed:
    'The upload did not finish. Your text and files are still here: check the connection and try again.',
  invalidDuration: 'Enter minutes and seconds, such as 3:45.',
  notMp4: 'This is not an MP4 video. Export it as MP4; renaming the file is not enough.',
  notImage: 'This is not a JPEG, PNG or WebP picture.',
  sourceRequired: 'Choose a video file or enter a direct address.',
  sourceConflict: 'Give a file or an address, not both. Clear the address to use the file.',
  urlProblems: {
    malformed: 'Enter the whole address, starting with https://',
    pageLink:
      'This is a page on YouTube, Facebook or a similar site. The app’s player cannot stream a page, so upload the MP4 file instead.',
    notMedia: 'The app’s player needs the file itself: an address that ends in .mp4 or .m3u8.',
    insecure: 'Phones refuse video from an http address. Use its https address.',
  },
  unpublishTitle: 'Withdraw this video?',
  unpublishText:
    'It leaves every phone at the next sync. It stays here, and you can publish it again.',
  deleteTitle: 'Delete this video?',
  deleteText: 'The video and its uploaded files are removed for good.',
};

const ar: typeof en = {
  title: 'الفيديوهات',
  description: 'إجابات قصيرة عن الأسئلة الشائعة، تُشاهد داخل التطبيق.',
  statuses: { published: 'منشور', unpublished: 'مسحوب' },
  emptyTitle: 'لا فيديوهات بعد',
  emptyText: 'يمكن رفع ملف MP4 أو إدخال رابطه المباشر.',
  create: 'فيديو جديد',
  edit: 'تحرير الفيديو',
  fields: {
    title: 'العنوان',
    duration: 'المدة',
    videoFile: 'ملف الفيديو',
    url: 'أو رابط مباشر',
    thumbnailFile: 'الصورة المصغّرة',
  },
  durationHint: 'بالدقائق والثواني، مثل 3:45.',
  videoFileHint: (megabytes) =>
    `بصيغة MP4، حتى ${megabytes} ميغابايت. ترميز H.264 يعمل على كل الهواتف.`,
  urlHint: 'رابط https لملف mp4 أو لقائمة HLS بامتداد m3u8، لا صفحة على يوتيوب أو فيسبوك.',
  thumbnailHint: (megabytes) =>
    `بصيغة JPEG أو PNG أو WebP، حتى ${megabytes} ميغابايت. الصورة العريضة أنسب.`,
  replaceHint: 'لا حاجة إلى اختيار ملف إلا لاستبدال الملف الحالي.',
  preview: 'معاينة',
  previewHint: 'يظهر الفيديو هنا بعد اختياره، وتُملأ مدته تلقائيًا.',
  uploading: 'جارٍ الرفع. يُرجى إبقاء الصفحة مفتوحة.',
  uploadFailed:
    'لم يكتمل الرفع. النص والملفات باقية هنا؛ يُرجى التحقق من الاتصال والمحاولة من جديد.',
  invalidDuration: 'يُرجى إدخال الدقائق والثواني، مثل 3:45.',
  notMp4: 'هذا ليس فيديو MP4. يُرجى تصديره بهذه الصيغة، فتغيير اسم الملف لا يكفي.',
  notImage: 'هذه ليست صورة بصيغة JPEG أو PNG أو WebP.',
  sourceRequired: 'يُرجى اختيار ملف فيديو أو إدخال رابط مباشر.',
  sourceConflict: 'يكفي الملف أو الرابط. لاستخدام الملف يُرجى مسح الرابط.',
  urlProblems: {
    malformed: 'يُرجى إدخال الرابط كاملًا، وأوله \u2066https://\u2069',
    pageLink:
      'هذه صفحة على يوتيوب أو فيسبوك أو موقع مشابه، ومشغّل التطبيق لا يستطيع بث الصفحات. يُرجى رفع ملف MP4 بدلًا منها.',
    notMedia: 'يحتاج مشغّل التطبيق إلى الملف نفسه: رابط ينتهي بامتداد mp4 أو m3u8.',
    insecure: 'ترفض الهواتف الفيديو من رابط http. يُرجى استخدام رابط https.',
  },
  unpublishTitle: 'سحب هذا الفيديو؟',
  unpublishText: 'يختفي من كل هاتف عند مزامنته التالية، ويبقى هنا ويمكن نشره من جديد.',
  deleteTitle: 'حذف هذا الفيديو؟',
  deleteText: 'يُحذف الفيديو وملفاته المرفوعة نهائيًا.',
};

export const videoStrings = { ar, en };
