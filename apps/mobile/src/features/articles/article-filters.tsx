import { getArticleCategoryName } from '@miqdar/api-contract';
import { getArticleCategoryIcon } from '@miqdar/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { Chip } from '../../ui';
import { Select } from '../../ui/select';
import type { ArticleList } from './use-article-list';

const ALL_CATEGORIES = '*';

export function ArticleFilters({ list }: { list: ArticleList }): ReactNode {
  const { t, language } = useTranslation();
  const { filter, results, changeFilter } = list;
  const categoryOptions = (results?.categories ?? [])
    .map((category) => ({
      value: category,
      label: getArticleCategoryName(category, language),
      icon: getArticleCategoryIcon(category),
    }))
    .sort((first, second) => first.label.localeCompare(second.label, language));

  return (
    <View className="flex-row flex-wrap gap-2">
      <Select
        variant="chip"
        accessibilityLabel={t('articles.category')}
        options={[
          { value: ALL_CATEGORIES, label: t('articles.allCategories'), icon: 'article' },
          ...categoryOptions,
        ]}
        value={filter.category ?? ALL_CATEGORIES}
        onChange={(value) => changeFilter({ category: value === ALL_CATEGORIES ? null : value })}
      />
      {!filter.isBookmarkedOnly && (
        <Chip
          icon="globe"
          label={t('feed.allLanguages')}
          isSelected={filter.language === null}
          onPress={() => changeFilter({ language: filter.language === null ? language : null })}
        />
      )}
    </View>
  );
}
