import type { AppThunk } from '../state';
import { updateSettings } from './repository';
import { settingsChanged, type SettingsChanges } from './slice';

export function changeSettings(changes: SettingsChanges): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.transaction((transaction) => updateSettings(transaction, changes));
    dispatch(settingsChanged(changes));
  };
}
