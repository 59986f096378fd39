import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Sets `grow` buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
