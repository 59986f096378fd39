import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Database } from '../database/database';
import type { Services } from '../services/services';
import { mealSlice } from './dose-draft/meal-slice';
import { factorEditsSlice } from './dose-draft/factor-edits-slice';
import { doseDraftSlice } from './dose-draft/slice';
import { foodsSlice } from './foods/slice';
import { feedSlice } from './feed/slice';
import { logSlice } from './log/slice';
import { outboxSlice } from './outbox/slice';
import { preferencesSlice } from './preferences/slice';
import { profileSlice } from './profile/slice';
import { sessionSlice } from './session/slice';
import { settingsSlice } from './settings/slice';

export const dataReducer = combineReducers({
  doseDraft: doseDraftSlice.reducer,
  factorEdits: factorEditsSlice.reducer,
  foods: foodsSlice.reducer,
  feed: feedSlice.reducer,
  log: logSlice.reducer,
  meal: mealSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  profiles: profileSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
});

export type RootState = ReturnType<typeof dataReducer>;
export type ThunkExtra = Services & { database: Database };
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

/** A thunk dispatches only after its write commits, and rejects when the write fails. */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
