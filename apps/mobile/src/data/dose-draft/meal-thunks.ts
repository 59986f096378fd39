import type { Language } from '../../i18n/language';
import { calculateVerifiedCarbs } from '../foods/item-status';
import { getLocalizedName } from '../foods/localized-name';
import { selectFoodsById } from '../foods/selectors';
import type { AppThunk, RootState } from '../state';
import { createMealNote } from './meal-note';
import { mealChanged, mealSent, selectMealItems, selectMealNote, type Meal } from './meal-slice';
import { carbsTyped, mealCarbsSent } from './slice';

/** Returns null while a food of the meal awaits review. */
export function selectMealCarbs(state: RootState): number | null {
  return calculateVerifiedCarbs(selectMealItems(state), selectFoodsById(state));
}

export function sendMealToCalculator(language: Language): AppThunk<void> {
  return (dispatch, getState) => {
    const carbsG = selectMealCarbs(getState());
    if (carbsG === null) return;
    const names = selectMealItems(getState()).map(({ food }) => getLocalizedName(food, language));
    dispatch(mealCarbsSent(carbsG));
    dispatch(mealSent(createMealNote(names)));
  };
}

export function changeMeal(changes: Partial<Meal>): AppThunk<void> {
  return (dispatch) => {
    dispatch(clearSentCarbs());
    dispatch(mealChanged(changes));
  };
}

/** Runs after the food library changes, which may have corrected or removed a food of the meal. */
export function clearOutdatedCarbs(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectMealCarbs(getState()) === null) dispatch(clearSentCarbs());
  };
}

/** Keeps Meal dose from using the total of a meal that has since changed. Typed carbs stay. */
function clearSentCarbs(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectMealNote(getState()) !== '') dispatch(carbsTyped(''));
  };
}
