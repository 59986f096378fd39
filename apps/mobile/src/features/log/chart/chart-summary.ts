import { calculateGlucoseStatistics, formatGlucose, getEntryReadings } from '@miqdar/clinical';
import { getPlottedMgdl } from '../../../components/plotted-glucose';
import type { Translator } from '../../../i18n';
import { formatPeriod } from '../log-text';
import type { ChartInput } from './chart-layout';

/** Returns the text that a screen reader speaks for the chart. */
export function describeChart(
  { entries, range, targetRange, unit }: Omit<ChartInput, 'width'>,
  { t, language }: Translator,
): string {
  const readings = getEntryReadings(entries).sort(
    (first, second) => getPlottedMgdl(first) - getPlottedMgdl(second),
  );
  const lowest = readings[0];
  const highest = readings.at(-1);
  if (lowest === undefined || highest === undefined) return t('log.empty.period');

  return t('log.chart.summary', {
    period: formatPeriod(range, language),
    readings: t('log.statistics.readingCount', { count: readings.length }),
    percent: calculateGlucoseStatistics(readings, targetRange).classPercents.inRange,
    lowest: formatGlucose(lowest, unit),
    highest: formatGlucose(highest, unit),
    unit: t(`glucose.units.${unit}`),
  });
}
