import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { selectUserFoods } from '../../../data/foods/slice';
import { useAppSelector } from '../../../data/hooks';
import type { UserFoodDefinition } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { EmptyState, navigateBack, Screen } from '../../../ui';
import { LibraryGate } from '../library-gate';
import type { UserFoodParams } from '../routes';
import { convertToValues, createEmptyValues } from './form-values';
import { UserFoodForm } from './user-food-form';

function UserFoodScreen({ kind }: { kind: UserFoodDefinition['kind'] }): ReactNode {
  const { t } = useTranslation();
  const { id, name = '' } = useLocalSearchParams<UserFoodParams>();
  const storedFood = useAppSelector(selectUserFoods).find((food) => food.id === id);

  if (id === undefined) {
    return (
      <UserFoodForm
        title={t(`foods.form.${kind}.newTitle`)}
        defaultValues={createEmptyValues(kind, String(name))}
      />
    );
  }

  const title = t(`foods.form.${kind}.editTitle`);
  if (storedFood) {
    return (
      <UserFoodForm
        key={id}
        title={title}
        defaultValues={convertToValues(storedFood)}
        foodId={id}
      />
    );
  }
  return (
    <Screen title={title} onBack={navigateBack}>
      <LibraryGate>
        <EmptyState icon="search" title={t('foods.form.notFound')} />
      </LibraryGate>
    </Screen>
  );
}

export function LabelFoodScreen(): ReactNode {
  return <UserFoodScreen kind="label" />;
}

export function RecipeScreen(): ReactNode {
  return <UserFoodScreen kind="recipe" />;
}
