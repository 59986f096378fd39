import type { Transaction } from '../../database/database';
import type { DeviceSettings, UnitSettings } from '../../database/schema';
import { findRecentEntries } from '../log/repository';
import { applyLayoutDirection, loadPreferences } from '../preferences/thunks';
import { createProfile } from '../profile/create-profile';
import { findProfiles, upsertProfile } from '../profile/repository';
import { findSettings, insertSettings, updateSettings } from '../settings/repository';
import { DEFAULT_SETTINGS } from '../settings/slice';
import type { AppThunk, ThunkExtra } from '../state';
import { storedDataLoaded, type StoredData } from './actions';
import { startupFailed } from './slice';

export const SETUP_COMPLETE_KEY = 'isSetupComplete';

export function startApp(): AppThunk {
  return async (dispatch, _getState, { database, logError }) => {
    try {
      await dispatch(loadPreferences());
      await dispatch(applyLayoutDirection());
      await database.open();
      await dispatch(reloadStoredData());
    } catch (error) {
      logError(error);
      dispatch(startupFailed());
    }
  };
}

export function completeSetup(choices: UnitSettings): AppThunk {
  return async (dispatch, _getState, { database, keyValueStorage, getNowMs }) => {
    await database.transaction((transaction) =>
      updateSettings(transaction, { ...choices, disclaimerAcceptedAt: getNowMs() }),
    );
    await keyValueStorage.setItem(SETUP_COMPLETE_KEY, 'true');
    await dispatch(reloadStoredData());
  };
}

export function reloadStoredData(): AppThunk {
  return async (dispatch, _getState, extra) => {
    dispatch(storedDataLoaded(await loadStoredData(extra)));
  };
}

/** Reads what Redux mirrors. An empty database first gets default settings and one blank profile. */
export async function loadStoredData(extra: ThunkExtra): Promise<StoredData> {
  const hasSetupFlag = (await extra.keyValueStorage.getItem(SETUP_COMPLETE_KEY)) === 'true';
  return extra.database.transaction(async (transaction) => {
    const settings =
      (await findSettings(transaction)) ?? (await insertDefaults(transaction, extra));
    return {
      isSetupComplete: hasSetupFlag && settings.disclaimerAcceptedAt !== null,
      settings,
      profiles: await findProfiles(transaction),
      recentEntries: await findRecentEntries(
        transaction,
        settings.activeProfileId,
        extra.getNowMs(),
      ),
    };
  });
}

async function insertDefaults(
  transaction: Transaction,
  { createId, getNowMs }: ThunkExtra,
): Promise<DeviceSettings> {
  const profile = createProfile(createId(), getNowMs());
  const settings = { ...DEFAULT_SETTINGS, activeProfileId: profile.id };
  await upsertProfile(transaction, profile);
  await insertSettings(transaction, settings);
  return settings;
}
