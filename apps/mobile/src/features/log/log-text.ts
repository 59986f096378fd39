import {
  formatGlucose,
  formatQuantity,
  getEntryReading,
  type GlucoseUnit,
  type TargetRange,
} from '@miqdar/clinical';
import { isSameYear } from 'date-fns/isSameYear';
import { formatGlucoseRange } from '../../components/glucose-text';
import { formatUnits } from '../../components/quantity-text';
import { getDayStartMs, type TimeRange } from '../../data/log/local-days';
import type { LogEntry } from '../../database/schema';
import { formatDate, type Language, type Translate, type Translator } from '../../i18n';

/** Returns "Today, 10 Jan" or "Fri 8 January", with the year when it is not the current one. */
export function formatDay(timeMs: number, nowMs: number, { t, language }: Translator): string {
  const dayMs = getDayStartMs(timeMs);
  const date = formatDate(timeMs, 'dayMonth', language);
  if (dayMs === getDayStartMs(nowMs)) return t('log.days.today', { date });
  if (dayMs === getDayStartMs(nowMs, -1)) return t('log.days.yesterday', { date });
  const dateStyle = isSameYear(timeMs, nowMs) ? 'weekdayDayMonth' : 'dayMonthYear';
  return formatDate(timeMs, dateStyle, language);
}

export function formatPeriod({ startMs, endMs }: TimeRange, language: Language): string {
  return [startMs, endMs - 1].map((timeMs) => formatDate(timeMs, 'dayMonth', language)).join(' – ');
}

export function formatTargetRange(targetRange: TargetRange, unit: GlucoseUnit): string {
  return formatGlucoseRange(targetRange.targetLowMgdl, targetRange.targetHighMgdl, unit);
}

type QuantityPhrases = { glucose?: string; carbs?: string; insulin?: string };

/** Returns a phrase for each quantity in `entry`, such as "Rapid: 2 units". */
export function describeQuantities(
  entry: LogEntry,
  unit: GlucoseUnit,
  t: Translate,
): QuantityPhrases {
  const { carbsG, insulinUnits, insulinKind } = entry;
  const reading = getEntryReading(entry);
  const phrases: QuantityPhrases = {};
  if (reading !== null) {
    const unitText = typeof reading === 'number' ? ` ${t(`glucose.units.${unit}`)}` : '';
    phrases.glucose = `${t('log.columns.glucose')}: ${formatGlucose(reading, unit)}${unitText}`;
  }
  if (carbsG !== null) {
    const gramsWord = t('quantity.gramsWord', { count: carbsG });
    phrases.carbs = `${t('log.entry.carbs')}: ${formatQuantity('carbs', carbsG, unit)} ${gramsWord}`;
  }
  if (insulinUnits !== null && insulinKind !== null) {
    phrases.insulin = `${t(`log.insulinKinds.${insulinKind}`)}: ${formatUnits(insulinUnits, t)}`;
  }
  return phrases;
}
