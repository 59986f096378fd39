import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { FeedList } from '../../components/feed/feed-list';
import { SyncBanner } from '../../components/feed/sync-notices';
import { useFeedSync } from '../../components/feed/use-feed-sync';
import type { ArticleSummary } from '../../data/feed/article-repository';
import { useTranslation } from '../../i18n';
import { IconButton, ListGroupCell, navigateBack, Screen, SearchField } from '../../ui';
import { ArticleFilters } from './article-filters';
import { ArticleRow, LatestArticleCard } from './article-row';
import { EmptyArticleList } from './empty-article-list';
import { hasQueryOrCategory, useArticleList, type ArticleResults } from './use-article-list';

/** Only an unfiltered list opens with its newest article as a hero card. */
function getHeroArticle({ filter, articles }: ArticleResults): ArticleSummary | undefined {
  return hasQueryOrCategory(filter) || filter.isBookmarkedOnly ? undefined : articles[0];
}

export function ArticlesScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useArticleList();
  const sync = useFeedSync();
  const listRef = useRef<FlashListRef<ArticleSummary>>(null);
  const { filter, results, changeFilter } = list;
  const heroArticle = results && getHeroArticle(results);
  const rows = results?.articles.slice(heroArticle ? 1 : 0) ?? [];
  const hasCachedArticles = results !== null && results.categories.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <Screen
      title={t(filter.isBookmarkedOnly ? 'articles.bookmarksTitle' : 'common.sections.articles')}
      onBack={navigateBack}
      actions={
        <IconButton
          icon="bookmark"
          isFilled={filter.isBookmarkedOnly}
          variant={filter.isBookmarkedOnly ? 'tinted' : 'surface'}
          label={t(filter.isBookmarkedOnly ? 'articles.showAll' : 'articles.showBookmarks')}
          onPress={() => changeFilter({ isBookmarkedOnly: !filter.isBookmarkedOnly })}
        />
      }
    >
      <View className="px-screen pb-gap pt-1">
        <SearchField
          label={t('articles.search')}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
      </View>
      <FeedList
        ref={listRef}
        sync={sync}
        data={rows}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <ArticleRow article={item} />
          </ListGroupCell>
        )}
        ListHeaderComponent={
          hasCachedArticles ? (
            <View className="gap-gap pb-gap">
              <ArticleFilters list={list} />
              {filter.query === '' && <SyncBanner sync={sync} />}
              {heroArticle && <LatestArticleCard article={heroArticle} />}
            </View>
          ) : null
        }
        ListEmptyComponent={heroArticle ? null : <EmptyArticleList list={list} sync={sync} />}
      />
    </Screen>
  );
}
