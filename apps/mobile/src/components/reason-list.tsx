import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';

/** The reasons for which a confirmation is asked. */
export function ReasonList({ messages }: { messages: string[] }): ReactNode {
  return (
    <View className="gap-1.5">
      {messages.map((message) => (
        <View key={message} className="rounded-input bg-highContainer px-3 py-2">
          <Text size="label" weight="semibold" color="high">
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}
