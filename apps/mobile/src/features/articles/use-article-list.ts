import { useCallback, useState } from 'react';
import {
  findArticleCategories,
  findArticleSummaries,
  type ArticleFilter,
  type ArticleSummary,
} from '../../data/feed/article-repository';
import { useFeedQuery } from '../../data/feed/use-feed-query';
import type { Transaction } from '../../database/database';
import { useTranslation } from '../../i18n';

const PAGE_SIZE = 50;

/** A result carries its own filter, since it stays visible while the next one loads. */
export type ArticleResults = {
  filter: ArticleFilter;
  articles: ArticleSummary[];
  /** Every cached category, so it is empty only when the cache is. */
  categories: string[];
};

export type ArticleList = {
  filter: ArticleFilter;
  results: ArticleResults | null;
  hasFailed: boolean;
  changeFilter: (changes: Partial<ArticleFilter>) => void;
  loadNextPage: () => void;
  retry: () => void;
};

export const CLEARED_FILTER = { query: '', category: null, isBookmarkedOnly: false };

export function hasQueryOrCategory({ query, category }: ArticleFilter): boolean {
  return query !== '' || category !== null;
}

export function useArticleList(): ArticleList {
  const { language } = useTranslation();
  const [filter, setFilter] = useState<ArticleFilter>({ ...CLEARED_FILTER, language });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [results, setResults] = useState<ArticleResults | null>(null);

  const query = useFeedQuery(
    useCallback(
      async (transaction: Transaction) => ({
        filter,
        articles: await findArticleSummaries(transaction, filter, limit),
        categories: await findArticleCategories(transaction),
      }),
      [filter, limit],
    ),
  );
  if (query.status === 'success' && query.data !== results) setResults(query.data);
  const hasFailed = query.status === 'error';

  return {
    filter,
    results: hasFailed ? null : results,
    hasFailed,
    changeFilter(changes) {
      setFilter({ ...filter, ...changes });
      setLimit(PAGE_SIZE);
    },
    loadNextPage() {
      if (results?.articles.length === limit) setLimit(limit + PAGE_SIZE);
    },
    retry: query.retry,
  };
}
