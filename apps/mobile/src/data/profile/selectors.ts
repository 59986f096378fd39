import type { TargetRange } from '@miqdar/clinical';
import { createSelector } from '@reduxjs/toolkit';
import type { Profile } from '../../database/schema';
import { selectActiveProfileId } from '../settings/slice';
import type { RootState } from '../state';

export function selectProfiles(state: RootState): Profile[] {
  return state.profiles;
}

export function selectActiveProfile(state: RootState): Profile {
  const activeProfileId = selectActiveProfileId(state);
  const profile = state.profiles.find(({ id }) => id === activeProfileId);
  if (profile === undefined) {
    throw new Error(`activeProfileId must name a loaded profile, received ${activeProfileId}`);
  }
  return profile;
}

/** Returns the active person's name when there are two or more people, otherwise null. */
export function selectDisplayedProfileName(state: RootState): string | null {
  return state.profiles.length > 1 ? selectActiveProfile(state).name : null;
}

export function getTargetRange({ targetLow, targetHigh }: Profile): TargetRange {
  return { targetLowMgdl: targetLow, targetHighMgdl: targetHigh };
}

export const selectTargetRange = createSelector([selectActiveProfile], getTargetRange);
