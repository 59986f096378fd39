import type { GlucoseReading, TargetRange } from '@miqdar/clinical';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { getPlottedMgdl } from '../../components/plotted-glucose';
import { useTranslation } from '../../i18n';
import { useTheme } from '../../ui';
import type { TimedReading } from './use-home-status';

const HEIGHT = 52;
const PADDING = 6;

type SparklineProps = { readings: TimedReading[]; targetRange: TargetRange };

/** Draws `readings`, oldest first, over the target band. It needs two distinct times. */
export function Sparkline({ readings, targetRange }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const { isRtl } = useTranslation();
  const [width, setWidth] = useState(0);
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || first.takenAt === last.takenAt) return null;

  const { targetLowMgdl, targetHighMgdl } = targetRange;
  const valuesMgdl = readings.map(({ reading }) => getPlottedMgdl(reading));
  const minMgdl = Math.min(targetLowMgdl, ...valuesMgdl);
  const maxMgdl = Math.max(targetHighMgdl, ...valuesMgdl);

  const getX = (takenAt: number): number => {
    const fraction = (takenAt - first.takenAt) / (last.takenAt - first.takenAt);
    return PADDING + (isRtl ? 1 - fraction : fraction) * (width - 2 * PADDING);
  };
  const getY = (reading: GlucoseReading): number =>
    PADDING + ((maxMgdl - getPlottedMgdl(reading)) / (maxMgdl - minMgdl)) * (HEIGHT - 2 * PADDING);

  return (
    <View
      aria-hidden
      className="max-w-[128px] flex-1"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Rect
          y={getY(targetHighMgdl)}
          width={width}
          height={getY(targetLowMgdl) - getY(targetHighMgdl)}
          rx={PADDING}
          fill={colors.onBrandOverlay}
        />
        <Polyline
          points={readings
            .map(({ takenAt, reading }) => `${getX(takenAt)},${getY(reading)}`)
            .join(' ')}
          fill="none"
          stroke={colors.onHero}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getX(last.takenAt)} cy={getY(last.reading)} r={4} fill={colors.onHero} />
      </Svg>
    </View>
  );
}
