import {
  convertToMgdl,
  getEntryReading,
  getEntryReadings,
  THRESHOLDS,
  type GlucoseReading,
  type GlucoseUnit,
  type TargetRange,
} from '@miqdar/clinical';
import { getPlottedMgdl } from '../../../components/plotted-glucose';
import { getDayStartMs, type TimeRange } from '../../../data/log/local-days';
import type { LogEntry } from '../../../database/schema';

export const PLOT_HEIGHT = 150;
/** LineChart leaves this space above `maxValue`. */
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = PLOT_TOP + PLOT_HEIGHT;
export const LABEL_HEIGHT = 17;

/** Keeps a point at either end of the period whole. */
const HORIZONTAL_INSET = 6;
const PRESS_RADIUS = 32;
const AXIS_STEPS: Record<GlucoseUnit, number> = { mgdl: 100, mmol: 5 };

/** `x` is the distance from the plot's start edge, which is on the right in Arabic. */
export type Position = { x: number; y: number };
export type ChartPoint = Position & { id: string; takenAt: number; reading: GlucoseReading };
export type GlucoseTick = { valueMgdl: number; y: number };
export type DayColumn = { dayMs: number; x: number; width: number };

export type ChartLayout = {
  width: number;
  maxMgdl: number;
  points: ChartPoint[];
  glucoseTicks: GlucoseTick[];
  dayColumns: DayColumn[];
};

export type ChartInput = {
  entries: readonly LogEntry[];
  range: TimeRange;
  targetRange: TargetRange;
  unit: GlucoseUnit;
  width: number;
};

export function calculateChartLayout(input: ChartInput): ChartLayout {
  const { entries, range, targetRange, unit, width } = input;
  const stepMgdl = convertToMgdl(AXIS_STEPS[unit], unit);
  const highestMgdl = getEntryReadings(entries).reduce<number>(
    (highest, reading) => Math.max(highest, getPlottedMgdl(reading)),
    THRESHOLDS.ketoneCheckMgdl,
  );
  const stepCount = Math.ceil(highestMgdl / stepMgdl);
  const maxMgdl = stepCount * stepMgdl;

  const pixelsPerMs = (width - 2 * HORIZONTAL_INSET) / (range.endMs - range.startMs);
  const getX = (timeMs: number): number =>
    HORIZONTAL_INSET + (timeMs - range.startMs) * pixelsPerMs;
  const getY = (valueMgdl: number): number => PLOT_BOTTOM - (valueMgdl / maxMgdl) * PLOT_HEIGHT;

  const points = entries.flatMap((entry) => {
    const { id, takenAt } = entry;
    const reading = getEntryReading(entry);
    if (reading === null) return [];
    return [{ id, takenAt, reading, x: getX(takenAt), y: getY(getPlottedMgdl(reading)) }];
  });

  const stepValuesMgdl = Array.from({ length: stepCount }, (_, index) => (index + 1) * stepMgdl);
  const glucoseTicks = removeOverlappingTicks(
    [
      targetRange.targetLowMgdl,
      targetRange.targetHighMgdl,
      ...stepValuesMgdl.filter((valueMgdl) => valueMgdl > targetRange.targetHighMgdl),
    ].map((valueMgdl) => ({ valueMgdl, y: getY(valueMgdl) })),
  );

  const dayColumns: DayColumn[] = [];
  for (let dayMs = range.startMs; dayMs < range.endMs; dayMs = getDayStartMs(dayMs, 1)) {
    dayColumns.push({ dayMs, x: getX(dayMs), width: getX(getDayStartMs(dayMs, 1)) - getX(dayMs) });
  }

  return { width, maxMgdl, points, glucoseTicks, dayColumns };
}

function removeOverlappingTicks(ascendingTicks: GlucoseTick[]): GlucoseTick[] {
  const ticks: GlucoseTick[] = [];
  for (const tick of ascendingTicks) {
    const previousY = ticks.at(-1)?.y ?? Infinity;
    if (previousY - tick.y >= LABEL_HEIGHT) ticks.push(tick);
  }
  return ticks;
}

/** Returns the point nearest to `position`, or null when none is within PRESS_RADIUS. */
export function findNearestPoint(points: ChartPoint[], position: Position): ChartPoint | null {
  let nearestPoint: ChartPoint | null = null;
  let nearestDistance = PRESS_RADIUS;
  for (const point of points) {
    const distance = Math.hypot(point.x - position.x, point.y - position.y);
    if (distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
