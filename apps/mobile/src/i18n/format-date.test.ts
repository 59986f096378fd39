import { expect, jest, test } from '@jest/globals';
import { formatDate } from './format-date';

test('uses Western digits on an engine that ignores the numbering system extension', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce((_locale, options) => new DateTimeFormat('ar-u-nu-arab', options));

  const text = formatDate(Date.parse('2027-01-10T14:05:00+02:00'), 'time', 'ar');

  expect(text).toMatch(/^2:05\sم$/);
});
