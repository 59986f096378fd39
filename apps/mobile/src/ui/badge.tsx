import type { IconName, Tone } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; isMono?: boolean };

export function Badge({ label, tone = 'neutral', icon, isMono = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="min-h-7 flex-row items-center gap-1 rounded-pill px-2.5"
      style={{ backgroundColor: colors[`${tone}Container`] }}
    >
      <Text
        size={isMono ? 'body' : 'caption'}
        weight="semibold"
        color={tone}
        isMono={isMono}
        className="shrink"
      >
        {label}
      </Text>
      {icon && <Icon name={icon} color={tone} size={14} />}
    </View>
  );
}
