import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../database/schema';
import { storedDataLoaded } from '../session/actions';

const initialState: Profile[] = [];

export const profileSlice = createSlice({
  name: 'profiles',
  initialState,
  reducers: {
    profileSaved: (state, { payload: savedProfile }: PayloadAction<Profile>) =>
      state.map((profile) => (profile.id === savedProfile.id ? savedProfile : profile)),
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (_state, action) => action.payload.profiles);
  },
});

export const { profileSaved } = profileSlice.actions;
