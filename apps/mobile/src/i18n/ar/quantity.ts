import type { ArabicCatalog } from '../catalog';
import type { quantity as english } from '../en/quantity';

export const quantity: ArabicCatalog<typeof english> = {
  gramsSymbol: 'غ',
  unitsSymbol: 'وحدة',
  // These words follow a figure, where the dual form would state the number twice.
  unitsWord: { zero: 'وحدة', one: 'وحدة', two: 'وحدة', few: 'وحدات', many: 'وحدة', other: 'وحدة' },
  gramsWord: {
    zero: 'غرام',
    one: 'غرام',
    two: 'غرام',
    few: 'غرامات',
    many: 'غرامًا',
    other: 'غرام',
  },
  exchangeGrams: 'غرامات نقطة البدائل',
  exchangeGramsHint:
    'تحسب العيادات النقطة 10 أو 12 أو 15 غرامًا من الكربوهيدرات. يُرجى اختيار ما تعتمده عيادتكم.',
  errors: {
    empty: 'يُرجى إدخال رقم',
    notANumber: 'يُرجى كتابة أرقام فقط، بمنزلتين عشريتين على الأكثر.',
    outOfRange: 'يُرجى إدخال رقم من %{min} إلى %{max}',
    tddOutOfRange: 'يُرجى إدخال جرعة يومية من %{min} إلى %{max} وحدة',
  },
};
