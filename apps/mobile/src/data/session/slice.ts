import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storedDataLoaded } from './actions';

type SessionState = {
  startupStatus: 'loading' | 'ready' | 'failed';
  isSetupComplete: boolean;
  /** Null until the system first reports the connection. */
  isOnline: boolean | null;
};

const initialState: SessionState = {
  startupStatus: 'loading',
  isSetupComplete: false,
  isOnline: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startupFailed(state) {
      state.startupStatus = 'failed';
    },
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (state, action) => {
      state.startupStatus = 'ready';
      state.isSetupComplete = action.payload.isSetupComplete;
    });
  },
  selectors: {
    selectStartupStatus: (state) => state.startupStatus,
    selectIsSetupComplete: (state) => state.isSetupComplete,
    selectIsOnline: (state) => state.isOnline === true,
    selectIsOffline: (state) => state.isOnline === false,
  },
});

export const { startupFailed, networkChanged } = sessionSlice.actions;
export const { selectStartupStatus, selectIsSetupComplete, selectIsOnline, selectIsOffline } =
  sessionSlice.selectors;
