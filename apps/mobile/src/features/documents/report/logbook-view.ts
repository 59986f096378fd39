import { MISSING_VALUE } from '../../../components/quantity-text';
import type { ExportedEntry } from '../../../data/documents/repository';
import { formatDate } from '../../../i18n';
import type { DocumentContext } from '../document-context';
import { formatClockTime } from '../numeric-dates';
import { filterEntriesInSlot, TIME_SLOTS, type ReportDay } from './report-days';
import { createReadingView, type ReadingView } from './report-text';

/** A table of this many lines fits on a page, where a row's padding counts as half a line. */
const MAX_TABLE_LINE_COUNT = 66;
const ROW_PADDING_LINE_COUNT = 0.5;
const DATE_LINE_COUNT = 2;
const MAX_LINE_LENGTH = 18;

type LineView = { time: string; reading: ReadingView | null; amounts: string };

type DayView = {
  weekday: string;
  date: string;
  cells: { lines: LineView[] }[];
  totals: (number | string)[];
};

export type LogbookTableView = { days: DayView[] };

type AmountLabels = { grams: string; rapid: string; basal: string };

/**
 * WebKit neither repeats a table's header on a new page nor keeps a row in one piece, so the
 * logbook is paginated here, into one table for each page.
 */
export function createLogbookTables(
  days: readonly ReportDay[],
  context: DocumentContext,
): LogbookTableView[] {
  const { t } = context;
  const labels = {
    grams: t('quantity.gramsSymbol'),
    rapid: t('log.insulinKinds.rapid'),
    basal: t('log.insulinKinds.basal'),
  };
  const tables: LogbookTableView[] = [];
  let tableLineCount = 0;

  for (const day of days) {
    const dayView = createDayView(day, labels, context);
    const lineCount =
      ROW_PADDING_LINE_COUNT +
      Math.max(DATE_LINE_COUNT, ...dayView.cells.map(({ lines }) => lines.length));
    const table = tables.at(-1);
    if (table !== undefined && tableLineCount + lineCount <= MAX_TABLE_LINE_COUNT) {
      table.days.push(dayView);
      tableLineCount += lineCount;
    } else {
      tables.push({ days: [dayView] });
      tableLineCount = lineCount;
    }
  }
  return tables;
}

function createDayView(
  { startMs, entries, totals }: ReportDay,
  labels: AmountLabels,
  context: DocumentContext,
): DayView {
  return {
    weekday: formatDate(startMs, 'weekday', context.language),
    date: formatDate(startMs, 'dayMonth', context.language),
    cells: TIME_SLOTS.map((slot) => ({
      lines: createLines(filterEntriesInSlot(entries, slot), labels, context),
    })),
    totals: [totals.carbsG, totals.rapidUnits, totals.basalUnits].map(
      (total) => total ?? MISSING_VALUE,
    ),
  };
}

/** An entry takes a line for its time and reading, and one for its amounts. A time is not repeated. */
function createLines(
  entries: readonly ExportedEntry[],
  labels: AmountLabels,
  context: DocumentContext,
): LineView[] {
  const lines: LineView[] = [];
  let previousTime = '';
  for (const entry of entries) {
    const time = formatClockTime(new Date(entry.takenAt));
    const reading = createReadingView(entry, context);
    if (reading !== null || time !== previousTime) lines.push({ time, reading, amounts: '' });
    for (const amounts of formatAmountLines(entry, labels))
      lines.push({ time: '', reading: null, amounts });
    previousTime = time;
  }
  return lines;
}

function formatAmountLines(
  { carbsG, insulinKind, insulinUnits }: ExportedEntry,
  labels: AmountLabels,
): string[] {
  const amounts: string[] = [];
  if (carbsG !== null) amounts.push(`${carbsG} ${labels.grams}`);
  if (insulinKind !== null) amounts.push(`${labels[insulinKind]} ${insulinUnits}`);
  const joinedAmounts = amounts.join(' | ');
  return amounts.length > 1 && joinedAmounts.length <= MAX_LINE_LENGTH ? [joinedAmounts] : amounts;
}
