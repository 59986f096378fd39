import { isRtlLanguage, LANGUAGES, type Language } from '../../i18n/language';
import type { AppThunk } from '../state';
import {
  preferencesChanged,
  selectPreferences,
  THEME_PREFERENCES,
  type ThemePreference,
} from './slice';

const LANGUAGE_KEY = 'language';
const THEME_KEY = 'theme';
const RELOADED_LANGUAGE_KEY = 'reloadedForLanguage';

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, { keyValueStorage, getDeviceLanguageCode }) => {
    const storedLanguage = await keyValueStorage.getItem(LANGUAGE_KEY);
    const storedTheme = await keyValueStorage.getItem(THEME_KEY);
    const chosenLanguage = LANGUAGES.find((language) => language === storedLanguage);
    dispatch(
      preferencesChanged({
        language: chosenLanguage ?? (getDeviceLanguageCode() === 'ar' ? 'ar' : 'en'),
        isLanguageChosen: chosenLanguage !== undefined,
        theme: THEME_PREFERENCES.find((theme) => theme === storedTheme) ?? 'system',
      }),
    );
  };
}

export function changeLanguage(language: Language): AppThunk {
  return async (dispatch, _getState, { keyValueStorage }) => {
    await keyValueStorage.setItem(LANGUAGE_KEY, language);
    dispatch(preferencesChanged({ language, isLanguageChosen: true }));
    await dispatch(applyLayoutDirection());
  };
}

export function changeTheme(theme: ThemePreference): AppThunk {
  return async (dispatch, _getState, { keyValueStorage }) => {
    await keyValueStorage.setItem(THEME_KEY, theme);
    dispatch(preferencesChanged({ theme }));
  };
}

/** Reloads the app when the language needs the other direction, at most once to prevent a loop. */
export function applyLayoutDirection(): AppThunk {
  return async (dispatch, getState, { keyValueStorage, layoutDirection }) => {
    const { language } = selectPreferences(getState());
    const isRtl = isRtlLanguage(language);
    layoutDirection.setRtl(isRtl);

    if (layoutDirection.isRtl() === isRtl) {
      await keyValueStorage.removeItem(RELOADED_LANGUAGE_KEY);
      dispatch(preferencesChanged({ isRestartRequired: false }));
    } else if ((await keyValueStorage.getItem(RELOADED_LANGUAGE_KEY)) === language) {
      dispatch(preferencesChanged({ isRestartRequired: true }));
    } else {
      await keyValueStorage.setItem(RELOADED_LANGUAGE_KEY, language);
      await layoutDirection.reloadApp();
    }
  };
}
