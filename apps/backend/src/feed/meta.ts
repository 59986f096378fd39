import type { FeedMeta } from '@miqdar/api-contract';
import type { Database } from '../database/connection';
import { feedMeta } from '../database/schema';

export const EMPTY_FEED_META: FeedMeta = { meterText: '', meterTextEn: null, meterShopUrl: null };

export const feedMetaColumns = {
  meterText: feedMeta.meterText,
  meterTextEn: feedMeta.meterTextEn,
  meterShopUrl: feedMeta.meterShopUrl,
};

export async function getFeedMeta(database: Database): Promise<FeedMeta> {
  const [meta] = await database.select(feedMetaColumns).from(feedMeta);
  return meta ?? EMPTY_FEED_META;
}

/** Records no feed change, because every feed response carries the current meta. */
export async function saveFeedMeta(database: Database, meta: FeedMeta): Promise<void> {
  await database
    .insert(feedMeta)
    .values(meta)
    .onConflictDoUpdate({ target: feedMeta.id, set: meta });
}
