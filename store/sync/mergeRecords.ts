import { hasSameContent, resolveConflict } from '@/domain/resolveConflict';
import { findInvalidField, getRecordKey, type SyncRecord } from '@/domain/syncRecord';

import type { StoredRecord } from '../persistence/storageFormat';

/**
 * Returns the records to write after receiving `receivedRecords`; invalid ones are ignored. The
 * winner is kept, and stays pending only if the local copy won and differs. That one rule covers
 * acknowledgements, edits made during the request and replayed responses.
 */
export function mergeRecords(
  receivedRecords: readonly SyncRecord[],
  findStoredRecord: (record: SyncRecord) => StoredRecord | undefined,
): StoredRecord[] {
  const changes = new Map<string, StoredRecord>();
  for (const received of receivedRecords) {
    if (findInvalidField(received) !== null) continue;
    const key = getRecordKey(received);
    const local = changes.get(key) ?? findStoredRecord(received);
    const winner = local ? resolveConflict(local, received) : received;
    const isPending = !hasSameContent(winner, received);
    const isUnchanged = local?.isPending === isPending && hasSameContent(local, winner);
    if (!isUnchanged) changes.set(key, { ...winner, isPending });
  }
  return [...changes.values()];
}
