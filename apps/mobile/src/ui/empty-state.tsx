import type { IconName, Tone } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/use-translation';
import { Button } from './button';
import { Illustration } from './illustration';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; isPending?: boolean; onPress: () => void };
};

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-card py-6">
      <Illustration icon={icon} tone={tone} />
      <Text size="subheading" weight="semibold" isCentered className="mt-2">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textSecondary" isCentered>
          {description}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 min-w-[180px] max-w-full" />}
    </View>
  );
}

type ErrorStateProps = { title?: string; description?: string; onRetry: () => void };

export function ErrorState({ title, description, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const displayedTitle = title ?? t('common.loadFailed');
  useAnnouncement(displayedTitle);
  return (
    <EmptyState
      icon="warning"
      tone="neutral"
      title={displayedTitle}
      description={description}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
