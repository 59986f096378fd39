import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { Chip, IconButton, SearchField } from '../../../ui';
import { Select } from '../../../ui/select';
import { getCategoryOptions } from '../category-options';
import { ALL_CATEGORIES, type FoodSearch } from './use-food-search';

const SCOPES = ['favorites', 'userFoods'] as const;

export function SearchControls({ search }: { search: FoodSearch }): ReactNode {
  const { t, language } = useTranslation();
  const { criteria, updateCriteria } = search;

  return (
    <View className="gap-2.5 pb-1.5 pt-0.5">
      <View className="px-screen">
        <SearchField
          label={t('foods.search.label')}
          value={criteria.query}
          onChangeText={(query) => updateCriteria({ query })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="flex-row gap-1.5 px-screen">
          <Select
            variant="chip"
            accessibilityLabel={t('foods.search.category')}
            options={[
              { value: ALL_CATEGORIES, label: t('foods.search.allCategories'), icon: 'cutlery' },
              ...getCategoryOptions(language),
            ]}
            value={criteria.category}
            onChange={(category) => updateCriteria({ category })}
          />
          {criteria.category !== ALL_CATEGORIES && (
            <IconButton
              icon="close"
              variant="tinted"
              label={t('foods.search.allCategories')}
              onPress={() => updateCriteria({ category: ALL_CATEGORIES })}
            />
          )}
          {SCOPES.map((scope) => (
            <Chip
              key={scope}
              label={t(`foods.search.${scope}`)}
              isSelected={scope === criteria.scope}
              onPress={() => updateCriteria({ scope: scope === criteria.scope ? 'all' : scope })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
