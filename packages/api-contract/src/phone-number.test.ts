import { getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { COUNTRY_CODES } from './countries';
import { normalizePhoneNumber } from './phone-number';

const ARAB_LEAGUE_CODES = COUNTRY_CODES.filter((code) => code !== 'other');

test('lists 22 states', () => {
  expect(ARAB_LEAGUE_CODES).toHaveLength(22);
});

test.each(ARAB_LEAGUE_CODES)('accepts the local form of a mobile number in %s', (country) => {
  const example = getExampleNumber(country, examples);

  expect(normalizePhoneNumber(example?.formatNational() ?? '', country)).toBe(example?.number);
});

test.each([
  ['Arabic-Indic digits', '٠١٠٠١٢٣٤٥٦٧', 'EG'],
  ['separators', '(010) 0123-4567', 'EG'],
  ['the direction marks of a pasted number', '\u202A+20 100 123 4567\u202C', 'EG'],
  ['the code of another country', '+201001234567', 'SA'],
  ['a leading 00', '00201001234567', 'other'],
] as const)('accepts %s', (_description, text, country) => {
  expect(normalizePhoneNumber(text, country)).toBe('+201001234567');
});

test.each([
  ['too few digits', '0100', 'EG'],
  ['words around the number', 'call 01001234567', 'EG'],
  ['a local form without a country', '01001234567', 'other'],
] as const)('refuses %s', (_description, text, country) => {
  expect(normalizePhoneNumber(text, country)).toBeNull();
});
