import { findLowEvents } from '@miqdar/clinical';
import { MISSING_VALUE } from '../../../components/quantity-text';
import type { ExportedEntry } from '../../../data/documents/repository';
import { getDayRange } from '../../../data/log/local-days';
import { formatDate } from '../../../i18n';
import type { DocumentContext } from '../document-context';
import { formatClockTime, formatHoursAndMinutes } from '../numeric-dates';
import type { DocumentHeader, PrintContent } from '../print-document';
import { createFactorsView } from './factors-view';
import { createChartView } from './hourly-chart';
import { createLogbookTables } from './logbook-view';
import { groupEntriesByDay, TIME_SLOTS, type ReportDay } from './report-days';
import { REPORT_CSS } from './report-styles';
import { REPORT_TEMPLATE } from './report-template';
import { createReadingView, formatWeekdayAndDate, type ReadingView } from './report-text';
import { createSummaryView } from './summary-view';

type EntryView = { date: string; time: string; reading: ReadingView | null };
type NotesView = { date: string; items: { time: string; note: string }[] };

/** `entries` are those of the last `dayCount` days, oldest first. */
export function createReportContent(
  entries: readonly ExportedEntry[],
  dayCount: number,
  context: DocumentContext,
): PrintContent {
  const { t, profile, nowMs } = context;
  const days = groupEntriesByDay(entries, nowMs);
  const view = {
    header: createHeader(dayCount, context),
    labels: createLabels(context),
    summary: createSummaryView(entries, days, context),
    chart: createChartView(entries, context),
    factors: createFactorsView(context),
    slots: TIME_SLOTS.map(({ name, startHour, endHour }) => ({
      name: t(`report.slots.${name}`),
      hours: `${formatHoursAndMinutes(startHour, 0)}–${formatHoursAndMinutes(endHour, 0)}`,
    })),
    logbookTables: createLogbookTables(days, context),
    lows: findLowEvents(entries, profile.targetLow).map(({ entry, carbsG, recheckEntry }) => ({
      ...createEntryView(entry, context),
      occasion: t(`log.contexts.${entry.context}`),
      carbs: carbsG === null ? MISSING_VALUE : `${carbsG} ${t('quantity.gramsSymbol')}`,
      recheck: recheckEntry && createEntryView(recheckEntry, context),
    })),
    notes: days.map((day) => createNotesView(day, context)).filter(({ items }) => items.length > 0),
  };
  return { template: REPORT_TEMPLATE, css: REPORT_CSS, view };
}

function createEntryView(entry: ExportedEntry, context: DocumentContext): EntryView {
  return {
    date: formatWeekdayAndDate(entry.takenAt, context.language),
    time: formatClockTime(new Date(entry.takenAt)),
    reading: createReadingView(entry, context),
  };
}

function createNotesView(
  { startMs, entries }: ReportDay,
  { language }: DocumentContext,
): NotesView {
  return {
    date: formatWeekdayAndDate(startMs, language),
    items: entries
      .filter(({ note }) => note !== '')
      .map(({ takenAt, note }) => ({ time: formatClockTime(new Date(takenAt)), note })),
  };
}

function createHeader(
  dayCount: number,
  { t, language, unit, nowMs }: DocumentContext,
): DocumentHeader {
  const startDate = formatDate(getDayRange(nowMs, dayCount).startMs, 'dayMonthYear', language);
  const endDate = formatDate(nowMs, 'dayMonthYear', language);
  return {
    title: t('report.title'),
    primaryDetail: `${startDate} – ${endDate}`,
    secondaryDetail: `${t('log.period.dayCount', { count: dayCount })} · ${t('report.glucoseUnit', { unit: t(`glucose.units.${unit}`) })}`,
  };
}

function createLabels({ t, unit }: DocumentContext): Record<string, string> {
  return {
    byClass: t('report.byClass'),
    byContext: t('report.byContext'),
    byHour: t('report.byHour'),
    low: t('glucose.classes.low'),
    inRange: t('glucose.classes.inRange'),
    high: t('glucose.classes.high'),
    median: t('report.median'),
    targetRange: t('report.targetRange'),
    factors: t('report.factors'),
    footnote: t('report.footnote'),
    logbook: t('report.logbook'),
    logbookLegend: t('report.logbookLegend', { unit: t(`glucose.units.${unit}`) }),
    dayTotal: t('report.dayTotal'),
    carbs: t('log.columns.carbs'),
    rapid: t('log.insulinKinds.rapid'),
    basal: t('log.insulinKinds.basal'),
    date: t('log.entry.date'),
    time: t('log.columns.time'),
    glucose: t('log.columns.glucose'),
    occasion: t('log.entry.context'),
    lows: t('report.lowReadings'),
    noLows: t('report.noLows'),
    recheck: t('report.recheck'),
    notes: t('report.notes'),
  };
}
