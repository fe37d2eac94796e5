import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EMULATOR_PROJECT_ID } from '../emulators';

/**
 * Creates a configuration directory for the Firebase CLI. It holds no login, so the emulators
 * cannot reach a real project, and a fresh message of the day, which the CLI would otherwise fetch.
 */
function createConfigDirectory(): string {
  const configDirectory = path.resolve('.firebase/config');
  const configPath = path.join(configDirectory, 'configstore/firebase-tools.json');
  mkdirSync(path.dirname(configPath), { recursive: true });
  writeFileSync(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return configDirectory;
}

/** Returns an environment in which the Firebase CLI and its children contact no outside host. */
export function createFirebaseEnvironment(): NodeJS.ProcessEnv {
  return {
    ...process.env,
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    XDG_CONFIG_HOME: createConfigDirectory(),
    // The CLI asks npm for the latest version of firebase-functions.
    npm_config_offline: 'true',
  };
}
