/** The `demo-` prefix tells the Firebase tools that no real project exists. */
export const EMULATOR_PROJECT_ID = 'demo-daylark';

export function getAuthEmulatorUrl(host: string): string {
  return `http://${host}:9099`;
}

export function getEmulatorApiUrl(host: string): string {
  return `http://${host}:5001/${EMULATOR_PROJECT_ID}/us-central1/api`;
}
