import type { IconName, Tone } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from './icon';
import { useTheme } from './theme';

type IllustrationProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon inside a graduated dial, after the marks on the logo. */
export function Illustration({ icon, tone = 'primary', size = 132 }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const containerColor = colors[`${tone}Container`];

  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 132 132" style={StyleSheet.absoluteFill}>
        <Circle cx={66} cy={66} r={46} fill={containerColor} />
        <Circle
          cx={66}
          cy={66}
          r={57.3}
          fill="none"
          stroke={colors[tone]}
          strokeOpacity={0.28}
          strokeWidth={5}
          strokeDasharray="1.5 8.5"
        />
        <Path
          d="M66 8.7A57.3 57.3 0 0 1 115.6 37.4"
          fill="none"
          stroke={colors[tone]}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle
          cx={115.6}
          cy={37.4}
          r={6}
          fill={containerColor}
          stroke={colors[tone]}
          strokeWidth={3}
        />
      </Svg>
      <Icon name={icon} color={tone} size={Math.round(size * 0.34)} />
    </View>
  );
}
