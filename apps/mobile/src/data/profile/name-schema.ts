import { isBlank, normalizeSearchText } from '@miqdar/text';
import { maxLength, refine, string, trim, type ZodMiniString } from 'zod/mini';
import { NAME_MAX_LENGTH } from '../../database/schema';
import type { Translate } from '../../i18n';

function normalizeName(name: string): string {
  // Search normalization keeps only Arabic and Latin script.
  return normalizeSearchText(name) || name;
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

export function createNameSchema(t: Translate, takenNames: string[] = []): ZodMiniString<string> {
  return string().check(
    trim(),
    refine((name) => !isBlank(name), t('profile.name.empty')),
    maxLength(NAME_MAX_LENGTH, t('profile.name.tooLong', { maxLength: NAME_MAX_LENGTH })),
    refine(
      (name) => !takenNames.some((takenName) => isSameName(name, takenName)),
      t('profile.name.duplicate'),
    ),
  );
}
