import { type ChildProcess, spawn } from 'node:child_process';
import { createWriteStream, readFileSync, writeFileSync } from 'node:fs';

import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { seedTestLogin } from './seedTestLogin';
import { spawnFirebase } from './spawnFirebase';

/** In the root, because the CLI resolves every path against its configuration file. */
const CONFIG_PATH = 'firebase.dev.json';
const LOG_PATH = 'emulators.log';

/** A phone needs Auth and Functions. Firestore, which has no login, stays on loopback. */
function writeNetworkConfig(): void {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  config.emulators.auth.host = '0.0.0.0';
  config.emulators.functions.host = '0.0.0.0';
  writeFileSync(CONFIG_PATH, JSON.stringify(config));
}

function startEmulators(): ChildProcess {
  writeNetworkConfig();
  // Detached from the terminal's Ctrl-C: a second signal would abort the CLI's clean shutdown.
  const child = spawnFirebase(['emulators:start', '--config', CONFIG_PATH], {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(LOG_PATH);
  child.stdout?.pipe(log, { end: false });
  child.stderr?.pipe(log, { end: false });
  return child;
}

function waitUntilReady(child: ChildProcess): Promise<void> {
  return new Promise((resolve) => {
    child.stdout?.on('data', (chunk: Buffer) => {
      if (chunk.includes('All emulators ready')) resolve();
    });
  });
}

function printTestLogins(): void {
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, description } of TEST_LOGINS) console.log(`  ${email}  ${description}`);
  console.log();
}

console.log(`Starting the Firebase emulators (log: ${LOG_PATH})`);
const emulators = startEmulators();
let expo: ChildProcess | undefined;
let isStopping = false;

/** Signals both children. This process ends when they have. */
function stopChildren(exitCode: number, message = 'Stopping the emulators'): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  expo?.kill('SIGTERM');
  emulators.kill('SIGTERM');
  console.log(message);
}

async function startApp(): Promise<void> {
  await waitUntilReady(emulators);
  if (isStopping) return;
  console.log('Creating the test logins');
  for (const login of TEST_LOGINS) await seedTestLogin(login);
  if (isStopping) return;
  printTestLogins();
  const expoArguments = ['start', 'dev', '--offline', ...process.argv.slice(2)];
  expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
  });
  expo.on('error', (error) => stopChildren(1, `Expo did not start: ${error.message}`));
  expo.on('exit', (exitCode) => stopChildren(exitCode ?? 0));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopChildren(0));
emulators.on('exit', () =>
  stopChildren(1, `The emulators stopped. See ${LOG_PATH}; a port may already be in use.`),
);
startApp().catch((error: Error) => stopChildren(1, `Seeding failed: ${error.message}`));
