import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FoodItem } from '../../database/schema';
import { storedDataLoaded } from '../session/actions';
import { carbsTyped, isDraftResetAction, resultSaved } from './slice';

export type Meal = {
  items: FoodItem[];
  /** The name of the saved meal that `items` started from, or an empty string. */
  name: string;
};

type MealState = Meal & {
  /** Names the foods while the carbs field of Meal dose holds their total; otherwise empty. */
  note: string;
};

export const EMPTY_MEAL: Meal = { items: [], name: '' };

const initialState: MealState = { ...EMPTY_MEAL, note: '' };

export const mealSlice = createSlice({
  name: 'meal',
  initialState,
  reducers: {
    mealChanged: (state, { payload }: PayloadAction<Partial<Meal>>) =>
      payload.items?.length === 0 ? initialState : { ...state, ...payload },
    mealSent(state, { payload: note }: PayloadAction<string>) {
      state.note = note;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(carbsTyped, (state) => {
        state.note = '';
      })
      // A meal that had to wait for a low or a correction has not been eaten yet.
      .addCase(resultSaved, (state, { payload: tab }) =>
        tab === 'meal' ? initialState : { ...state, note: '' },
      )
      .addCase(storedDataLoaded, () => initialState)
      .addMatcher(isDraftResetAction, (state) => {
        state.note = '';
      });
  },
  selectors: {
    selectMealItems: (state) => state.items,
    selectMealName: (state) => state.name,
    selectMealNote: (state) => state.note,
  },
});

export const { mealChanged, mealSent } = mealSlice.actions;
export const { selectMealItems, selectMealName, selectMealNote } = mealSlice.selectors;
