import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { readFirebaseSettings } from './src/services/firebase/readFirebaseSettings';

/** The settings are in app.json. This file stops a build that lacks its Firebase project. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  readFirebaseSettings();
  return config;
}
