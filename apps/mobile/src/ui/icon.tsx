import {
  ICON_STROKE_WIDTH,
  iconPaths,
  type ColorName,
  type IconName,
  type Tone,
} from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTranslation } from '../i18n/use-translation';
import { useTheme } from './theme';

const RTL_ICON_NAMES: Partial<Record<IconName, IconName>> = {
  chevronBack: 'chevronForward',
  chevronForward: 'chevronBack',
};

type IconProps = { name: IconName; size?: number; color?: ColorName; isFilled?: boolean };

export function Icon({
  name,
  size = 22,
  color = 'primary',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const { isRtl } = useTranslation();
  const displayedName = isRtl ? (RTL_ICON_NAMES[name] ?? name) : name;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[displayedName]}
          fill={isFilled ? colors[color] : 'none'}
          stroke={colors[color]}
          strokeWidth={ICON_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

type IconTileProps = { name: IconName; tone?: Tone; size?: number };

export function IconTile({ name, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Container`] }}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
