import type { Profile } from '../../database/schema';
import { reloadStoredData } from '../session/thunks';
import { updateSettings } from '../settings/repository';
import type { AppThunk } from '../state';
import { createProfile } from './create-profile';
import { deleteProfile, updateProfile, upsertProfile } from './repository';
import { selectProfiles } from './selectors';
import { profileSaved } from './slice';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'createdAt' | 'updatedAt'>>;

export function saveProfile(profileId: string, changes: ProfileChanges): AppThunk {
  return async (dispatch, _getState, { database, getNowMs }) => {
    const profile = await database.transaction((transaction) =>
      updateProfile(transaction, profileId, { ...changes, updatedAt: getNowMs() }),
    );
    dispatch(profileSaved(profile));
  };
}

export function activateProfile(profileId: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.transaction((transaction) =>
      updateSettings(transaction, { activeProfileId: profileId }),
    );
    await dispatch(reloadStoredData());
  };
}

/** Adds a person with no factors and makes them active. */
export function addProfile(name: string): AppThunk {
  return async (dispatch, _getState, { database, createId, getNowMs }) => {
    const profile = { ...createProfile(createId(), getNowMs()), name };
    await database.transaction(async (transaction) => {
      await upsertProfile(transaction, profile);
      await updateSettings(transaction, { activeProfileId: profile.id });
    });
    await dispatch(reloadStoredData());
  };
}

/** Deletes a person with their log, and makes the first remaining person active. */
export function removeProfile(profileId: string): AppThunk {
  return async (dispatch, getState, { database, files }) => {
    const nextProfile = selectProfiles(getState()).find(({ id }) => id !== profileId);
    if (nextProfile === undefined) {
      throw new Error(`profileId must not name the only profile, received ${profileId}`);
    }
    await files.deleteAllFiles();
    await database.transaction(async (transaction) => {
      await updateSettings(transaction, { activeProfileId: nextProfile.id });
      await deleteProfile(transaction, profileId);
    });
    await dispatch(reloadStoredData());
  };
}
