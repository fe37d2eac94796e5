import type { ExpoConfig } from 'expo/config';

import { expo as releaseConfig } from '../app.json';

/** Native projects are generated from the root, so this omits the plugins and native settings. */
const config: ExpoConfig = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  description: releaseConfig.description,
  version: releaseConfig.version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: releaseConfig.experiments,
  ios: { supportsTablet: releaseConfig.ios.supportsTablet },
  web: { lang: 'en', favicon: '../assets/favicon.png', output: 'single' },
};

export default config;
