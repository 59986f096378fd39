import { sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import type { FeedEntityType } from '../database/schema';

const FEED_LOCK_KEY = 1;

/**
 * Runs the callback in a transaction that excludes other feed writers until it commits. Changes
 * therefore become visible in changedAt order, and no reader's cursor passes an uncommitted one.
 * Calls can be nested.
 */
export function withFeedLock<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${FEED_LOCK_KEY})`);
    return callback(transaction);
  });
}

/**
 * Gives each item a unique changedAt that is later than all earlier ones, even if the clock was set
 * back. `transaction` must come from withFeedLock.
 */
export async function recordFeedChanges(
  transaction: Database,
  entityType: FeedEntityType,
  entityIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    insert into feed_changes (entity_type, entity_id, changed_at)
    select ${entityType}, entity.id, latest.changed_at + entity.position * interval '1 millisecond'
    from
      unnest(${sql.param(entityIds)}::text[]) with ordinality as entity (id, position),
      (select greatest(max(changed_at), statement_timestamp()) from feed_changes) as latest (changed_at)
    on conflict (entity_type, entity_id) do update set changed_at = excluded.changed_at
  `);
}
