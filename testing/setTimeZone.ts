import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the real one changes the time zone.
const realProcess: NodeJS.Process = runInThisContext('process');
const originalTimeZone = realProcess.env.TZ;

/** Sets the process time zone until the current test ends. */
export function setTimeZone(timeZone: string) {
  realProcess.env.TZ = timeZone;
}

afterEach(() => {
  if (originalTimeZone === undefined) delete realProcess.env.TZ;
  else realProcess.env.TZ = originalTimeZone;
});
