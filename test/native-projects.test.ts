import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const PREBUILD_TIMEOUT_MS = 300_000;
const CONFIG_PATHS = ['package.json', 'app.json', 'app.config.ts', 'assets', 'plugins'];

const runCommand = promisify(execFile);

let projectDirectory: string;

function readGeneratedFile(path: string): Promise<string> {
  return readFile(join(projectDirectory, path), 'utf8');
}

// Prebuild only writes files from Expo's template, so it needs neither Xcode nor the Android SDK.
beforeAll(async () => {
  projectDirectory = await mkdtemp(join(tmpdir(), 'miqdar-prebuild-'));
  for (const path of CONFIG_PATHS) {
    await cp(join('apps/mobile', path), join(projectDirectory, path), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  await runCommand(
    'npx',
    ['expo', 'prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')],
    { cwd: projectDirectory, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('the generated iOS project', () => {
  test('excludes the database directory from iCloud backups at launch', async () => {
    const appDelegate = await readGeneratedFile('ios/Miqdar/AppDelegate.swift');

    expect(appDelegate).toMatch(
      /"SQLite".+isExcludedFromBackup = true.+return super\.application\(application, didFinish/s,
    );
  });

  test('adopts the scene life cycle that the iOS 27 SDK requires', async () => {
    expect(await readGeneratedFile('ios/Miqdar/Info.plist')).toContain(
      'UIApplicationSceneManifest',
    );
  });

  test('has an Arabic display name', async () => {
    const strings = await readGeneratedFile('ios/Miqdar/Supporting/ar.lproj/InfoPlist.strings');

    expect(strings).toContain('CFBundleDisplayName = "مقدار"');
  });
});

describe('the generated Android project', () => {
  test('turns system backups off in its manifest', async () => {
    const manifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app files from %s', async (tagName) => {
    const rules = await readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    const section = new RegExp(`<${tagName}>.+</${tagName}>`, 's').exec(rules)?.[0];

    expect(section).toContain('<exclude domain="file" path="." />');
  });

  test('has an Arabic app name', async () => {
    const strings = await readGeneratedFile('android/app/src/main/res/values-b+ar/strings.xml');

    expect(strings).toContain('مقدار');
  });
});
