import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_MEDIA_DIRECTORY } from '../../../dev/api/sample-content';

export function findSampleMediaPath(extension: 'mp4' | 'jpg'): string {
  const fileName = readdirSync(SAMPLE_MEDIA_DIRECTORY).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`SAMPLE_MEDIA_DIRECTORY has no .${extension} file`);
  return join(SAMPLE_MEDIA_DIRECTORY, fileName);
}
