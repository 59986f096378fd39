import { formatGlucose } from '@miqdar/clinical';
import Papa from 'papaparse';
import type { ExportedEntry } from '../../../data/documents/repository';
import { LOG_CONTEXTS } from '../../../database/schema';
import type { DocumentContext } from '../document-context';
import { formatClockTime, formatIsoDate, formatUtcOffset } from '../numeric-dates';

const LINE_END = '\r\n';

// Where Excel's list separator is the semicolon, a cell also starts after each semicolon and line
// break inside a quoted field. Papa Parse's escapeFormulae guards only the start of the field.
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[ "]*[=+\-@＝＋－＠])/g;

/** Starts with the byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader({ t, unit }: DocumentContext): string {
  const columnNames = [
    t('profile.name.label'),
    t('log.entry.date'),
    t('log.columns.time'),
    t('documents.csv.timeZone'),
    `${t('log.columns.glucose')} (${t(`glucose.units.${unit}`)})`,
    t('documents.csv.meterLimit'),
    `${t('report.carbsG')} (${t('quantity.gramsSymbol')})`,
    `${t('report.rapidUnits')} (${t('quantity.unitsSymbol')})`,
    `${t('report.basalUnits')} (${t('quantity.unitsSymbol')})`,
    t('log.entry.context'),
    t('log.columns.note'),
  ];
  return Papa.BYTE_ORDER_MARK + formatLine(columnNames.map(formatTextField));
}

export function formatCsvRows(
  entries: readonly ExportedEntry[],
  { t, unit, profile }: DocumentContext,
): string {
  const nameField = formatTextField(profile.name);
  const contextFields = new Map(
    LOG_CONTEXTS.map((context) => [context, formatTextField(t(`log.contexts.${context}`))]),
  );

  const lines = entries.map((entry) => {
    const date = new Date(entry.takenAt);
    return formatLine([
      nameField,
      formatIsoDate(date),
      formatClockTime(date),
      formatUtcOffset(date),
      entry.glucoseMgdl === null ? null : formatGlucose(entry.glucoseMgdl, unit),
      entry.meterLimit,
      entry.carbsG,
      entry.insulinKind === 'rapid' ? entry.insulinUnits : null,
      entry.insulinKind === 'basal' ? entry.insulinUnits : null,
      contextFields.get(entry.context),
      entry.note === '' ? null : formatTextField(entry.note),
    ]);
  });
  return lines.join('');
}

function formatLine(fields: (string | number | null | undefined)[]): string {
  return fields.join(',') + LINE_END;
}

/** Only text takes the slow quoting step, since dates and numbers never need quotes. */
function formatTextField(text: string): string {
  return Papa.unparse([[text.replace(FORMULA_START_PATTERN, "$1'")]]);
}
