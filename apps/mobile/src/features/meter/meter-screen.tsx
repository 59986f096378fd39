import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { detectLanguage, markDirection } from '../../components/feed/content-language';
import { LanguageScope } from '../../components/feed/language-scope';
import { SyncBanner } from '../../components/feed/sync-notices';
import { useFeedSync } from '../../components/feed/use-feed-sync';
import { useOpenLink } from '../../components/use-open-link';
import { parseWebUrl } from '../../components/web-url';
import { findFeedMeta } from '../../data/feed/meta-repository';
import { useFeedQuery } from '../../data/feed/use-feed-query';
import type { StoredFeedMeta } from '../../database/schema';
import { isolateLtr, useTranslation } from '../../i18n';
import {
  Banner,
  Button,
  Card,
  ErrorState,
  HeroCard,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SkeletonList,
  Text,
} from '../../ui';
import { MeterIllustration } from './meter-illustration';

export function MeterScreen(): ReactNode {
  const { t } = useTranslation();
  const sync = useFeedSync();
  const query = useFeedQuery(findFeedMeta);
  const meta = query.status === 'success' ? query.data : null;
  const shopUrl = parseWebUrl(meta?.meterShopUrl ?? '');
  const canSync = sync.status !== 'offline' && sync.status !== 'failed';
  const isAwaitingFirstSync = query.status === 'success' && meta === null && canSync;
  const status = isAwaitingFirstSync ? 'loading' : query.status;

  return (
    <Screen title={t('common.sections.meter')} onBack={navigateBack}>
      <ScreenBody
        refreshControl={sync.refreshControl}
        footer={shopUrl && <ShopButton shopUrl={shopUrl} />}
      >
        <SyncBanner sync={sync} />
        <HeroCard className="gap-2">
          <MeterIllustration />
          <Text size="heading" weight="bold" color="onHero" isCentered>
            {t('meter.heading')}
          </Text>
        </HeroCard>
        {status === 'loading' && <SkeletonList rowCount={1} />}
        {status === 'error' && <ErrorState onRetry={query.retry} />}
        {status === 'success' && shopUrl === null && (
          <Banner title={t('meter.noLink.title')} description={t('meter.noLink.description')} />
        )}
        {meta && <MeterText meta={meta} />}
        <ListGroup>
          <ListRow
            icon="bloodDrop"
            title={t('meter.logReading.title')}
            subtitle={t('meter.logReading.description')}
            onPress={() => router.navigate('/entry')}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

/** Falls back to the other language's text when the app's is missing. */
function MeterText({ meta: { meterText, meterTextEn } }: { meta: StoredFeedMeta }): ReactNode {
  const { language } = useTranslation();
  const text = language === 'en' ? meterTextEn || meterText : meterText || meterTextEn;
  if (!text) return null;
  const textLanguage = detectLanguage(text);
  return (
    <Card>
      <LanguageScope language={textLanguage}>
        <Text>{markDirection(text, textLanguage)}</Text>
      </LanguageScope>
    </Card>
  );
}

function ShopButton({ shopUrl }: { shopUrl: URL }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      <Button
        icon="externalLink"
        label={t('meter.openShop')}
        onPress={() => openLink(shopUrl.href)}
      />
      <Text size="caption" color="textSecondary" isCentered>
        {t('meter.shopHost', { host: isolateLtr(shopUrl.hostname) })}
      </Text>
    </>
  );
}
