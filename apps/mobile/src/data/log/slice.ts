import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEntry } from '../../database/schema';
import { storedDataLoaded } from '../session/actions';

export const PERIOD_DAY_COUNTS = [7, 30] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

type LogState = {
  profileId: string | null;
  /** The result of `findRecentEntries` for `profileId`. */
  recentEntries: LogEntry[];
  /** Increases with every change to the log, so that queries over it run again. */
  revision: number;
  /** The start of the day that My Log shows; null follows today. */
  displayedDayMs: number | null;
  periodDayCount: PeriodDayCount;
};

const initialState: LogState = {
  profileId: null,
  recentEntries: [],
  revision: 0,
  displayedDayMs: null,
  periodDayCount: 7,
};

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
    displayedDayChanged(state, { payload }: PayloadAction<number | null>) {
      state.displayedDayMs = payload;
    },
    periodChanged(state, { payload }: PayloadAction<PeriodDayCount>) {
      state.periodDayCount = payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (state, { payload }) => ({
      ...initialState,
      profileId: payload.settings.activeProfileId,
      recentEntries: payload.recentEntries,
      revision: state.revision + 1,
    }));
  },
  selectors: {
    selectRecentEntries: (state) => state.recentEntries,
    selectLogRevision: (state) => state.revision,
    selectDisplayedDayMs: (state) => state.displayedDayMs,
    selectPeriodDayCount: (state) => state.periodDayCount,
  },
});

export const { logChanged, displayedDayChanged, periodChanged } = logSlice.actions;
export const {
  selectRecentEntries,
  selectLogRevision,
  selectDisplayedDayMs,
  selectPeriodDayCount,
} = logSlice.selectors;
