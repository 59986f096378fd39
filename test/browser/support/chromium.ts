import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const candidatePaths = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : searchPaths;
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error('Chromium was not found: put `chromium` on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
