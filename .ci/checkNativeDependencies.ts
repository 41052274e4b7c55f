// Asserts on the libraries that autolinking finds. docs/native-dependencies.md gives the reasons.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Output>(command: string, platform: string): Output {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
}

function listPackageNames({ modules }: ExpoModules): string[] {
  return modules.map(({ packageName }) => packageName);
}

const androidModules = runAutolinking<ExpoModules>('resolve', 'android');
const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
const androidDirectories = [
  ...androidModules.modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
  ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
];

function findAndroidFiles(relativePaths: string[], pattern: RegExp): string[] {
  return androidDirectories
    .flatMap((directory) => relativePaths.map((relativePath) => join(directory, relativePath)))
    .filter((path) => existsSync(path) && pattern.test(readFileSync(path, 'utf8')));
}

test('expo-widgets and @expo/ui are linked on iOS only', () => {
  const iosPackageNames = listPackageNames(runAutolinking('resolve', 'apple'));
  for (const packageName of ['expo-widgets', '@expo/ui']) {
    assert.ok(iosPackageNames.includes(packageName), `iOS lacks ${packageName}`);
    assert.ok(!listPackageNames(androidModules).includes(packageName), `Android links ${packageName}`);
  }
});

test('one Android library depends on WorkManager, so its classes are not duplicated', () => {
  const paths = findAndroidFiles(['build.gradle', 'build.gradle.kts'], /androidx\.(work|glance)/);
  assert.deepEqual(paths, [
    join(process.cwd(), 'node_modules/react-native-android-widget/android/build.gradle'),
  ]);
});

test('no Android library exports a content provider', () => {
  const manifestPaths = ['src/main/AndroidManifest.xml', 'src/main/AndroidManifestNew.xml'];
  assert.deepEqual(findAndroidFiles(manifestPaths, /<provider[^>]*android:exported="true"/), []);
});

test('the installed packages contain every patch', () => {
  // react-native-android-widget ships CRLF line endings, which patch-package keeps in unchanged lines.
  execFileSync('sh', ['-c', 'git apply --reverse --check --ignore-whitespace patches/*.patch']);
});

test('expo-calendar is built from source, because its prebuilt library lacks the patch', () => {
  assert.ok(androidModules.configuration?.buildFromSource?.includes('expo-calendar'));
});

test('autolinking finds the module that MainActivity imports', () => {
  assert.ok(listPackageNames(androidModules).includes('incoming-intents'));
});
