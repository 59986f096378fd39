import type { IconName, Tone } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../data/hooks';
import type { OutboxItem } from '../data/outbox/repository';
import { retryItem } from '../data/outbox/thunks';
import { selectIsOnline } from '../data/session/slice';
import type { DeliveryStatus } from '../database/schema';
import { useTranslation } from '../i18n';
import { Button, FieldError, useAsyncAction } from '../ui';

export const DELIVERY_STYLES: Record<DeliveryStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'clock' },
  sent: { tone: 'primary', icon: 'check' },
  answered: { tone: 'primary', icon: 'message' },
  failed: { tone: 'low', icon: 'warning' },
};

/** Returns what is happening to an undelivered item, or null once the server has it. */
export function useDeliveryProgress({ status, failedAttemptCount }: OutboxItem): string | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);

  if (status === 'failed') return t('outbox.progress.failed');
  if (status !== 'pending') return null;
  if (!isOnline) return t('outbox.progress.offline');
  return t(failedAttemptCount === 0 ? 'outbox.progress.sending' : 'outbox.progress.retrying');
}

export function RetryDeliveryButton({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retryAction = useAsyncAction(() => dispatch(retryItem(item)));

  return (
    <View className="gap-1">
      <Button isCompact icon="refresh" label={t('common.retry')} onPress={retryAction.run} />
      {retryAction.hasFailed && <FieldError message={t('common.saveFailed')} />}
    </View>
  );
}
