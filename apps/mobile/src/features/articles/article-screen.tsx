import { getArticleCategoryName } from '@miqdar/api-contract';
import { getArticleCategoryIcon } from '@miqdar/design-tokens';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { markDirection, resolveLanguage } from '../../components/feed/content-language';
import { LanguageScope } from '../../components/feed/language-scope';
import { useOpenLink } from '../../components/use-open-link';
import { findArticle, type Article } from '../../data/feed/article-repository';
import { setBookmark } from '../../data/feed/bookmark-thunks';
import { useFeedQuery } from '../../data/feed/use-feed-query';
import { useAppDispatch } from '../../data/hooks';
import type { Transaction } from '../../database/database';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/services-context';
import {
  Divider,
  EmptyState,
  ErrorBanner,
  ErrorState,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  ScreenBody,
  SkeletonBlock,
  Text,
  useAsyncAction,
} from '../../ui';
import { ArticleBody } from './article-body';
import { formatByline } from './format-byline';

export function ArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFeedQuery(
    useCallback((transaction: Transaction) => findArticle(transaction, id), [id]),
  );
  const article = query.status === 'success' ? query.data : null;
  const bookmarkAction = useAsyncAction(async (isBookmarked: boolean) => {
    await dispatch(setBookmark(id, isBookmarked));
    playHaptic('selection');
  });

  return (
    <Screen
      title={t('common.sections.articles')}
      onBack={navigateBack}
      actions={
        article && (
          <IconButton
            icon="bookmark"
            isFilled={article.bookmarked}
            label={t(article.bookmarked ? 'articles.removeBookmark' : 'articles.addBookmark')}
            onPress={() => bookmarkAction.run(!article.bookmarked)}
          />
        )
      }
    >
      {bookmarkAction.hasFailed && (
        <View className="px-screen pb-gap">
          <ErrorBanner message={t('common.saveFailed')} />
        </View>
      )}
      <ScreenBody>
        {query.status === 'loading' && <ArticleSkeleton />}
        {query.status === 'error' && <ErrorState onRetry={query.retry} />}
        {query.status === 'success' && article === null && (
          <EmptyState
            icon="article"
            title={t('articles.notFound.title')}
            description={t('articles.notFound.description')}
            action={{ label: t('articles.showAll'), onPress: () => router.dismissTo('/articles') }}
          />
        )}
        {article && <ArticleContent article={article} />}
      </ScreenBody>
    </Screen>
  );
}

function ArticleContent({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      <LanguageScope language={resolveLanguage(article)} className="gap-card px-1 pb-card pt-2">
        <ArticleHeader article={article} />
        <Divider />
        <ArticleBody html={article.body} onLinkPress={openLink} />
      </LanguageScope>
      <ListGroup>
        <ListRow
          icon="message"
          title={t('articles.contact.title')}
          subtitle={t('articles.contact.description')}
          onPress={() => router.navigate('/contact')}
        />
      </ListGroup>
    </>
  );
}

function ArticleHeader({ article }: { article: Article }): ReactNode {
  const translator = useTranslation();
  const { language } = translator;
  return (
    <>
      <Text role="heading" size="title" weight="bold">
        {markDirection(article.title, language)}
      </Text>
      <View className="flex-row items-center gap-gap">
        <IconTile name={getArticleCategoryIcon(article.category)} size={44} />
        <View className="flex-1">
          <Text weight="semibold" color="primary">
            {getArticleCategoryName(article.category, language)}
          </Text>
          <Text size="label" color="textSecondary">
            {formatByline(article, translator)}
          </Text>
        </View>
      </View>
    </>
  );
}

function ArticleSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-gap p-1">
      <SkeletonBlock className="h-7 w-11/12" />
      <SkeletonBlock className="h-7 w-3/5" />
      <SkeletonBlock className="my-2 h-11 w-1/2" />
      {Array.from({ length: 8 }, (_, index) => (
        <SkeletonBlock key={index} className="h-4" />
      ))}
      <SkeletonBlock className="h-4 w-2/3" />
    </View>
  );
}
