import { spawnFirebase } from './spawnFirebase';

const firebase = spawnFirebase(process.argv.slice(2), { stdio: 'inherit' });

// The terminal sends Ctrl-C to the CLI too, and a second signal would abort its clean shutdown.
process.on('SIGINT', () => console.log('Waiting for the emulators to stop.'));
process.on('SIGTERM', () => firebase.kill('SIGTERM'));
firebase.on('exit', (exitCode) => process.exit(exitCode ?? 1));
