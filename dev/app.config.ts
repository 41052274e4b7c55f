import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const { name, slug, scheme, version, experiments, android, ios } = appJson.expo;

/** This project only serves JavaScript. Icons and config plugins belong to the root's native build. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  experiments,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  android: { package: android.package },
  ios: { bundleIdentifier: ios.bundleIdentifier },
};

export default config;
