import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { Environment } from '../../apps/backend/src/config';
import { SAMPLE_MEDIA_DIRECTORY } from '../../dev/api/sample-content';

export const BACKEND_SOURCE_DIRECTORY = join(__dirname, '../../apps/backend/src');

/** Runs a TypeScript file as the backend's npm scripts do. A server gets a free loopback port. */
export function spawnEntryPoint(
  path: string,
  environment: Environment,
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', path], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      MEDIA_DIRECTORY: SAMPLE_MEDIA_DIRECTORY,
      ...environment,
    },
  });
}

export async function readServerUrl(server: ChildProcessWithoutNullStreams): Promise<string> {
  for await (const line of createInterface(server.stdout)) {
    const url = line.match(/http:[^"]+/)?.[0];
    if (url) return url;
  }
  throw new Error(`The server exited before listening: ${await text(server.stderr)}`);
}
