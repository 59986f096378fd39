import type { Tone } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListGroup } from './list';
import { Text } from './text';
import { useTheme } from './theme';

export type Step = { title: string; description: string; content?: ReactNode };

export function StepList({ steps, tone = 'primary' }: { steps: Step[]; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <ListGroup>
      {steps.map(({ title, description, content }, index) => (
        <View key={title} className="gap-gap px-card py-3.5">
          <View accessible className="flex-row items-start gap-gap">
            <View
              className="min-h-8 min-w-8 items-center justify-center rounded-pill"
              style={{ backgroundColor: colors[`${tone}Container`] }}
            >
              <Text isMono size="subheading" weight="semibold" color={tone}>
                {index + 1}
              </Text>
            </View>
            <View className="flex-1 gap-0.5 pt-1">
              <Text size="subheading" weight="bold">
                {title}
              </Text>
              <Text color="textSecondary">{description}</Text>
            </View>
          </View>
          {content}
        </View>
      ))}
    </ListGroup>
  );
}
