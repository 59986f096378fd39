import { getArticleCategoryName } from '@miqdar/api-contract';
import { getArticleCategoryIcon, type ColorName } from '@miqdar/design-tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { markDirection, resolveLanguage } from '../../components/feed/content-language';
import { LanguageScope } from '../../components/feed/language-scope';
import type { ArticleSummary } from '../../data/feed/article-repository';
import { formatDate, translators, useTranslation } from '../../i18n';
import { HeroCard, Icon, IconTile, Text, Touchable, useTheme } from '../../ui';
import { formatByline } from './format-byline';

function openArticle(id: string): void {
  router.navigate({ pathname: '/article/[id]', params: { id } });
}

function BookmarkIndicator({ color }: { color: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('articles.bookmarked')}>
      <Icon name="bookmark" isFilled color={color} size={16} />
    </View>
  );
}

export function ArticleRow({ article }: { article: ArticleSummary }): ReactNode {
  const language = resolveLanguage(article);
  const categoryName = getArticleCategoryName(article.category, language);
  return (
    <Touchable
      onPress={() => openArticle(article.id)}
      className="flex-row items-center gap-gap px-card py-3.5"
    >
      <IconTile name={getArticleCategoryIcon(article.category)} size={52} />
      <LanguageScope language={language} className="flex-1 gap-0.5">
        <Text weight="semibold">{markDirection(article.title, language)}</Text>
        <Text size="label" color="textSecondary">
          {categoryName} · {formatDate(article.publishedAt, 'dayMonthYear', language)}
        </Text>
      </LanguageScope>
      {article.bookmarked && <BookmarkIndicator color="primary" />}
    </Touchable>
  );
}

export function LatestArticleCard({ article }: { article: ArticleSummary }): ReactNode {
  const { isDark } = useTheme();
  const translator = translators[resolveLanguage(article)];
  const { language, t } = translator;
  return (
    <Touchable onPress={() => openArticle(article.id)}>
      <HeroCard>
        <LanguageScope language={language} className="gap-1.5 py-1">
          <Text size="label" color="onHeroSecondary">
            {t('articles.latest')} · {getArticleCategoryName(article.category, language)}
          </Text>
          <View className="flex-row items-center gap-2">
            <Text size="figure" weight="bold" color="onHero" className="flex-1">
              {markDirection(article.title, language)}
            </Text>
            <View className="opacity-40">
              <Icon
                name={getArticleCategoryIcon(article.category)}
                color={isDark ? 'primary' : 'onHero'}
                size={68}
              />
            </View>
          </View>
          <View className="flex-row items-center gap-1.5">
            {article.bookmarked && <BookmarkIndicator color="onHero" />}
            <Text size="label" color="onHeroSecondary" className="shrink">
              {formatByline(article, translator)}
            </Text>
          </View>
        </LanguageScope>
      </HeroCard>
    </Touchable>
  );
}
