import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n/language';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Kept in key-value storage, since the database error screen needs them too. */
type PreferencesState = {
  language: Language;
  /** False while `language` is only the phone's language. */
  isLanguageChosen: boolean;
  theme: ThemePreference;
  /** True when a reload did not apply the language's layout direction. */
  isRestartRequired: boolean;
};

const initialState: PreferencesState = {
  language: 'ar',
  isLanguageChosen: false,
  theme: 'system',
  isRestartRequired: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
