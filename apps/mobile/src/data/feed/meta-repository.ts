import type { Transaction } from '../../database/database';
import { feedMeta, type StoredFeedMeta } from '../../database/schema';

const META_ROW_ID = 1;

/** Returns null until the first feed page has been applied. */
export async function findFeedMeta(transaction: Transaction): Promise<StoredFeedMeta | null> {
  const [meta] = await transaction.select().from(feedMeta);
  return meta ?? null;
}

export async function upsertFeedMeta(
  transaction: Transaction,
  meta: Omit<StoredFeedMeta, 'lastSyncAt'>,
): Promise<void> {
  await transaction
    .insert(feedMeta)
    .values({ ...meta, id: META_ROW_ID })
    .onConflictDoUpdate({ target: feedMeta.id, set: meta });
}

export async function updateLastSyncAt(
  transaction: Transaction,
  lastSyncAt: number,
): Promise<void> {
  await transaction.update(feedMeta).set({ lastSyncAt });
}
