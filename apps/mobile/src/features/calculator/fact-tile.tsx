import type { IconName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../ui';

type FactTileProps = { icon: IconName; title: string; caption: string };

/** An amount with its caption. Tiles share a wrapping row. */
export function FactTile({ icon, title, caption }: FactTileProps): ReactNode {
  return (
    <View
      accessible
      className="shrink grow flex-row items-center gap-2 rounded-input bg-background px-2.5 py-2"
    >
      <Icon name={icon} />
      <View className="shrink">
        <Text size="label" weight="semibold">
          {title}
        </Text>
        <Text size="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}
