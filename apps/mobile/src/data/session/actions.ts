import { createAction } from '@reduxjs/toolkit';
import type { DeviceSettings, LogEntry, Profile } from '../../database/schema';

export type StoredData = {
  isSetupComplete: boolean;
  settings: DeviceSettings;
  profiles: Profile[];
  recentEntries: LogEntry[];
};

/**
 * Dispatched at launch, after setup or a restore, and when the active person changes. One action
 * carries the profile and its log, so that no render pairs one person's factors with another's doses.
 */
export const storedDataLoaded = createAction<StoredData>('session/storedDataLoaded');

/** Returns every slice but `session` and `preferences` to its initial state, then loads the payload. */
export const allDataDeleted = createAction<StoredData>('session/allDataDeleted');
