import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPO_CLI = resolve('node_modules/expo/bin/cli');
const AUTOLINKING_CLI = resolve('node_modules/expo/bin/autolinking');
const EXAMPLE_CONFIGURATION = parseEnv(readFileSync('.env.example', 'utf8'));
const projectDirectory = mkdtempSync(join(tmpdir(), 'prebuild-'));
const commandOptions = {
  cwd: projectDirectory,
  env: {
    ...process.env,
    ...EXAMPLE_CONFIGURATION,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
  encoding: 'utf8',
  stdio: 'pipe',
} as const;
let appManifest: AndroidManifest;

beforeAll(async () => {
  for (const path of ['app.json', 'app.config.ts', 'package.json', 'config-plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  for (const path of ['assets', 'node_modules']) {
    symlinkSync(resolve(path), join(projectDirectory, path), 'junction');
  }
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], commandOptions);
  appManifest = await readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readPropertyList(pattern: string) {
  const [path] = globSync(join(projectDirectory, pattern));
  return plist.parse(readFileSync(path, 'utf8'));
}

/** Returns the manifests of the linked npm packages, which Gradle merges into the app's. */
function readLibraryManifests(): Promise<AndroidManifest[]> {
  const runAutolinking = (command: string) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [AUTOLINKING_CLI, command, '--platform', 'android', '--json'],
        commandOptions,
      ),
    );
  const packageNames = [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...runAutolinking('resolve').modules.map(
      ({ packageName }: { packageName: string }) => packageName,
    ),
  ];
  const paths = globSync(
    packageNames.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
  );
  return Promise.all(paths.map(readAndroidManifestAsync));
}

test('the Android app and its linked packages request exactly these permissions', async () => {
  const permissions = [appManifest, ...(await readLibraryManifests())].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of permissions) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }

  expect([...names].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('Android makes no cloud backup', () => {
  expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('false');
});

test('a right-to-left system language does not mirror the columns of a card', () => {
  expect(getMainApplicationOrThrow(appManifest).$['android:supportsRtl']).toBe('false');
  expect(readPropertyList('ios/*/Info.plist').ExpoLocalization_supportsRTL).toBe(false);
});

test('the Android activity does not restart on a fold', () => {
  expect(getMainActivityOrThrow(appManifest).$['android:configChanges']?.split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenSize',
      'smallestScreenSize',
      'screenLayout',
      'density',
    ]),
  );
});

test('the Android activity fills any window', () => {
  const attributes = getMainActivityOrThrow(appManifest).$;
  expect(attributes['android:screenOrientation']).toBe('unspecified');
  expect(attributes['android:resizeableActivity']).not.toBe('false');
});

test('the only iOS background mode is audio', () => {
  expect(readPropertyList('ios/*/Info.plist').UIBackgroundModes).toEqual(['audio']);
});

test("the only iOS permission prompt in Info.plist is the development launcher's", () => {
  const keys = Object.keys(readPropertyList('ios/*/Info.plist'));
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
});

test('the iOS app has no push entitlement', () => {
  expect(readPropertyList('ios/*/*.entitlements')).toEqual({});
});

test('the iOS app targets iPhone and iPad', () => {
  const [projectPath] = globSync(join(projectDirectory, 'ios/*.xcodeproj/project.pbxproj'));
  expect(readFileSync(projectPath, 'utf8')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});

test('a release build without its configuration fails and names each variable', () => {
  const variableNames = Object.keys(EXAMPLE_CONFIGURATION);
  const env = {
    ...commandOptions.env,
    ...Object.fromEntries(variableNames.map((name) => [name, undefined])),
  };
  const { status, stderr } = spawnSync(process.execPath, [EXPO_CLI, 'export'], {
    ...commandOptions,
    env,
  });

  expect(status).toBe(1);
  expect(variableNames.filter((name) => !stderr.includes(`${name} must be set`))).toEqual([]);
});
