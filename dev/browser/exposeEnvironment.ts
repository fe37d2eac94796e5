import type { DevEnvironment } from '../createDevEnvironment';

declare global {
  var daylarkDev: DevEnvironment;
}

/** Lets the browser console and the layout test change settings while a screen stays open. */
export function exposeEnvironment(environment: DevEnvironment): void {
  globalThis.daylarkDev = environment;
}
