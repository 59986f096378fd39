import { formatGlucose, type GlucoseUnit } from '@miqdar/clinical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui';
import { LABEL_HEIGHT, PLOT_BOTTOM, type ChartLayout } from './chart-layout';

export const GLUCOSE_AXIS_WIDTH = 34;
export const CHART_HEIGHT = PLOT_BOTTOM + LABEL_HEIGHT + 4;

const DAY_LABEL_WIDTH = 24;
const MAX_DAY_LABEL_COUNT = 7;

type ChartAxesProps = { layout: ChartLayout; unit: GlucoseUnit; displayedDayMs: number };

/** Draws the labels and rules behind the series, and tints the day that the table shows. */
export function ChartAxes({ layout, unit, displayedDayMs }: ChartAxesProps): ReactNode {
  const { glucoseTicks, dayColumns } = layout;
  const displayedColumn = dayColumns.find(({ dayMs }) => dayMs === displayedDayMs);
  const labelInterval = Math.ceil(dayColumns.length / MAX_DAY_LABEL_COUNT);
  const labelledColumns = dayColumns.filter((_, index) => (index + 1) % labelInterval === 0);

  return (
    <>
      {displayedColumn && (
        <View
          className="absolute inset-y-0 rounded-tile bg-background"
          style={{ start: GLUCOSE_AXIS_WIDTH + displayedColumn.x, width: displayedColumn.width }}
        />
      )}
      {glucoseTicks.map(({ valueMgdl, y }) => (
        <View
          key={valueMgdl}
          className="absolute inset-x-0 flex-row items-center"
          style={{ top: y - LABEL_HEIGHT / 2, height: LABEL_HEIGHT }}
        >
          <View className="items-start" style={{ width: GLUCOSE_AXIS_WIDTH }}>
            <Text size="caption" color="textSecondary" isMono allowFontScaling={false}>
              {formatGlucose(valueMgdl, unit)}
            </Text>
          </View>
          <View className="h-px flex-1 bg-neutralContainer" />
        </View>
      ))}
      {labelledColumns.map(({ dayMs, x, width }) => (
        <View
          key={dayMs}
          className="absolute items-center"
          style={{
            top: PLOT_BOTTOM,
            start: GLUCOSE_AXIS_WIDTH + x + (width - DAY_LABEL_WIDTH) / 2,
            width: DAY_LABEL_WIDTH,
          }}
        >
          <Text
            size="caption"
            isMono
            allowFontScaling={false}
            weight={dayMs === displayedDayMs ? 'semibold' : 'regular'}
            color={dayMs === displayedDayMs ? 'primary' : 'textSecondary'}
          >
            {new Date(dayMs).getDate()}
          </Text>
        </View>
      ))}
    </>
  );
}
