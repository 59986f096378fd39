import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export type FieldProps = { label: string; hint?: string; error?: string; className?: string };

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" size="label" color="low">
      {message}
    </Text>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={clsx('gap-1', className)}>
      <Text size="label" weight="semibold" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text size="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
