import {
  createDoseTables,
  findLowLimitMgdl,
  formatGlucose,
  getGlucoseWarning,
  paginateDoseColumns,
  THRESHOLDS,
  type DoseColumn,
  type DoseRow,
  type DoseTables,
} from '@miqdar/clinical';
import { formatHours, formatUnits } from '../../../components/quantity-text';
import { formatMinuteRange, isolateLtr, type Translate } from '../../../i18n';
import type { DocumentContext } from '../document-context';

/** `amount` is empty where the cell holds only a word. */
export type DoseCellView = { amount: string; word: string };

export type DoseRowView = {
  range: string;
  /** Marks a range of carbs, so that nobody looks up a glucose reading in that table. */
  rangeUnit?: string;
  cells: DoseCellView[];
  /** Replaces the cells in a row that lists no dose. */
  instruction: string | null;
  isLow: boolean;
  needsKetoneCheck: boolean;
};

export type DoseTableView = {
  title: string;
  rule: string;
  heading: string;
  unit: string;
  columns: { name: string; hours: string }[];
  rows: DoseRowView[];
};

export type DosePageView = {
  /** Names the page's hours when the sheet has several pages. */
  hoursNotice: string | null;
  columnCount: number;
  /** Null without factors. */
  doses: { tables: DoseTableView[]; maxTotal: string; ketones: string } | null;
};

type TableContext = Omit<DocumentContext, 'nowMs'>;

/** Returns the dose tables of each page as text, for the printed sheet and for the screen. */
export function createDosePageViews(context: TableContext): DosePageView[] {
  const { profile, unit, t } = context;
  const pages = paginateDoseColumns(profile);

  return pages.map((columns, pageIndex) => {
    const tables = createDoseTables(columns, {
      tdd: profile.tdd,
      targetMgdl: profile.targetDefault,
      targetLowMgdl: profile.targetLow,
      doseIncrementUnits: profile.doseIncrementUnits,
      glucoseUnit: unit,
    });
    return {
      hoursNotice: formatHoursNotice(columns, pageIndex + 1, pages.length, context),
      columnCount: columns.length,
      doses: tables && {
        tables: [
          createCarbTable(tables, columns, context),
          createCorrectionTable(tables, columns, context),
        ],
        maxTotal: t('careSheet.maxTotal', { dose: formatUnits(tables.maxTotalUnits, t) }),
        ketones: t('careSheet.correction.ketones', {
          limit: formatGlucose(THRESHOLDS.ketoneCheckMgdl, unit),
        }),
      },
    };
  });
}

function formatHoursNotice(
  columns: DoseColumn[],
  pageNumber: number,
  pageCount: number,
  context: TableContext,
): string | null {
  const startMinute = columns[0]?.range?.startMinute;
  const endMinute = columns.at(-1)?.range?.endMinute;
  if (pageCount === 1 || startMinute === undefined || endMinute === undefined) return null;
  const range = formatMinuteRange({ startMinute, endMinute }, context);
  return context.t('careSheet.pageHours', { pageNumber, pageCount, range });
}

function createCarbTable(
  { carbRows }: DoseTables,
  columns: DoseColumn[],
  context: TableContext,
): DoseTableView {
  const { t } = context;
  return {
    title: t('careSheet.carbs.title'),
    rule: t('careSheet.carbs.rule', { minutes: THRESHOLDS.recentDoseMinutes }),
    heading: t('careSheet.carbs.heading'),
    unit: t('careSheet.carbs.unit'),
    columns: createColumnViews(columns, context),
    rows: [
      ...carbRows.map((row) => ({
        ...createDoseRow(row, String, t),
        rangeUnit: t('quantity.gramsSymbol'),
      })),
      createLastRow(carbRows, String, t),
    ],
  };
}

function createCorrectionTable(
  { correctionRows }: DoseTables,
  columns: DoseColumn[],
  context: TableContext,
): DoseTableView {
  const { t, profile, unit } = context;
  const formatValue = (valueMgdl: number): string => formatGlucose(valueMgdl, unit);
  const duration = formatHours(profile.insulinDurationMinutes, t);
  const lowRange = t('log.statistics.under', {
    value: formatValue(findLowLimitMgdl(profile.targetLow, unit)),
  });

  return {
    title: t('careSheet.correction.title'),
    rule: t('careSheet.correction.rule', { duration }),
    heading: t('careSheet.correction.heading'),
    unit: t(`glucose.units.${unit}`),
    columns: createColumnViews(columns, context),
    rows: [
      { ...createInstructionRow(lowRange, t('careSheet.correction.low')), isLow: true },
      ...correctionRows.map((row) => ({
        ...createDoseRow(row, formatValue, t),
        needsKetoneCheck: getGlucoseWarning(row.min) === 'checkKetones',
      })),
      createLastRow(correctionRows, formatValue, t),
    ],
  };
}

function createColumnViews(columns: DoseColumn[], context: TableContext): DoseTableView['columns'] {
  const { t } = context;
  if (columns.length === 1) return [{ name: t('careSheet.dose'), hours: '' }];
  return columns.map(({ name, range }) => {
    const hours = range === null ? t('careSheet.otherTimes') : formatMinuteRange(range, context);
    // A narrow column must not wrap between a time and its "am" or "pm".
    return { name: name ?? '', hours: hours.replace(/(\d) /g, '$1\u00A0') };
  });
}

function createDoseRow(
  { min, max, doses }: DoseRow,
  formatValue: (value: number) => string,
  t: Translate,
): DoseRowView {
  return {
    range: min === max ? formatValue(min) : isolateLtr(`${formatValue(min)}–${formatValue(max)}`),
    cells: doses.map((dose) => createDoseCell(dose, t)),
    instruction: null,
    isLow: false,
    needsKetoneCheck: false,
  };
}

function createDoseCell(dose: number | null, t: Translate): DoseCellView {
  if (dose === null) return { amount: '', word: t('careSheet.call') };
  if (dose === 0) return { amount: '', word: t('careSheet.noDose') };
  return { amount: String(dose), word: t('quantity.unitsWord', { count: dose }) };
}

function createLastRow(
  rows: DoseRow[],
  formatValue: (value: number) => string,
  t: Translate,
): DoseRowView {
  const value = formatValue(Math.max(...rows.map(({ max }) => max)));
  return createInstructionRow(t('log.statistics.over', { value }), t('careSheet.callFirst'));
}

function createInstructionRow(range: string, instruction: string): DoseRowView {
  return { range, cells: [], instruction, isLow: false, needsKetoneCheck: false };
}
