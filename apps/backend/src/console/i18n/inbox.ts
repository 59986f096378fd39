const en = {
  title: 'Inbox',
  description: 'Questions sent from the app. Those that have waited longest come first.',
  searchLabel: 'Search by name or question',
  statuses: { unanswered: 'Unanswered', answered: 'Answered' },
  emptyTitle: 'No messages yet',
  emptyText: 'Questions sent from the Contact screen of the app arrive here.',
  question: 'Question',
  childAge: 'Child’s age',
  receivedAt: 'Received',
  repliedAt: 'Answered',
  reply: 'Reply',
  replyHint: 'Read it over before sending: the sender may act on it before seeing a correction.',
  correctionHint:
    'A correction replaces the reply when the sender next opens My messages. They are not notified, so say what changed.',
  currentReply: 'The reply that was sent',
  prescribingReminder:
    'Answers prescribe no medicines and no doses, because that needs an examination. Refer the sender to their doctor, or to emergency care if it sounds urgent.',
  sendReply: 'Send reply',
  correctReply: 'Save correction',
  replyConflict:
    'Your reply was not sent: someone else replied while you were writing. Read their reply; saving again replaces it with yours.',
  nextUnanswered: 'Next unanswered',
  startArticle: 'Start an article from this',
  erase: 'Erase message',
  eraseTitle: 'Erase this message?',
  eraseText:
    'The question, the reply and the sender’s details are removed from the server for good. The copy on the sender’s phone stays.',
};

const ar: typeof en = {
  title: 'الرسائل',
  description: 'الأسئلة الواردة من التطبيق، وأطولها انتظارًا في الأعلى.',
  searchLabel: 'البحث بالاسم أو بنص السؤال',
  statuses: { unanswered: 'بانتظار الرد', answered: 'تم الرد' },
  emptyTitle: 'لا رسائل بعد',
  emptyText: 'تصل إلى هنا الأسئلة المرسلة من شاشة «تواصل معنا» في التطبيق.',
  question: 'السؤال',
  childAge: 'عمر الطفل',
  receivedAt: 'وقت الوصول',
  repliedAt: 'وقت الرد',
  reply: 'الرد',
  replyHint: 'يُرجى مراجعة الرد قبل إرساله، فقد يعمل به المرسل قبل أن يرى أي تصحيح.',
  correctionHint:
    'يحل التصحيح محل الرد عندما يفتح المرسل «رسائلي» في المرة القادمة. لا يصله إشعار، فيُرجى توضيح ما تغيّر.',
  currentReply: 'الرد الذي أُرسل',
  prescribingReminder:
    'لا نصف في ردودنا أدوية ولا جرعات، لأن ذلك يحتاج إلى فحص الحالة. يُحال السائل إلى طبيبه، أو إلى الطوارئ إن بدت الحالة عاجلة.',
  sendReply: 'إرسال الرد',
  correctReply: 'حفظ التصحيح',
  replyConflict:
    'لم يُرسل هذا الرد: ردّ شخص آخر أثناء كتابته. يُرجى قراءة رده أولًا، فالحفظ مرة أخرى يستبدله.',
  nextUnanswered: 'السؤال التالي',
  startArticle: 'بدء مقال من هذا السؤال',
  erase: 'محو الرسالة',
  eraseTitle: 'محو هذه الرسالة؟',
  eraseText:
    'يُمحى السؤال والرد وبيانات المرسل من الخادم نهائيًا، وتبقى النسخة التي على هاتف المرسل.',
};

export const inboxStrings = { ar, en };
