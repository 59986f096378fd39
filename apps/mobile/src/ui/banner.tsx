import type { IconName, Tone } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

type BannerProps = {
  title: string;
  description?: string;
  tone?: Tone;
  icon?: IconName;
  /** An alert is announced when it appears. */
  isAlert?: boolean;
  onPress?: () => void;
};

export function Banner({
  title,
  description,
  tone = 'primary',
  icon = 'info',
  isAlert = false,
  onPress,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? title : null);

  const surfaceProps = {
    className: 'min-h-control flex-row items-center gap-gap rounded-card px-card py-2.5',
    style: { backgroundColor: colors[`${tone}Container`] },
  };
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View className="flex-1">
        <Text weight="semibold" color={tone}>
          {title}
        </Text>
        {description !== undefined && (
          <Text size="label" color={tone}>
            {description}
          </Text>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} {...surfaceProps}>
        {content}
        <Icon name="chevronForward" color={tone} size={18} />
      </Touchable>
    );
  }
  return (
    <View accessible role={isAlert ? 'alert' : undefined} {...surfaceProps}>
      {content}
    </View>
  );
}

export function ErrorBanner({ message }: { message: string }): ReactNode {
  return <Banner title={message} tone="low" icon="warning" isAlert />;
}
