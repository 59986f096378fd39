import { array, maxLength, minLength, object, refine, string } from 'zod/mini';
import { NAME_MAX_LENGTH } from '../../database/schema';

/** The care sheet has room for this many contacts. */
export const MAX_CONTACT_COUNT = 3;

const PHONE_PATTERN = /^\+?[\d ()-]{2,19}$/;
const MIN_DIGIT_COUNT = 2;
const MAX_DIGIT_COUNT = 15;

/** Accepts local forms and short codes, such as an ambulance's, since a person dials the number. */
export function isDialableNumber(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, '').length;
  return (
    PHONE_PATTERN.test(phone) && digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT
  );
}

export const emergencyContactsSchema = array(
  object({
    name: string().check(minLength(1), maxLength(NAME_MAX_LENGTH)),
    phone: string().check(refine(isDialableNumber)),
  }),
).check(maxLength(MAX_CONTACT_COUNT));
