import {
  calculateMedianMgdl,
  classifyGlucose,
  convertToMgdl,
  formatGlucose,
  getEntryReading,
  getEntryReadings,
  MINUTES_PER_HOUR,
  type GlucoseClass,
  type GlucoseUnit,
} from '@miqdar/clinical';
import { getPlottedMgdl } from '../../../components/plotted-glucose';
import type { ExportedEntry } from '../../../data/documents/repository';
import { getTargetRange } from '../../../data/profile/selectors';
import { getMinuteOfDay } from '../../../i18n';
import type { DocumentContext } from '../document-context';
import { formatHoursAndMinutes } from '../numeric-dates';
import { CONTENT_WIDTH_PX } from '../print-document';
import { filterEntriesInSlot, TIME_SLOTS } from './report-days';

const CHART_HEIGHT_PX = { min: 200, max: 440 };
const FACTOR_ROW_HEIGHT_PX = 24;

const PLOT = { start: 36, end: CONTENT_WIDTH_PX - 16, top: 8, bottomMargin: 22 };
const HOUR_TICKS = [0, 3, 6, 9, 12, 15, 18, 21, 24];

/** Grid lines above the highest target range, in the displayed unit. */
const UPPER_TICKS: Record<GlucoseUnit, number[]> = {
  mgdl: [300, 400, 500, 600],
  mmol: [16, 22, 28, 34],
};

/** Shape tells the classes apart in black and white. Each path is relative to its point. */
export const MARKER_PATHS = {
  down: 'm-4 -3h8l-4 7z',
  circle: 'm-2.4 0a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0 -4.8 0',
  up: 'm-3 2.2h6l-3 -5.2z',
};

const CLASS_MARKERS: Record<GlucoseClass, string> = {
  veryLow: MARKER_PATHS.down,
  low: MARKER_PATHS.down,
  inRange: MARKER_PATHS.circle,
  high: MARKER_PATHS.up,
  veryHigh: MARKER_PATHS.up,
};

type Point = { x: number; y: number };

export type ChartView = {
  height: number;
  plot: { left: number; width: number; top: number; bottom: number };
  band: { y: number; height: number };
  valueTicks: (Point & { label: string })[];
  hourTicks: { x: number; label: string }[];
  markers: (Point & { glucoseClass: GlucoseClass; path: string })[];
  medians: { startX: number; endX: number; y: number; labelX: number; label: string }[];
};

/** Lays every reading of the period over one day. The time axis runs in the reading direction. */
export function createChartView(
  entries: readonly ExportedEntry[],
  context: DocumentContext,
): ChartView {
  const { profile, unit, isRtl } = context;
  // The chart shrinks for each ratio period, so that the factors stay on the first page.
  const periodRowsHeight = profile.ratioPeriods.length * FACTOR_ROW_HEIGHT_PX;
  const height = Math.max(CHART_HEIGHT_PX.min, CHART_HEIGHT_PX.max - periodRowsHeight);
  const bottom = height - PLOT.bottomMargin;
  const upperTicksMgdl = getUpperTicksMgdl(entries, unit);
  const topMgdl = Math.max(...upperTicksMgdl);
  const mirrorX = (x: number): number => (isRtl ? CONTENT_WIDTH_PX - x : x);
  const getX = (hour: number): number =>
    Math.round(mirrorX(PLOT.start + ((PLOT.end - PLOT.start) * hour) / 24));
  const getY = (valueMgdl: number): number =>
    Math.round(bottom - ((bottom - PLOT.top) * valueMgdl) / topMgdl);

  return {
    height,
    plot: {
      left: Math.min(getX(0), getX(24)),
      width: PLOT.end - PLOT.start,
      top: PLOT.top,
      bottom,
    },
    band: {
      y: getY(profile.targetHigh),
      height: getY(profile.targetLow) - getY(profile.targetHigh),
    },
    valueTicks: [profile.targetLow, profile.targetHigh, ...upperTicksMgdl].map((valueMgdl) => ({
      x: mirrorX(PLOT.start / 2),
      y: getY(valueMgdl),
      label: formatGlucose(valueMgdl, unit),
    })),
    hourTicks: HOUR_TICKS.map((hour) => ({ x: getX(hour), label: formatHoursAndMinutes(hour, 0) })),
    markers: entries.flatMap((entry) => {
      const reading = getEntryReading(entry);
      if (reading === null) return [];
      const glucoseClass = classifyGlucose(reading, getTargetRange(context.profile));
      const x = getX(getMinuteOfDay(entry.takenAt) / MINUTES_PER_HOUR);
      return [
        { x, y: getY(getPlottedMgdl(reading)), glucoseClass, path: CLASS_MARKERS[glucoseClass] },
      ];
    }),
    medians: TIME_SLOTS.flatMap((slot) => {
      const medianMgdl = calculateMedianMgdl(getEntryReadings(filterEntriesInSlot(entries, slot)));
      if (medianMgdl === null) return [];
      return {
        startX: getX(slot.startHour),
        endX: getX(slot.endHour),
        y: getY(medianMgdl),
        labelX: getX(slot.endHour - 0.5),
        label: formatGlucose(medianMgdl, unit),
      };
    }),
  };
}

/** Returns the upper grid lines, ending with the first that no reading exceeds. */
function getUpperTicksMgdl(entries: readonly ExportedEntry[], unit: GlucoseUnit): number[] {
  const valuesMgdl = getEntryReadings(entries).map(getPlottedMgdl);
  const ticksMgdl = UPPER_TICKS[unit].map((tick) => convertToMgdl(tick, unit));
  const exceededCount = ticksMgdl.filter((tick) => valuesMgdl.some((value) => value > tick)).length;
  return ticksMgdl.slice(0, exceededCount + 1);
}
