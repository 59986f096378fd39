import { allDataDeleted } from '../data/session/actions';
import { loadStoredData } from '../data/session/thunks';
import type { AppThunk } from '../data/state';

export function deleteAllData(): AppThunk {
  return async (dispatch, _getState, extra) => {
    await extra.files.deleteAllFiles();
    await extra.keyValueStorage.clear();
    await extra.database.erase();
    dispatch(allDataDeleted(await loadStoredData(extra)));
  };
}
