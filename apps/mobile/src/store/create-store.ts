import { configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { allDataDeleted, storedDataLoaded } from '../data/session/actions';
import { dataReducer, type AppDispatch, type RootState, type ThunkExtra } from '../data/state';
import { Database } from '../database/database';
import type { Services } from '../services/services';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  if (state === undefined || !allDataDeleted.match(action)) {
    return dataReducer(state, action);
  }
  const retainedState: Partial<RootState> = {
    session: state.session,
    preferences: { ...state.preferences, isLanguageChosen: false, theme: 'system' },
  };
  return dataReducer(retainedState, storedDataLoaded(action.payload));
}

export function createStore(services: Services): AppStore {
  const extraArgument: ThunkExtra = {
    ...services,
    database: new Database(services.openSqlConnection),
  };
  return configureStore({
    reducer: reduceRootState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
