import {
  classifyGlucose,
  formatGlucose,
  getEntryReading,
  type GlucoseClass,
} from '@miqdar/clinical';
import { MISSING_VALUE } from '../../../components/quantity-text';
import type { ExportedEntry } from '../../../data/documents/repository';
import { getTargetRange } from '../../../data/profile/selectors';
import { formatDate, type Language } from '../../../i18n';
import type { DocumentContext } from '../document-context';

const CLASS_MARKS: Record<GlucoseClass, string> = {
  veryLow: '↓↓',
  low: '↓',
  inRange: '',
  high: '↑',
  veryHigh: '↑↑',
};

export type ReadingView = { value: string; glucoseClass: GlucoseClass; mark: string };

export function createReadingView(
  entry: ExportedEntry,
  context: DocumentContext,
): ReadingView | null {
  const reading = getEntryReading(entry);
  if (reading === null) return null;
  const glucoseClass = classifyGlucose(reading, getTargetRange(context.profile));
  return {
    value: formatGlucose(reading, context.unit),
    glucoseClass,
    mark: CLASS_MARKS[glucoseClass],
  };
}

export function formatOptionalGlucose(valueMgdl: number | null, { unit }: DocumentContext): string {
  return valueMgdl === null ? MISSING_VALUE : formatGlucose(valueMgdl, unit);
}

export function formatWeekdayAndDate(timeMs: number, language: Language): string {
  return `${formatDate(timeMs, 'weekday', language)} ${formatDate(timeMs, 'dayMonth', language)}`;
}
