import type { ReactNode } from 'react';
import { EmptyCacheState } from '../../components/feed/empty-cache-state';
import type { FeedSync } from '../../components/feed/use-feed-sync';
import { useTranslation } from '../../i18n';
import { EmptyState, ErrorState, SkeletonList } from '../../ui';
import { CLEARED_FILTER, hasQueryOrCategory, type ArticleList } from './use-article-list';

/** Explains why the list has no article, and offers the next step. */
export function EmptyArticleList({ list, sync }: { list: ArticleList; sync: FeedSync }): ReactNode {
  const { t } = useTranslation();
  if (list.hasFailed) return <ErrorState onRetry={list.retry} />;
  if (list.results === null) return <SkeletonList />;

  const { filter, categories } = list.results;
  if (categories.length === 0) {
    return <EmptyCacheState section="articles" sync={sync} skeleton={<SkeletonList />} />;
  }

  const clearAction = {
    label: t('articles.clearFilters'),
    onPress: () => list.changeFilter(CLEARED_FILTER),
  };
  if (hasQueryOrCategory(filter)) {
    return (
      <EmptyState
        icon="search"
        title={t('articles.noMatches.title')}
        description={t('articles.noMatches.description')}
        action={clearAction}
      />
    );
  }
  if (filter.isBookmarkedOnly) {
    return (
      <EmptyState
        icon="bookmark"
        title={t('articles.noBookmarks.title')}
        description={t('articles.noBookmarks.description')}
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="globe"
      title={t('articles.otherLanguagesOnly')}
      action={{
        label: t('feed.showAllLanguages'),
        onPress: () => list.changeFilter({ language: null }),
      }}
    />
  );
}
