import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  DELIVERY_STYLES,
  RetryDeliveryButton,
  useDeliveryProgress,
} from '../../components/delivery-status';
import { detectLanguage, markDirection } from '../../components/feed/content-language';
import type { MessageItem } from '../../data/outbox/repository';
import { formatDate, useTranslation } from '../../i18n';
import { Badge, Button, Card, Divider, Logo, Text } from '../../ui';

type MessageCardProps = { message: MessageItem; onDelete: (message: MessageItem) => void };

export function MessageCard({ message, onDelete }: MessageCardProps): ReactNode {
  const { t, language } = useTranslation();
  const progress = useDeliveryProgress(message);
  const { status, createdAt, body, reply } = message;

  return (
    <Card className="mb-gap gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="caption" color="textSecondary">
          {`${formatDate(createdAt, 'dayMonth', language)} · ${formatDate(createdAt, 'time', language)}`}
        </Text>
        <View aria-live="polite">
          <Badge label={t(`outbox.statuses.${status}`)} {...DELIVERY_STYLES[status]} />
        </View>
      </View>
      <MessageText text={body} />
      {reply === null ? (
        <>
          <Divider />
          <Text size="label" color={status === 'failed' ? 'low' : 'textSecondary'}>
            {progress ?? t('contact.messages.awaitingReply')}
          </Text>
        </>
      ) : (
        <Reply text={reply} />
      )}
      {status === 'failed' && (
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <RetryDeliveryButton item={message} />
          </View>
          <Button
            isCompact
            variant="secondary"
            icon="trash"
            label={t('common.delete')}
            onPress={() => onDelete(message)}
          />
        </View>
      )}
    </Card>
  );
}

function Reply({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-input bg-primaryContainer p-3">
      <View className="flex-row items-center gap-1">
        <Logo size={20} backgroundColor="primaryContainer" />
        <Text size="label" weight="bold" color="primary">
          {t('contact.messages.replyAuthor')}
        </Text>
      </View>
      <MessageText text={text} />
    </View>
  );
}

/** A question or a reply may be in another language than the app. */
function MessageText({ text }: { text: string }): ReactNode {
  const language = detectLanguage(text);
  return (
    <Text selectable language={language}>
      {markDirection(text, language)}
    </Text>
  );
}
