import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { CountryCode } from './countries';

// Contacts apps wrap a copied number in bidirectional control characters.
const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const INTERNATIONAL_PREFIX = /^[0٠۰]{2}/;

/** Returns the number in E.164 form, or null if invalid. A local form is read as in `country`. */
export function normalizePhoneNumber(text: string, country: CountryCode): string | null {
  const numberText = text.replace(BIDI_CONTROLS, '').trim().replace(INTERNATIONAL_PREFIX, '+');
  const phoneNumber = parsePhoneNumberFromString(numberText, {
    defaultCountry: country === 'other' ? undefined : country,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
