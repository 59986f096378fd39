import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection';
import type { ArticleRow } from '../../database/schema';
import {
  createArticle,
  publishArticle,
  scheduleArticle,
  unpublishArticle,
  updateArticle,
} from '../../feed/articles';
import { withFeedLock } from '../../feed/changes';
import { computeFingerprint } from '../fingerprint';
import type { ArticleSubmission } from './article-form';
import { findArticle } from './article-queries';

type SaveResult = { kind: 'saved'; id: string } | { kind: 'conflict' };

export function getArticleVersion(article: ArticleRow | undefined): string {
  return computeFingerprint(article?.updatedAt);
}

/** Creates an article, or updates `edited` if it still has the version that the editor showed. */
export function saveArticle(
  database: Database,
  { intent, publishAt, ...input }: ArticleSubmission,
  edited?: { id: string; version: string },
): Promise<SaveResult> {
  return withFeedLock(database, async (transaction) => {
    const id = edited?.id ?? randomUUID();
    if (edited) {
      const currentVersion = getArticleVersion(await findArticle(transaction, id));
      if (edited.version !== currentVersion) return { kind: 'conflict' };
      await updateArticle(transaction, id, input);
    } else {
      await createArticle(transaction, input, id);
    }

    if (intent === 'publish') await publishArticle(transaction, id);
    if (intent === 'unschedule') await unpublishArticle(transaction, id);
    if (publishAt) await scheduleArticle(transaction, id, publishAt);
    return { kind: 'saved', id };
  });
}
