import type { GlucoseUnit } from '@miqdar/clinical';
import type { Profile } from '../../database/schema';
import type { Translator } from '../../i18n';
import { createFileName } from '../../services/files';
import { formatIsoDate } from './numeric-dates';

/** What every document is made from. The translator has the document's language, not the app's. */
export type DocumentContext = Translator & { profile: Profile; unit: GlucoseUnit; nowMs: number };

export function createDocumentFileName(
  title: string,
  extension: string,
  { profile, nowMs }: DocumentContext,
): string {
  return createFileName([title, profile.name, formatIsoDate(new Date(nowMs))], extension);
}
