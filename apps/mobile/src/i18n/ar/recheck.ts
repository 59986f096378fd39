import type { ArabicCatalog } from '../catalog';
import type { recheck as english } from '../en/recheck';

export const recheck: ArabicCatalog<typeof english> = {
  waitingTitle: 'إعادة القياس',
  dueAt: 'موعدها %{time}',
  dueTitle: 'حان وقت إعادة القياس',
  treatedAt: 'عولج الهبوط عند %{time}',
  enterReading: 'إدخال القراءة الجديدة',
  setTimer: 'ضبط مؤقّت الهاتف',
  timerLabel: 'إعادة قياس السكر',
  timerSet: 'تم ضبط مؤقّت الهاتف',
  timerFailed: 'تعذّر ضبط المؤقّت. يُرجى ضبطه من تطبيق الساعة.',
  doesNotRing: 'هذا العدّاد لا يرنّ. يُرجى ضبط مؤقّت من تطبيق الساعة.',
};
