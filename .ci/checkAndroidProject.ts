// Asserts on the Android project that `expo prebuild` has generated in the directory given as the argument.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { WIDGET_NAME } from '../src/domain/widgets/widgetSnapshot';

const MIN_WIDGET_UPDATE_PERIOD_MS = 15 * 60_000;

const projectDirectory = process.argv[2];
assert.ok(projectDirectory, 'Usage: checkAndroidProject.ts <projectDirectory>');
const mainDirectory = join(projectDirectory, 'android/app/src/main');

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(join(mainDirectory, 'AndroidManifest.xml'));
}

async function readRootAttributes(resourceName: string): Promise<Record<string, string>> {
  const document = await XML.readXMLAsync({ path: join(mainDirectory, `res/xml/${resourceName}.xml`) });
  return (Object.values(document)[0] as { $: Record<string, string> }).$;
}

test('the manifest declares the accessibility service, which only the system can bind', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
  const services = application.service?.filter(({ $ }) => $['android:name'].includes('AppBlocker'));
  assert.deepEqual(JSON.parse(JSON.stringify(services)), [
    {
      $: {
        'android:name': 'expo.modules.appblocker.AppBlockerService',
        'android:label': '@string/app_blocker_service_label',
        'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE',
        'android:exported': 'false',
      },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.accessibilityservice.AccessibilityService' } }] },
      ],
      'meta-data': [
        {
          $: {
            'android:name': 'android.accessibilityservice',
            'android:resource': '@xml/app_blocker_service',
          },
        },
      ],
    },
  ]);
});

test('the service receives only window state changes and has no other capability', async () => {
  assert.deepEqual(
    { ...(await readRootAttributes('app_blocker_service')) },
    {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'android:accessibilityEventTypes': 'typeWindowStateChanged',
      'android:accessibilityFeedbackType': 'feedbackGeneric',
      'android:canRetrieveWindowContent': 'false',
      'android:isAccessibilityTool': 'false',
      'android:description': '@string/app_blocker_service_description',
    },
  );
});

test('apps are visible through queries, without QUERY_ALL_PACKAGES', async () => {
  const { manifest } = await readManifest();
  for (const name of ['category.LAUNCHER', 'category.HOME', 'action.DIAL', 'settings.SETTINGS']) {
    assert.ok(JSON.stringify(manifest.queries).includes(name), `queries lacks ${name}`);
  }
  assert.doesNotMatch(JSON.stringify(manifest), /QUERY_ALL_PACKAGES/);
});

test('backup is off, so the block list stays on the device', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the links of the reminder and the widget open the app', async () => {
  assert.ok(AndroidConfig.Scheme.hasScheme('tidebox', await readManifest()));
});

test('MainActivity prepares each intent before the libraries read it', () => {
  const source = readFileSync(join(mainDirectory, 'java/app/tidebox/MainActivity.kt'), 'utf8');
  assert.match(source, /prepareLaunchIntent\(this, savedInstanceState\)[^}]*super\.onCreate/);
  assert.match(source, /prepareSharedText\(intent\)\s*super\.onNewIntent/);
});

test('the fonts of the reminder and the widget are in the assets', () => {
  for (const weight of ['600SemiBold', '700Bold', '800ExtraBold']) {
    assert.ok(existsSync(join(mainDirectory, `assets/fonts/Nunito_${weight}.ttf`)), `${weight} is missing`);
  }
});

test('the widget updates periodically, at most every 15 minutes', async () => {
  const attributes = await readRootAttributes(`widgetprovider_${WIDGET_NAME.toLowerCase()}`);
  assert.ok(Number(attributes['android:updatePeriodMillis']) >= MIN_WIDGET_UPDATE_PERIOD_MS);
});

test('autolinking finds the module', () => {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
    { cwd: projectDirectory, encoding: 'utf8' },
  );
  assert.match(output, /expo\.modules\.appblocker\.AppBlockerModule/);
});
