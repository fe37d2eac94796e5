import type { SyncRecord } from './syncRecord';

const EXPORT_FORMAT_VERSION = 1;

/** Returns the JSON document of "Download my data". */
export function buildDataExport(records: readonly SyncRecord[], now: Date): string {
  const document = {
    app: 'Daylark',
    version: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    records,
  };
  return JSON.stringify(document, null, 2);
}
