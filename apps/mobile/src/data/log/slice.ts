import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEntry } from '../../database/schema';
import { storedDataLoaded } from '../session/actions';

type LogState = {
  profileId: string | null;
  /** The result of `findRecentEntries` for `profileId`. */
  recentEntries: LogEntry[];
  /** Increases with every change to the log, so that queries over it run again. */
  revision: number;
};

const initialState: LogState = { profileId: null, recentEntries: [], revision: 0 };

export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    logChanged(
      state,
      { payload }: PayloadAction<{ profileId: string; recentEntries: LogEntry[] }>,
    ) {
      if (payload.profileId === state.profileId) {
        state.recentEntries = payload.recentEntries;
        state.revision += 1;
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (state, { payload }) => ({
      profileId: payload.settings.activeProfileId,
      recentEntries: payload.recentEntries,
      revision: state.revision + 1,
    }));
  },
  selectors: {
    selectRecentEntries: (state) => state.recentEntries,
    selectLogRevision: (state) => state.revision,
  },
});

export const { logChanged } = logSlice.actions;
export const { selectRecentEntries, selectLogRevision } = logSlice.selectors;
