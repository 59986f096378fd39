import { classifyGlucose, type TargetRange } from '@miqdar/clinical';
import { memo, useMemo, type ReactNode } from 'react';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { getPlottedMgdl } from '../../../components/plotted-glucose';
import { useTheme } from '../../../ui';
import { PLOT_HEIGHT, PLOT_TOP, type ChartLayout } from './chart-layout';

const DENSE_POINT_COUNT = 50;
const SPARSE_STYLE = { dataPointsRadius: 3.6, thickness: 1 };
const DENSE_STYLE = { dataPointsRadius: 2.3, thickness: 0.35 };

type ChartSeriesProps = { layout: ChartLayout; targetRange: TargetRange };

/** Draws the target band and the readings. LineChart mirrors both in a right-to-left layout. */
export const ChartSeries = memo(function ChartSeries({
  layout: { width, maxMgdl, points },
  targetRange,
}: ChartSeriesProps): ReactNode {
  const { colors } = useTheme();

  const dataSet = useMemo((): DataSet[] => {
    const { targetLowMgdl, targetHighMgdl } = targetRange;
    const bandCenter = { value: (targetLowMgdl + targetHighMgdl) / 2, labelComponent: () => null };
    // LineChart has no band. A line as thick as the range shares the readings' scale exactly.
    const band: DataSet = {
      // LineChart sizes its canvas from `spacing`, even when every point has an `x`.
      data: [
        { ...bandCenter, x: 0, spacing: width },
        { ...bandCenter, x: width },
      ],
      thickness: ((targetHighMgdl - targetLowMgdl) / maxMgdl) * PLOT_HEIGHT,
      strokeLinecap: 'butt',
      color: colors.inRangeContainer,
      hideDataPoints: true,
    };
    const readings: DataSet = {
      data: points.map(({ x, reading }) => ({
        x,
        value: getPlottedMgdl(reading),
        dataPointColor: colors[classifyGlucose(reading, targetRange)],
      })),
      color: colors.inputBorder,
      ...(points.length > DENSE_POINT_COUNT ? DENSE_STYLE : SPARSE_STYLE),
    };
    return points.length > 0 ? [band, readings] : [band];
  }, [colors, maxMgdl, points, targetRange, width]);

  return (
    <LineChart
      // LineChart keeps its old lines when only `x` values change, as after an edit of a time.
      key={JSON.stringify(dataSet)}
      dataSet={dataSet}
      width={width}
      height={PLOT_HEIGHT}
      maxValue={maxMgdl}
      xOffset={0}
      xScale={1}
      spacing={0}
      initialSpacing={0}
      endSpacing={0}
      dataPointsRadius={0}
      interpolateMissingValues={false}
      disableScroll
      hideAxesAndRules
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      // With less, LineChart shifts its canvas up and clips the highest points.
      yAxisExtraHeight={PLOT_TOP + 1}
    />
  );
});
