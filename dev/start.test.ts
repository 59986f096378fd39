import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import type { Environment } from '../apps/backend/src/config';
import { spawnEntryPoint } from '../test/api/spawn-entry-point';

type ExpoCall = { pid: number; args: string[]; apiUrl: string; demoData?: string };

const FAKE_EXPO_SOURCE = `#!${process.execPath}
const { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_DEMO_DATA: demoData } = process.env;
console.log(JSON.stringify({ pid: process.pid, args: process.argv.slice(2), apiUrl, demoData }));
setInterval(() => {}, 1000);
`;

/** Runs the dev command with the stub API, and a PATH that holds only a fake expo. */
async function startDevCommand(
  environment: Environment = {},
): Promise<{ command: ChildProcess; expoCall: ExpoCall }> {
  const binDirectory = await mkdtemp(join(tmpdir(), 'miqdar-bin-'));
  await writeFile(join(binDirectory, 'expo'), FAKE_EXPO_SOURCE, { mode: 0o755 });
  const command = spawnEntryPoint(join(__dirname, 'start.ts'), {
    PATH: binDirectory,
    DATABASE_URL: '',
    LAN: '',
    DEMO_DATA: '',
    ...environment,
  });
  onTestFinished(async () => {
    command.kill();
    await rm(binDirectory, { recursive: true });
  });

  for await (const line of createInterface(command.stdout)) {
    if (line.startsWith('{')) return { command, expoCall: JSON.parse(line) };
  }
  throw new Error(`The dev command exited before starting expo: ${await text(command.stderr)}`);
}

test('gives Expo the address of a running API', async () => {
  const { expoCall } = await startDevCommand();

  expect((await fetch(`${expoCall.apiUrl}/feed`)).status).toBe(200);
});

test('stays on loopback by default', async () => {
  const { expoCall } = await startDevCommand();

  expect(new URL(expoCall.apiUrl).hostname).toBe('127.0.0.1');
  expect(expoCall.args).toContain('--localhost');
});

test.each([
  ['1', '1'],
  ['', undefined],
])('DEMO_DATA=%j sets EXPO_PUBLIC_DEMO_DATA to %j', async (value, expectedValue) => {
  const { expoCall } = await startDevCommand({ DEMO_DATA: value });

  expect(expoCall.demoData).toBe(expectedValue);
});

test('stops Expo on SIGINT', async () => {
  const { command, expoCall } = await startDevCommand();

  command.kill('SIGINT');
  await once(command, 'exit');

  expect(() => process.kill(expoCall.pid, 0)).toThrow('ESRCH');
});

test('exits when Expo is interrupted', async () => {
  const { command, expoCall } = await startDevCommand();

  process.kill(expoCall.pid, 'SIGINT');

  expect(await once(command, 'exit')).toEqual([0, null]);
});
