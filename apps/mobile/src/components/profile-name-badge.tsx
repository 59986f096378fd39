import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../data/hooks';
import { selectDisplayedProfileName } from '../data/profile/selectors';
import { Badge } from '../ui';

/** Names the active person in a screen's header; renders nothing when there is only one. */
export function ProfileNameBadge(): ReactNode {
  const name = useAppSelector(selectDisplayedProfileName);
  return (
    name !== null && (
      <View className="max-w-[40%]">
        <Badge label={name} tone="primary" icon="person" />
      </View>
    )
  );
}
