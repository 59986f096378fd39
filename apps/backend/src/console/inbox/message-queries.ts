import { and, asc, count, desc, eq, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { messages, type MessageRow } from '../../database/schema';
import { matchSearchText, PAGE_SIZE, calculatePagination, type Page } from '../list-queries';

export const MESSAGE_STATUSES = ['unanswered', 'answered'] as const;
type MessageStatus = (typeof MESSAGE_STATUSES)[number];
type MessageFilter = { search: string; status: MessageStatus | undefined; page: string };
type MessagePage = Page<MessageRow> & { counts: Record<MessageStatus, number> };

/** Each condition and order matches a partial index, so a page is read without sorting the table. */
const STATUS_QUERIES: Record<MessageStatus, { condition: SQL; order: SQL }> = {
  unanswered: { condition: isNull(messages.reply), order: asc(messages.createdAt) },
  answered: { condition: isNotNull(messages.reply), order: desc(messages.repliedAt) },
};

/** Lists unanswered messages, oldest first, and then answered ones, latest reply first. */
export async function listMessages(
  database: Database,
  filter: MessageFilter,
): Promise<MessagePage> {
  const searchCondition = matchSearchText(messages.searchText, filter.search);
  const [{ total, answered } = { total: 0, answered: 0 }] = await database
    .select({ total: count(), answered: count(messages.reply) })
    .from(messages)
    .where(searchCondition);
  const counts = { unanswered: total - answered, answered };
  const totalCount = filter.status ? counts[filter.status] : total;
  const pagination = calculatePagination(filter.page, totalCount);

  const rows: MessageRow[] = [];
  let offset = pagination.offset;
  for (const status of filter.status ? [filter.status] : MESSAGE_STATUSES) {
    const limit = Math.min(PAGE_SIZE - rows.length, counts[status] - offset);
    if (limit > 0) {
      const { condition, order } = STATUS_QUERIES[status];
      const statusRows = await database
        .select()
        .from(messages)
        .where(and(condition, searchCondition))
        .orderBy(order, messages.id)
        .limit(limit)
        .offset(offset);
      rows.push(...statusRows);
    }
    offset = Math.max(0, offset - counts[status]);
  }
  return { rows, totalCount, pagination, counts };
}

export async function findMessage(database: Database, id: string): Promise<MessageRow | undefined> {
  const [message] = await database.select().from(messages).where(eq(messages.id, id));
  return message;
}

export async function findNextUnansweredId(
  database: Database,
  currentId: string,
): Promise<string | undefined> {
  const { condition, order } = STATUS_QUERIES.unanswered;
  const [message] = await database
    .select({ id: messages.id })
    .from(messages)
    .where(and(condition, ne(messages.id, currentId)))
    .orderBy(order)
    .limit(1);
  return message?.id;
}

/** Resolves to false, without writing, if the stored reply is no longer message.reply. */
export async function replaceReply(
  database: Database,
  message: MessageRow,
  reply: string,
): Promise<boolean> {
  const isUnchanged = sql`${messages.reply} is not distinct from ${message.reply}`;
  const { rowCount } = await database
    .update(messages)
    .set({ reply, repliedAt: sql`now()` })
    .where(and(eq(messages.id, message.id), isUnchanged));
  return rowCount === 1;
}

export async function deleteMessage(database: Database, id: string): Promise<void> {
  await database.delete(messages).where(eq(messages.id, id));
}
