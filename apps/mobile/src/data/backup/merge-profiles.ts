import { isBlank } from '@miqdar/text';
import isDeepEqual from 'fast-deep-equal';
import type { Profile } from '../../database/schema';
import { createProfile } from '../profile/create-profile';
import { isSameName } from '../profile/name-schema';

/** `profile` is the record that the restore leaves on the phone. */
export type ProfileMerge =
  | { kind: 'added'; profile: Profile }
  | { kind: 'replaced'; profile: Profile; storedProfile: Profile }
  | { kind: 'kept'; profile: Profile; backupProfile: Profile }
  | { kind: 'notInBackup'; profile: Profile };

/** True for a profile with no name whose values are all the defaults. */
export function isDefaultProfile(profile: Profile): boolean {
  return isDeepEqual(profile, {
    ...createProfile(profile.id, profile.createdAt),
    updatedAt: profile.updatedAt,
  });
}

/** Matches people by id only: two children can share a name, and one child can have two. */
export function mergeProfiles(
  storedProfiles: Profile[],
  backupProfiles: Profile[],
): ProfileMerge[] {
  const otherProfiles = storedProfiles.filter(
    (stored) => !backupProfiles.some(({ id }) => id === stored.id),
  );
  return [
    ...backupProfiles.map((profile) =>
      mergeProfile(
        storedProfiles.find(({ id }) => id === profile.id),
        profile,
      ),
    ),
    ...otherProfiles.map((profile): ProfileMerge => ({ kind: 'notInBackup', profile })),
  ];
}

/** True when `names[index]` does not tell its person apart from the others. */
export function isAmbiguousName(name: string, index: number, names: string[]): boolean {
  return names.some(
    (otherName, otherIndex) =>
      otherIndex !== index && (isBlank(name) || isSameName(name, otherName)),
  );
}

function mergeProfile(storedProfile: Profile | undefined, backupProfile: Profile): ProfileMerge {
  if (storedProfile === undefined) return { kind: 'added', profile: backupProfile };
  if (backupProfile.updatedAt <= storedProfile.updatedAt) {
    return { kind: 'kept', profile: storedProfile, backupProfile };
  }
  const name = isBlank(backupProfile.name) ? storedProfile.name : backupProfile.name;
  return { kind: 'replaced', profile: { ...backupProfile, name }, storedProfile };
}
