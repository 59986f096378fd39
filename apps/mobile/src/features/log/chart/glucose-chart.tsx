import { spacing } from '@miqdar/design-tokens';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useAppSelector } from '../../../data/hooks';
import type { TimeRange } from '../../../data/log/local-days';
import { selectTargetRange } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import type { LogEntry } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Text } from '../../../ui';
import { CHART_HEIGHT, ChartAxes, GLUCOSE_AXIS_WIDTH } from './chart-axes';
import { ChartLegend, PointCaption } from './chart-caption';
import { calculateChartLayout, findNearestPoint } from './chart-layout';
import { ChartSeries } from './chart-series';
import { describeChart } from './chart-summary';

const MARKER_SIZE = 18;

type GlucoseChartProps = { entries: LogEntry[]; range: TimeRange; displayedDayMs: number };

/** Fills the width of a padded Card between the screen's margins. */
export function GlucoseChart({ entries, range, displayedDayMs }: GlucoseChartProps): ReactNode {
  const translator = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const targetRange = useAppSelector(selectTargetRange);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const chartWidth = useWindowDimensions().width - 2 * (spacing.screen + spacing.card);
  const width = chartWidth - GLUCOSE_AXIS_WIDTH;
  const { startMs, endMs } = range;
  const layout = useMemo(
    () => calculateChartLayout({ entries, range: { startMs, endMs }, targetRange, unit, width }),
    [entries, startMs, endMs, targetRange, unit, width],
  );
  const selectedPoint = layout.points.find(({ id }) => id === selectedId);

  // A point is far smaller than a fingertip, so a press selects the nearest one.
  function selectPoint({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const startDistance = translator.isRtl ? chartWidth - locationX : locationX;
    const position = { x: startDistance - GLUCOSE_AXIS_WIDTH, y: locationY };
    const pointId = findNearestPoint(layout.points, position)?.id ?? null;
    setSelectedId(pointId === selectedId ? null : pointId);
  }

  return (
    <View className="gap-1">
      {selectedPoint ? <PointCaption point={selectedPoint} /> : <ChartLegend range={range} />}
      <View
        accessible
        role="img"
        aria-label={describeChart({ entries, range, targetRange, unit }, translator)}
        style={{ width: chartWidth }}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectPoint}
      >
        <View
          aria-hidden
          className="overflow-hidden"
          style={{ height: CHART_HEIGHT, pointerEvents: 'none' }}
        >
          <ChartAxes layout={layout} unit={unit} displayedDayMs={displayedDayMs} />
          <View style={{ marginStart: GLUCOSE_AXIS_WIDTH }}>
            <ChartSeries layout={layout} targetRange={targetRange} />
          </View>
          {selectedPoint && (
            <View
              className="absolute rounded-pill border-2 border-text"
              style={{
                top: selectedPoint.y - MARKER_SIZE / 2,
                start: GLUCOSE_AXIS_WIDTH + selectedPoint.x - MARKER_SIZE / 2,
                width: MARKER_SIZE,
                height: MARKER_SIZE,
              }}
            />
          )}
          {layout.points.length === 0 && (
            <View className="absolute top-7" style={{ start: GLUCOSE_AXIS_WIDTH, width }}>
              <Text size="label" color="textSecondary" isCentered>
                {translator.t('log.empty.period')}
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
