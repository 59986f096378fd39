import type { Seed } from '../demo-data/seed';

/** Browser tests and screenshots set `globalThis.miqdarLaunchOptions` before the app loads. */
export type LaunchOptions = {
  apiUrl?: string;
  /** Gives the browser a silent stub of Android's timer. */
  hasSystemTimer?: boolean;
  /** Written once, into a database that does not exist yet. */
  seed?: Seed;
  /** Each SQL statement that matches `pattern` rejects or never settles. Read on every statement. */
  sqlFault?: { pattern: string; kind: 'reject' | 'hang' };
};

declare global {
  var miqdarLaunchOptions: LaunchOptions | undefined;
}
