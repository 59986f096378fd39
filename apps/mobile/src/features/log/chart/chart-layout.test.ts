import { expect, test } from '@jest/globals';
import { DAY_MS, GLUCOSE_UNITS } from '@miqdar/clinical';
import { createEntry, type SeedEntry } from '../../../../../../dev/demo-data/seed';
import { NOW_MS } from '../../../../../../test/support/fixtures';
import { getDayRange } from '../../../data/log/local-days';
import {
  calculateChartLayout,
  findNearestPoint,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ChartInput,
  type ChartLayout,
} from './chart-layout';

const range = getDayRange(NOW_MS, 7);

/** The width gives each of the seven days 40 pixels between the insets. */
function createLayout(entries: SeedEntry[], input: Partial<ChartInput> = {}): ChartLayout {
  return calculateChartLayout({
    entries: entries.map(createEntry),
    range,
    targetRange: { targetLowMgdl: 70, targetHighMgdl: 180 },
    unit: 'mgdl',
    width: 292,
    ...input,
  });
}

function createReadings(dayOffsets: number[]): SeedEntry[] {
  return dayOffsets.map((offset) => ({
    takenAt: range.startMs + offset * DAY_MS,
    glucoseMgdl: 100,
  }));
}

test('spaces points in proportion to time', () => {
  const { points } = createLayout(createReadings([0, 0.25, 5]));

  expect(points.map(({ x }) => Math.round(x))).toEqual([6, 16, 206]);
});

test.each([...GLUCOSE_UNITS])('keeps 20, 600, LO and HI inside the plot in %s', (unit) => {
  const entries: SeedEntry[] = [
    { takenAt: NOW_MS, glucoseMgdl: 20 },
    { takenAt: NOW_MS, glucoseMgdl: 600 },
    { takenAt: NOW_MS, meterLimit: 'LO' },
    { takenAt: NOW_MS, meterLimit: 'HI' },
  ];

  const { points } = createLayout(entries, { unit });

  expect(points.filter(({ y }) => y >= PLOT_TOP && y < PLOT_BOTTOM)).toHaveLength(4);
});

test('plots no point for an entry without a reading', () => {
  expect(createLayout([{ takenAt: NOW_MS, carbsG: 30 }]).points).toEqual([]);
});

test('labels the target limits and omits a tick that would overlap one', () => {
  const { glucoseTicks } = createLayout([]);

  expect(glucoseTicks.map(({ valueMgdl }) => valueMgdl)).toEqual([70, 180, 300]);
});

test.each([
  ['2027-05-02T12:00+03:00', [26, 27, 28, 29, 30, 1, 2]],
  ['2027-10-31T12:00+02:00', [25, 26, 27, 28, 29, 30, 31]],
])('has one column for each day of the week that ends at %s', (lastDay, expectedDates) => {
  const { dayColumns } = createLayout([], { range: getDayRange(Date.parse(lastDay), 7) });

  expect(dayColumns.map(({ dayMs }) => new Date(dayMs).getDate())).toEqual(expectedDates);
});

test('findNearestPoint returns the nearer of two points', () => {
  const { points } = createLayout(createReadings([0, 0.25]));

  expect(findNearestPoint(points, { x: 9, y: 100 })).toBe(points[0]);
});

test('findNearestPoint returns null far from every point', () => {
  const { points } = createLayout(createReadings([0]));

  expect(findNearestPoint(points, { x: 200, y: 100 })).toBeNull();
});
