import { iconPaths } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui';

const STRIP_ANGLES = [2, 30];

/** A meter between a lancing device and test strips. Its display shows no reading. */
export function MeterIllustration(): ReactNode {
  const { colors } = useTheme();
  const { onBrand: casing, onBrandSecondary: shade, brandGradientStart: accent } = colors;

  return (
    <View aria-hidden className="items-center">
      <Svg width={232} height={164} viewBox="0 0 232 164">
        <Circle cx={116} cy={82} r={66} fill={colors.onBrandOverlay} />
        <Circle
          cx={116}
          cy={82}
          r={78}
          fill="none"
          stroke={shade}
          strokeOpacity={0.4}
          strokeWidth={5}
          strokeDasharray="1.5 8.5"
        />

        <G transform="rotate(-14 48 100)">
          <Rect x={44} y={50} width={8} height={14} rx={4} fill={shade} />
          <Rect x={40} y={120} width={16} height={26} rx={8} fill={shade} />
          <Rect x={38} y={58} width={20} height={74} rx={8} fill={casing} />
          <Rect x={45} y={74} width={6} height={18} rx={3} fill={accent} />
        </G>

        {STRIP_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle} 172 160)`}>
            <Rect x={166} y={78} width={12} height={58} rx={3} fill={casing} />
            <Rect x={169.5} y={81} width={5} height={11} rx={2} fill={accent} />
            <Path d="M170 121v11M174 121v11" stroke={shade} strokeWidth={2} strokeLinecap="round" />
          </G>
        ))}

        <Rect x={110} y={120} width={12} height={34} rx={3} fill={shade} />
        <Rect x={113.5} y={143} width={5} height={8} rx={2} fill={accent} />
        <Rect x={80} y={22} width={72} height={108} rx={24} fill={casing} />
        <Rect x={90} y={34} width={52} height={54} rx={13} fill={accent} />
        <Path d={iconPaths.bloodDrop} transform="translate(96.8 41.8) scale(1.6)" fill={casing} />
        <Circle cx={116} cy={107} r={9} fill={shade} />
        <Circle cx={97} cy={105} r={3.5} fill={shade} />
        <Circle cx={135} cy={105} r={3.5} fill={shade} />
      </Svg>
    </View>
  );
}
