import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from './theme';

type CardProps = ViewProps & { hasPadding?: boolean };

export function Card({ hasPadding = true, className, style, ...props }: CardProps): ReactNode {
  const { elevation } = useTheme();
  return (
    <View
      className={clsx('rounded-card bg-surface', hasPadding && 'p-card', className)}
      style={[elevation, style]}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={clsx('h-px bg-border', className)} />;
}
