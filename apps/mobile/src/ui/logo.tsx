import { logoPaths, type ColorName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

type LogoProps = { size: number; color?: ColorName; backgroundColor?: ColorName };

export function Logo({
  size,
  color = 'primary',
  backgroundColor = 'background',
}: LogoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={logoPaths.drop} fill={colors[color]} />
        <Path
          d={logoPaths.graduations}
          stroke={colors[backgroundColor]}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
