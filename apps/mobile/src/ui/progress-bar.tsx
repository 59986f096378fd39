import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** `fraction` is the completed part of a task, from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(100 * fraction);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row items-center gap-gap">
        <Text weight="semibold" className="flex-1">
          {label}
        </Text>
        <Text size="label" weight="semibold" color="primary" isMono>{`${percent}%`}</Text>
      </View>
      <View className="h-2 flex-row overflow-hidden rounded-pill bg-primaryContainer">
        <View className="rounded-pill bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
