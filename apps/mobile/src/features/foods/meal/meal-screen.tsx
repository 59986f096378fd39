import { LIMITS } from '@miqdar/clinical';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ProfileNameBadge } from '../../../components/profile-name-badge';
import { EMPTY_MEAL, selectMealItems, selectMealName } from '../../../data/dose-draft/meal-slice';
import {
  changeMeal,
  selectMealCarbs,
  sendMealToCalculator,
} from '../../../data/dose-draft/meal-thunks';
import { useAppDispatch, useAppSelector } from '../../../data/hooks';
import { useTranslation } from '../../../i18n';
import {
  Button,
  DeleteDialog,
  EmptyState,
  ErrorBanner,
  IconButton,
  navigateBack,
  Screen,
  ScreenBody,
} from '../../../ui';
import { ButtonRow } from '../button-row';
import { CarbsHero } from '../carbs-hero';
import { CarbsListTitle } from '../carbs-list-title';
import { LibraryGate } from '../library-gate';
import { ItemList } from './item-list';
import { SaveMealSheet } from './save-meal-sheet';

function openFoodSearch(): void {
  router.dismissTo('/foods');
}

export function MealScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasItems = useAppSelector(selectMealItems).length > 0;
  const [isClearing, setIsClearing] = useState(false);

  function clearMeal(): void {
    setIsClearing(false);
    dispatch(changeMeal(EMPTY_MEAL));
  }

  return (
    <Screen
      title={t('foods.meal.title')}
      onBack={navigateBack}
      actions={
        <>
          <ProfileNameBadge />
          {hasItems && (
            <IconButton
              icon="trash"
              label={t('foods.meal.clear')}
              onPress={() => setIsClearing(true)}
            />
          )}
        </>
      }
    >
      {hasItems ? (
        <LibraryGate>
          <MealContent />
        </LibraryGate>
      ) : (
        <ScreenBody>
          <EmptyState
            icon="cutlery"
            title={t('foods.meal.empty')}
            description={t('foods.meal.emptyHint')}
            action={{ label: t('foods.meal.addFood'), icon: 'plus', onPress: openFoodSearch }}
          />
        </ScreenBody>
      )}
      {isClearing && (
        <DeleteDialog
          title={t('foods.meal.clearTitle')}
          message={t('foods.meal.clearMessage')}
          confirmLabel={t('foods.meal.confirmClear')}
          onConfirm={clearMeal}
          onCancel={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}

function MealContent(): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectMealItems);
  const name = useAppSelector(selectMealName);
  const carbsG = useAppSelector(selectMealCarbs);
  const [isSaving, setIsSaving] = useState(false);
  const isAboveLimit = carbsG !== null && carbsG > LIMITS.carbs.max;

  function sendMeal(): void {
    dispatch(sendMealToCalculator(language));
    router.dismissTo('/calculator/meal');
  }

  return (
    <ScreenBody
      footer={
        <Button
          icon="calculator"
          label={t('foods.useInMealDose')}
          isDisabled={carbsG === null || isAboveLimit}
          onPress={sendMeal}
        />
      }
    >
      <CarbsHero label={t('foods.meal.totalCarbs')} carbsG={carbsG} />
      {isAboveLimit && (
        <ErrorBanner message={t('foods.aboveDoseLimit', { max: LIMITS.carbs.max })} />
      )}
      <CarbsListTitle>{name === '' ? t('foods.meal.editHint') : name}</CarbsListTitle>
      <ItemList
        items={items}
        onChange={(nextItems) => dispatch(changeMeal({ items: nextItems }))}
      />
      <ButtonRow>
        <Button
          className="grow"
          variant="secondary"
          icon="plus"
          label={t('foods.meal.addFood')}
          onPress={openFoodSearch}
        />
        <Button
          className="grow"
          variant="secondary"
          icon="bookmark"
          label={t('foods.savedMeals.save')}
          isDisabled={carbsG === null}
          onPress={() => setIsSaving(true)}
        />
      </ButtonRow>
      {isSaving && <SaveMealSheet onClose={() => setIsSaving(false)} />}
    </ScreenBody>
  );
}
