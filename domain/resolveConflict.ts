import type { SyncRecord } from './syncRecord';

/** Serialises `data` with sorted keys, because Firestore does not keep key order. */
function serialiseContent({ data }: SyncRecord): string {
  return JSON.stringify(data, Object.keys(data).sort());
}

function getPriority(record: SyncRecord): number {
  return record.type === 'milestone'
    ? -Date.parse(record.data.reachedAt)
    : Date.parse(record.data.updatedAt);
}

export function hasSameContent(first: SyncRecord, second: SyncRecord): boolean {
  return serialiseContent(first) === serialiseContent(second);
}

/**
 * Returns the winning version of one record: the later `updatedAt`, or for a milestone the earlier
 * `reachedAt`. Content breaks a tie, so the result does not depend on argument order.
 */
export function resolveConflict(first: SyncRecord, second: SyncRecord): SyncRecord {
  const difference = getPriority(first) - getPriority(second);
  if (difference !== 0) return difference > 0 ? first : second;
  return serialiseContent(first) >= serialiseContent(second) ? first : second;
}
