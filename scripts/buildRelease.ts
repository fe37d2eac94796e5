import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { readReleaseConfig } from '@/services/readReleaseConfig';

if (existsSync('.env')) process.loadEnvFile('.env');

try {
  readReleaseConfig();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

// The Hermes compiler is not published for Linux on Arm.
const isHermesCompilerMissing = process.platform === 'linux' && process.arch === 'arm64';

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    // Metro's cache holds the EXPO_PUBLIC_* values of the previous build.
    '--clear',
    // Metro's default is one worker on two cores.
    `--max-workers=${availableParallelism()}`,
    ...(isHermesCompilerMissing ? ['--no-bytecode'] : []),
  ],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
