// Asserts on the iOS project that `expo prebuild` has generated in the directory given as the argument.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const projectDirectory = process.argv[2];
assert.ok(projectDirectory, 'Usage: checkIosProject.ts <projectDirectory>');
const iosDirectory = join(projectDirectory, 'ios');

function readProjectFile(relativePath: string): string {
  return readFileSync(join(iosDirectory, relativePath), 'utf8');
}

function readInfoString(key: string): string | undefined {
  return readProjectFile('Tidebox/Info.plist').match(`<key>${key}</key>\\s*<string>(.*)</string>`)?.[1];
}

test("the app uses Expo's scene delegate, which forwards links to the app delegate", () => {
  assert.equal(readInfoString('UISceneDelegateClassName'), 'EXExpoAppSceneDelegate');
});

test('the app delegate leaves the start of React Native to the scene delegate', () => {
  const source = readProjectFile('Tidebox/AppDelegate.swift');
  assert.match(source, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(source, /startReactNative/);
});

test('every EventKit permission that expo-calendar references has its own purpose string', () => {
  for (const permission of ['Calendars', 'CalendarsFullAccess', 'Reminders', 'RemindersFullAccess']) {
    assert.match(readInfoString(`NS${permission}UsageDescription`) ?? '', /^Tidebox /, permission);
  }
});

test('the app and its extensions share one app group', () => {
  for (const target of ['Tidebox', 'ExpoWidgetsTarget', 'expo-sharing-extension']) {
    assert.match(readProjectFile(`${target}/${target}.entitlements`), /<string>group\.app\.tidebox</);
  }
});

test('the app may send time-sensitive notifications', () => {
  assert.match(
    readProjectFile('Tidebox/Tidebox.entitlements'),
    /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
});

test('pods are not built as frameworks, with which Skia 2.6.2 does not compile', () => {
  assert.doesNotMatch(readProjectFile('Podfile.properties.json'), /useFrameworks/);
});
