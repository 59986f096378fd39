import { normalizeDigits } from '@miqdar/text';
import { object, overwrite, refine, string, type ZodMiniType } from 'zod/mini';
import { isDialableNumber } from '../../../data/documents/emergency-contacts';
import { createNameSchema } from '../../../data/profile/name-schema';
import type { EmergencyContact } from '../../../database/schema';
import type { Translate } from '../../../i18n';

/** A number copied from a contacts app carries direction marks and non-breaking separators. */
function normalizePhone(text: string): string {
  return normalizeDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function createContactSchema(t: Translate): ZodMiniType<EmergencyContact, EmergencyContact> {
  return object({
    name: createNameSchema(t),
    phone: string().check(
      overwrite(normalizePhone),
      refine(isDialableNumber, t('documents.contacts.invalidPhone')),
    ),
  });
}
