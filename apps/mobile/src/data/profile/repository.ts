import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { profiles, type Profile } from '../../database/schema';

export async function findProfiles(transaction: Transaction): Promise<Profile[]> {
  return transaction.select().from(profiles).orderBy(profiles.createdAt);
}

export async function upsertProfile(transaction: Transaction, profile: Profile): Promise<void> {
  await transaction
    .insert(profiles)
    .values(profile)
    .onConflictDoUpdate({ target: profiles.id, set: profile });
}

export async function updateProfile(
  transaction: Transaction,
  profileId: string,
  changes: Partial<Profile>,
): Promise<Profile> {
  const [profile] = await transaction
    .update(profiles)
    .set(changes)
    .where(eq(profiles.id, profileId))
    .returning();
  if (profile === undefined) {
    throw new Error(`profileId must name a stored profile, received ${profileId}`);
  }
  return profile;
}

/** The foreign key deletes the profile's log entries with it. */
export async function deleteProfile(transaction: Transaction, profileId: string): Promise<void> {
  await transaction.delete(profiles).where(eq(profiles.id, profileId));
}
