import type { Food } from '@miqdar/food-catalog';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedMeal, UserFood } from '../../database/schema';
import { storedDataLoaded } from '../session/actions';

export type FoodLibrary = {
  catalogFoods: Food[];
  userFoods: UserFood[];
  savedMeals: SavedMeal[];
  favoriteIds: string[];
  recentIds: string[];
};

type FoodsState = FoodLibrary & {
  /** `stale` means that SQLite may hold newer rows; the next food screen to be shown loads them. */
  status: 'stale' | 'loading' | 'ready' | 'failed';
  hasLoaded: boolean;
};

const initialState: FoodsState = {
  status: 'stale',
  hasLoaded: false,
  catalogFoods: [],
  userFoods: [],
  savedMeals: [],
  favoriteIds: [],
  recentIds: [],
};

function markStale(state: FoodsState): void {
  state.status = 'stale';
}

export const foodsSlice = createSlice({
  name: 'foods',
  initialState,
  reducers: {
    libraryRequested(state) {
      state.status = 'loading';
    },
    libraryLoaded: (_state, { payload }: PayloadAction<FoodLibrary>): FoodsState => ({
      ...payload,
      status: 'ready',
      hasLoaded: true,
    }),
    libraryFailed: (): FoodsState => ({ ...initialState, status: 'failed' }),
    libraryChanged(state, { payload }: PayloadAction<Partial<FoodLibrary>>) {
      Object.assign(state, payload);
    },
    feedFoodsChanged: markStale,
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, markStale);
  },
  selectors: {
    selectLibraryStatus: (state) => state.status,
    selectHasLibraryLoaded: (state) => state.hasLoaded,
    selectCatalogFoods: (state) => state.catalogFoods,
    selectUserFoods: (state) => state.userFoods,
    selectSavedMeals: (state) => state.savedMeals,
    selectFavoriteIds: (state) => state.favoriteIds,
    selectRecentIds: (state) => state.recentIds,
  },
});

export const { libraryRequested, libraryLoaded, libraryFailed, libraryChanged, feedFoodsChanged } =
  foodsSlice.actions;
export const {
  selectLibraryStatus,
  selectHasLibraryLoaded,
  selectCatalogFoods,
  selectUserFoods,
  selectSavedMeals,
  selectFavoriteIds,
  selectRecentIds,
} = foodsSlice.selectors;
