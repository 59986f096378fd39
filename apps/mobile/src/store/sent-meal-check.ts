import { selectMealNote } from '../data/dose-draft/meal-slice';
import { selectLibraryStatus } from '../data/foods/slice';
import { loadFoodLibrary } from '../data/foods/thunks';
import type { Unsubscribe } from '../services/services';
import type { AppStore } from './create-store';

/** While Meal dose holds a meal's total, a feed correction must not wait for a food screen to open. */
export function startSentMealCheck(store: AppStore): Unsubscribe {
  return store.subscribe(() => {
    const state = store.getState();
    if (selectLibraryStatus(state) === 'stale' && selectMealNote(state) !== '') {
      void store.dispatch(loadFoodLibrary());
    }
  });
}
