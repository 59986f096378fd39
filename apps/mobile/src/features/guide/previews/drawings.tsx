import { iconPaths, logoPaths, type ColorName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../ui';

const CANVAS_WIDTH = 240;
const MIRROR_TRANSFORM = `translate(${CANVAS_WIDTH} 0) scale(-1 1)`;

const CHART_BAND = { top: 26, bottom: 66 };
const CHART_POINTS = [52, 38, 14, 44, 56, 34, 48, 76, 50, 40, 10, 36, 54, 44].map((y, index) => ({
  x: 10 + index * 17,
  y,
}));

function Canvas({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={{ aspectRatio: CANVAS_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

function LogoMark({ transform }: { transform: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Path d={logoPaths.drop} fill={colors.primary} />
      <Path d={logoPaths.graduations} stroke={colors.surface} strokeWidth={1.4} />
    </G>
  );
}

function getPointColor(y: number): ColorName {
  if (y < CHART_BAND.top) return 'high';
  return y > CHART_BAND.bottom ? 'low' : 'inRange';
}

export function ChartDrawing(): ReactNode {
  const { colors } = useTheme();
  const { isRtl } = useTranslation();
  return (
    <Canvas height={86}>
      <Rect
        y={CHART_BAND.top}
        width={CANVAS_WIDTH}
        height={CHART_BAND.bottom - CHART_BAND.top}
        rx={6}
        fill={colors.inRangeContainer}
      />
      <G transform={isRtl ? MIRROR_TRANSFORM : undefined}>
        <Polyline
          points={CHART_POINTS.map(({ x, y }) => `${x},${y}`).join(' ')}
          stroke={colors.inputBorder}
          strokeWidth={1.2}
        />
        {CHART_POINTS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3.5} fill={colors[getPointColor(y)]} />
        ))}
      </G>
    </Canvas>
  );
}

export function ReportsDrawing(): ReactNode {
  const { colors } = useTheme();
  const page = (
    <Rect
      width={100}
      height={136}
      rx={8}
      fill={colors.surface}
      stroke={colors.inputBorder}
      strokeWidth={1}
    />
  );
  return (
    <Canvas height={164}>
      <G transform="translate(12 18) rotate(-5)">
        {page}
        <LogoMark transform="translate(8 8) scale(0.8)" />
        <Path d="M32 18h40" stroke={colors.primary} strokeWidth={4} />
        <Rect x={12} y={46} width={76} height={20} rx={3} fill={colors.inRangeContainer} />
        <Path d="M16 60l10-9 10 7 10-19 10 17 10 5 9-10 9 4" stroke={colors.primary} />
        <Path d="M15 82h4" stroke={colors.low} strokeWidth={6} />
        <Path d="M27 82h38" stroke={colors.inRange} strokeWidth={6} />
        <Path d="M73 82h12" stroke={colors.high} strokeWidth={6} />
        <Path
          d="M12 96h76v28H12zM12 105h76M12 114h76M31 96v28M50 96v28M69 96v28"
          stroke={colors.inputBorder}
          strokeWidth={1}
        />
      </G>
      <G transform="translate(130 10) rotate(5)">
        {page}
        <Path d="M26 18h48" stroke={colors.primary} strokeWidth={4} />
        <Rect x={12} y={30} width={76} height={34} rx={6} fill={colors.lowContainer} />
        <Path
          d={iconPaths.cup}
          transform="translate(15 35)"
          stroke={colors.low}
          strokeWidth={1.8}
        />
        <Path d="M46 42h34M46 52h22" stroke={colors.low} strokeWidth={3} />
        <Path
          d="M12 73h34v30H12zM12 83h34M12 93h34M29 73v30M54 73h34v30H54zM54 83h34M54 93h34M71 73v30"
          stroke={colors.inputBorder}
          strokeWidth={1}
        />
        <Path
          d={iconPaths.phone}
          transform="translate(11 110) scale(0.7)"
          stroke={colors.primary}
        />
        <Path d="M36 119h48" stroke={colors.primary} strokeWidth={3} />
      </G>
    </Canvas>
  );
}

export function BackupDrawing(): ReactNode {
  const { colors } = useTheme();
  const { isRtl } = useTranslation();
  return (
    <Canvas height={130}>
      {[4, 180].map((x) => (
        <G key={x} transform={`translate(${x} 12)`}>
          <Rect width={56} height={106} rx={12} fill={colors.surface} stroke={colors.primary} />
          <Path d="M22 8h12M12 70h32M12 80h32M12 90h20" stroke={colors.border} strokeWidth={4} />
          <LogoMark transform="translate(10 20) scale(1.5)" />
        </G>
      ))}
      <Path
        d="M101 36h27l15 15v39a4 4 0 0 1-4 4h-38a4 4 0 0 1-4-4V40a4 4 0 0 1 4-4z"
        fill={colors.primary}
      />
      <Path d={iconPaths.download} transform="translate(108 56)" stroke={colors.onPrimary} />
      <Path
        d="M69 65h19m-6-6l6 6-6 6M152 65h19m-6-6l6 6-6 6"
        transform={isRtl ? MIRROR_TRANSFORM : undefined}
        stroke={colors.textSecondary}
      />
    </Canvas>
  );
}

export function VideoDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas height={100}>
      <Path
        d={logoPaths.drop}
        transform="translate(140 -4) scale(5)"
        fill={colors.onBrandOverlay}
      />
      <Circle cx={120} cy={44} r={20} fill={colors.onBrand} />
      <Path d="M115 36v16l13-8z" fill={colors.brand} stroke={colors.brand} />
      <Path d="M14 87h212" stroke={colors.onBrandOverlay} strokeWidth={4} />
      <Path d="M14 87h70" stroke={colors.onBrand} strokeWidth={4} />
    </Canvas>
  );
}

export function MeterDrawing(): ReactNode {
  const { colors } = useTheme();
  return (
    <Canvas height={140}>
      <Circle cx={120} cy={70} r={64} fill={colors.primaryContainer} />
      <Rect
        x={114}
        y={4}
        width={12}
        height={24}
        rx={3}
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Rect x={92} y={22} width={56} height={80} rx={16} fill={colors.primary} />
      <Rect x={100} y={32} width={40} height={34} rx={7} fill={colors.surface} />
      <LogoMark transform="translate(108 37)" />
      <Circle cx={120} cy={77} r={5} fill={colors.surface} />
      <Path
        d="M76 90h88v38a6 6 0 0 1-6 6H82a6 6 0 0 1-6-6z"
        fill={colors.surface}
        stroke={colors.primary}
      />
      <Path d="M76 90L58 76M164 90l18-14M88 114h14M88 122h26" stroke={colors.primary} />
    </Canvas>
  );
}
