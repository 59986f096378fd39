import type { IconName } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../ui';

type CardHeadingProps = { icon: IconName; title: string; subtitle?: string; trailing?: ReactNode };

export function CardHeading({ icon, title, subtitle, trailing }: CardHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-gap">
      <IconTile name={icon} />
      <View className="flex-1 items-start">
        <Text role="heading" size="subheading" weight="bold">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="label" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
