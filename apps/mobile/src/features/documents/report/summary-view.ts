import {
  calculateContextAverages,
  calculateDailyAverage,
  calculateGlucoseStatistics,
  classifyGlucose,
  findLowLimitMgdl,
  formatGlucose,
  getEntryReadings,
  GLUCOSE_CLASSES,
  groupIntoRanges,
  listMeterValues,
  roundToDecimals,
  THRESHOLDS,
  type EntryTotals,
  type GlucoseClass,
  type GlucoseStatistics,
  type ValueRange,
} from '@miqdar/clinical';
import { formatGlucoseRange } from '../../../components/glucose-text';
import { MISSING_VALUE } from '../../../components/quantity-text';
import type { ExportedEntry } from '../../../data/documents/repository';
import { getTargetRange } from '../../../data/profile/selectors';
import { LOG_CONTEXTS } from '../../../database/schema';
import type { DocumentContext } from '../document-context';
import type { ReportDay } from './report-days';
import { formatOptionalGlucose } from './report-text';

type FigureView = { label: string; value: string; unit: string; caption: string };
type ClassView = {
  glucoseClass: GlucoseClass;
  label: string;
  range: string;
  count: number;
  percent: number;
};
type ContextView = { label: string; readings: string; mean: string };

export type SummaryView = { figures: FigureView[]; classes: ClassView[]; contexts: ContextView[] };

export function createSummaryView(
  entries: readonly ExportedEntry[],
  days: readonly ReportDay[],
  context: DocumentContext,
): SummaryView {
  const { t } = context;
  const statistics = calculateGlucoseStatistics(
    getEntryReadings(entries),
    getTargetRange(context.profile),
  );
  // The last day is today, whose unfinished totals would lower the averages.
  const dailyTotals = days.slice(0, -1).map(({ totals }) => totals);

  return {
    figures: [
      ...createGlucoseFigures(statistics, context),
      createDailyFigure(dailyTotals, 'rapidUnits', context),
      createDailyFigure(dailyTotals, 'basalUnits', context),
      createDailyFigure(dailyTotals, 'carbsG', context),
    ],
    classes: createClassViews(statistics, context),
    contexts: calculateContextAverages(entries, LOG_CONTEXTS).map((average) => ({
      label: t(`log.contexts.${average.context}`),
      readings: t('log.statistics.readingCount', { count: average.readingCount }),
      mean: formatOptionalGlucose(average.meanMgdl, context),
    })),
  };
}

function createGlucoseFigures(
  statistics: GlucoseStatistics,
  context: DocumentContext,
): FigureView[] {
  const { t, unit, profile } = context;
  const { readingCount, inRangeCount, lowCount, classPercents } = statistics;
  return [
    {
      label: t('report.averageGlucose'),
      value: formatOptionalGlucose(statistics.meanMgdl, context),
      unit: t(`glucose.units.${unit}`),
      caption: t('report.standardDeviation', {
        value: formatOptionalGlucose(statistics.standardDeviationMgdl, context),
      }),
    },
    {
      label: t('glucose.classes.inRange'),
      value: readingCount === 0 ? MISSING_VALUE : `${classPercents.inRange}%`,
      unit: '',
      caption: t('log.statistics.inRangeCount', { inRangeCount, readingCount }),
    },
    {
      label: t('report.lowReadings'),
      value: readingCount === 0 ? MISSING_VALUE : String(lowCount),
      unit: '',
      caption: t('log.statistics.under', {
        value: formatGlucose(findLowLimitMgdl(profile.targetLow, unit), unit),
      }),
    },
  ];
}

function createDailyFigure(
  dailyTotals: readonly EntryTotals[],
  quantityName: keyof EntryTotals,
  { t }: DocumentContext,
): FigureView {
  const label = t(`report.${quantityName}`);
  const { mean, dayCount } = calculateDailyAverage(dailyTotals, quantityName);
  if (mean === null)
    return { label, value: MISSING_VALUE, unit: '', caption: t('report.noDailyAverage') };

  const isCarbs = quantityName === 'carbsG';
  return {
    label,
    value: String(roundToDecimals(mean, isCarbs ? 0 : 1)),
    unit: t(isCarbs ? 'quantity.gramsSymbol' : 'quantity.unitsSymbol'),
    caption: t('report.dailyAverage', { count: dayCount }),
  };
}

/** Highest class first, as on the chart. */
function createClassViews(
  { classCounts, classPercents }: GlucoseStatistics,
  context: DocumentContext,
): ClassView[] {
  const ranges = groupIntoRanges(listMeterValues(context.unit), (valueMgdl) =>
    classifyGlucose(valueMgdl, getTargetRange(context.profile)),
  );
  return [...GLUCOSE_CLASSES].reverse().map((glucoseClass) => ({
    glucoseClass,
    label: context.t(`glucose.classes.${glucoseClass}`),
    range: formatClassRange(glucoseClass, ranges.get(glucoseClass), context),
    count: classCounts[glucoseClass],
    percent: classPercents[glucoseClass],
  }));
}

function formatClassRange(
  glucoseClass: GlucoseClass,
  range: ValueRange | undefined,
  context: DocumentContext,
): string {
  const { t, unit } = context;
  if (glucoseClass === 'veryLow')
    return t('log.statistics.under', { value: formatGlucose(THRESHOLDS.severeLowMgdl, unit) });
  if (glucoseClass === 'veryHigh')
    return t('log.statistics.over', { value: formatGlucose(THRESHOLDS.ketoneCheckMgdl, unit) });
  return range === undefined ? MISSING_VALUE : formatGlucoseRange(range.min, range.max, unit);
}
