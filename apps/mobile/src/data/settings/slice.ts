import { LIMITS } from '@miqdar/clinical';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceSettings, UnitSettings } from '../../database/schema';
import { storedDataLoaded } from '../session/actions';

export type SettingsChanges = Partial<UnitSettings>;

export const DEFAULT_SETTINGS: DeviceSettings = {
  unitPref: 'mgdl',
  exchangeGrams: LIMITS.exchangeGrams.defaultValue,
  disclaimerAcceptedAt: null,
  activeProfileId: '',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<SettingsChanges>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (_state, action) => action.payload.settings);
  },
  selectors: {
    selectGlucoseUnit: (state) => state.unitPref,
    selectExchangeGrams: (state) => state.exchangeGrams,
    selectActiveProfileId: (state) => state.activeProfileId,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectGlucoseUnit, selectExchangeGrams, selectActiveProfileId } =
  settingsSlice.selectors;
