import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DELIVERY_STYLES } from '../../../components/delivery-status';
import { useTranslation } from '../../../i18n';
import { Badge, Icon, Text } from '../../../ui';
import { MeterDrawing, VideoDrawing } from './drawings';
import { PreviewButton, PreviewCard, PreviewRow } from './parts';

export function LibraryPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PreviewRow
        icon="lowGlucose"
        title={t('safety.low.title')}
        subtitle={t('articles.readingTime', { count: 3 })}
      >
        <Icon name="bookmark" size={18} isFilled />
      </PreviewRow>
      <Text weight="bold" className="ps-1">
        {t('common.sections.videos')}
      </Text>
      <View className="overflow-hidden rounded-input bg-brand">
        <VideoDrawing />
      </View>
    </>
  );
}

export function ContactPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreviewCard>
      <View className="gap-1.5 py-1">
        <View className="self-end">
          <Badge label={t('outbox.statuses.answered')} {...DELIVERY_STYLES.answered} />
        </View>
        <Text size="label">{t('guide.samples.question')}</Text>
        <View className="rounded-tile bg-brand px-2.5 py-2">
          <Text size="caption" weight="bold" color="onBrandSecondary">
            {t('contact.messages.replyAuthor')}
          </Text>
          <Text size="label" color="onBrand">
            {t('guide.samples.reply')}
          </Text>
        </View>
      </View>
    </PreviewCard>
  );
}

export function MeterPreview(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MeterDrawing />
      <PreviewButton icon="externalLink" label={t('meter.openShop')} />
    </>
  );
}
