import { describe, expect, test } from 'vitest';
import { normalizeSearchText, tokenizeSearchText } from './search-text';

describe('normalizeSearchText', () => {
  test.each([
    ['diacritics', 'مَلُوخِيَّة', 'ملوخية'],
    ['tatweel', 'خبـــز', 'خبز'],
    ['hamza above alef', 'أرز', 'ارز'],
    ['hamza below alef', 'إجاص', 'اجاص'],
    ['madda', 'آيس', 'ايس'],
    ['hamza above yeh', 'فطائر', 'فطاير'],
    ['a standalone hamza', 'فاصولياء', 'فاصوليا'],
    ['teh marbuta', 'كبسة', 'كبسه'],
    ['alef maksura', 'كشرى', 'كشري'],
    ['the definite article', 'الأرز', 'أرز'],
    ['Persian kaf and yeh', 'کیک', 'كيك'],
    ['dialect letters', 'چباتي', 'جباتي'],
    ['Arabic-Indic digits', '٣ تمرات', '3 تمرات'],
    ['direction marks', '\u200fموز\u200e', 'موز'],
    ['Latin case and accents', 'Crème', 'creme'],
    ['apostrophes', 'Ma’amoul', 'maamoul'],
  ])('ignores %s', (_variant, text, equivalentText) => {
    expect(normalizeSearchText(text)).toBe(normalizeSearchText(equivalentText));
  });

  test('keeps a leading ال that only one letter follows', () => {
    expect(normalizeSearchText('ألف')).toBe('الف');
  });
});

describe('tokenizeSearchText', () => {
  test('splits on Arabic and Latin punctuation', () => {
    expect(tokenizeSearchText('خبز، موز (rice-cake)')).toEqual(['خبز', 'موز', 'rice', 'cake']);
  });

  test('returns no tokens for text without letters or digits', () => {
    expect(tokenizeSearchText(' ؟! 🍎 ')).toEqual([]);
  });
});
