import type { Tone } from '@miqdar/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import { useTheme } from './theme';

export type Step = { title: string; description: string; content?: ReactNode };

type StepListProps = { steps: Step[]; tone?: Tone; header?: ReactNode };

export function StepList({ steps, tone = 'primary', header }: StepListProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card hasPadding={false}>
      {header}
      {steps.map(({ title, description, content }, index) => (
        <View
          key={title}
          className={clsx('mx-card gap-gap border-border py-3.5', index > 0 && 'border-t')}
        >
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
              <Text>{description}</Text>
            </View>
          </View>
          {content}
        </View>
      ))}
    </Card>
  );
}
