import { createSlice } from '@reduxjs/toolkit';
import { storedDataLoaded } from '../session/actions';

type FeedState = {
  syncStatus: 'idle' | 'syncing' | 'failed';
  /** Increases with every change to the cache or the bookmarks, so that queries run again. */
  revision: number;
};

const initialState: FeedState = { syncStatus: 'idle', revision: 0 };

function incrementRevision(state: FeedState): void {
  state.revision += 1;
}

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedChanged: incrementRevision,
    syncStarted(state) {
      state.syncStatus = 'syncing';
    },
    syncSucceeded(state) {
      state.syncStatus = 'idle';
    },
    syncFailed(state) {
      state.syncStatus = 'failed';
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, incrementRevision);
  },
  selectors: {
    selectSyncStatus: (state) => state.syncStatus,
    selectFeedRevision: (state) => state.revision,
  },
});

export const { feedChanged, syncStarted, syncSucceeded, syncFailed } = feedSlice.actions;
export const { selectSyncStatus, selectFeedRevision } = feedSlice.selectors;
