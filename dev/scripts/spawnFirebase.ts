import { type ChildProcess, spawn, type SpawnOptions, spawnSync } from 'node:child_process';

import { EMULATOR_PROJECT_ID } from '../emulators';
import { createFirebaseEnvironment } from './createFirebaseEnvironment';

// Without --only, the CLI adds the Extensions emulator, which asks for a login.
const EMULATOR_FLAGS = ['--project', EMULATOR_PROJECT_ID, '--only', 'auth,firestore,functions'];

const PREREQUISITES = [
  {
    command: 'firebase',
    versionFlag: '--version',
    message: 'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14',
  },
  {
    command: 'java',
    versionFlag: '-version',
    message: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
  },
];

/** Starts the Firebase CLI on the emulator project. Exits the process if a tool is missing. */
export function spawnFirebase(args: readonly string[], options: SpawnOptions): ChildProcess {
  const env = createFirebaseEnvironment();
  for (const { command, versionFlag, message } of PREREQUISITES) {
    if (spawnSync(command, [versionFlag], { env }).status !== 0) {
      console.error(`${message}\nTo run the app without a server: npm run dev:app`);
      process.exit(1);
    }
  }
  return spawn('firebase', [...args, ...EMULATOR_FLAGS], { ...options, env });
}
