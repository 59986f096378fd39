import { spacing } from '@miqdar/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '../../components/offline-banner';
import { OutboxGate } from '../../components/outbox-gate';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import type { MessageItem } from '../../data/outbox/repository';
import { selectMessagesNewestFirst } from '../../data/outbox/slice';
import { removeItem } from '../../data/outbox/thunks';
import { useTranslation } from '../../i18n';
import {
  Banner,
  DeleteDialog,
  EmptyState,
  IconButton,
  navigateBack,
  Screen,
  useBottomPadding,
} from '../../ui';
import { MessageCard } from './message-card';
import { useReplyPolling } from './use-reply-polling';

function openContactForm(): void {
  router.dismissTo('/contact');
}

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bottomPadding = useBottomPadding();
  const messages = useAppSelector(selectMessagesNewestFirst);
  const { hasPollFailed } = useReplyPolling();
  const [messageToDelete, setMessageToDelete] = useState<MessageItem | null>(null);

  return (
    <Screen
      title={t('contact.messages.title')}
      onBack={navigateBack}
      actions={
        messages.length > 0 && (
          <IconButton icon="edit" label={t('contact.messages.ask')} onPress={openContactForm} />
        )
      }
    >
      <OutboxGate>
        <FlashList
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MessageCard message={item} onDelete={setMessageToDelete} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.screen,
            paddingBottom: bottomPadding,
          }}
          ListHeaderComponent={
            <View className="pb-2">
              <OfflineBanner description={t('contact.messages.offlineDescription')} />
              {hasPollFailed && (
                <Banner
                  tone="neutral"
                  icon="refresh"
                  title={t('contact.messages.pollFailed')}
                  description={t('contact.messages.pollFailedDescription')}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="message"
              title={t('contact.messages.emptyTitle')}
              description={t('contact.messages.emptyDescription')}
              action={{ label: t('contact.messages.ask'), icon: 'edit', onPress: openContactForm }}
            />
          }
        />
      </OutboxGate>
      {messageToDelete && (
        <DeleteDialog
          title={t('contact.messages.deleteTitle')}
          message={t('contact.messages.deleteDescription')}
          confirmLabel={t('contact.messages.deleteConfirm')}
          onConfirm={async () => {
            await dispatch(removeItem(messageToDelete));
            setMessageToDelete(null);
          }}
          onCancel={() => setMessageToDelete(null)}
        />
      )}
    </Screen>
  );
}
