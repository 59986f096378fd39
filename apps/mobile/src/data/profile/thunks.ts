import type { Profile } from '../../database/schema';
import type { AppThunk } from '../state';
import { updateProfile } from './repository';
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
