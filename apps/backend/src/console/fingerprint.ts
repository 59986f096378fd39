import { createHash } from 'node:crypto';

/** A form carries the fingerprint of what it showed, so a save can detect a change made since. */
export function computeFingerprint(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value ?? null))
    .digest('base64url');
}
