import type { FactorName } from '@miqdar/clinical';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isDraftResetAction } from './slice';

/** The unsaved text of each edited field of the Factors tab. */
export type FactorEdits = Partial<Record<FactorName | 'tdd', string>>;

const initialState: FactorEdits = {};

export const factorEditsSlice = createSlice({
  name: 'factorEdits',
  initialState,
  reducers: {
    factorsEdited: (state, { payload }: PayloadAction<FactorEdits>) => ({ ...state, ...payload }),
    factorEditsCleared: () => initialState,
  },
  extraReducers(builder) {
    builder.addMatcher(isDraftResetAction, () => initialState);
  },
  selectors: {
    selectFactorEdits: (state) => state,
    selectHasFactorEdits: (state) => Object.keys(state).length > 0,
  },
});

export const { factorsEdited, factorEditsCleared } = factorEditsSlice.actions;
export const { selectFactorEdits, selectHasFactorEdits } = factorEditsSlice.selectors;
