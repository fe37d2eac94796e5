import { hasSameContent, resolveConflict } from '@/domain/resolveConflict';
import type { RejectedChange } from '@/domain/syncProtocol';
import { findInvalidField, getRecordKey, type SyncRecord } from '@/domain/syncRecord';

/** Records by `getRecordKey`. */
export type RecordMap = Map<string, SyncRecord>;

export interface ValidChange {
  index: number;
  record: SyncRecord;
}

export interface ValidatedChanges {
  validChanges: ValidChange[];
  rejectedChanges: RejectedChange[];
}

export interface MergeResult {
  /** The version to keep of each record that an accepted change names. */
  winners: RecordMap;
  /** The winners that differ from the stored version. */
  writes: RecordMap;
  rejectedChanges: RejectedChange[];
}

function rejectChange(change: unknown, index: number, field: string): RejectedChange {
  const { type, id } = (change ?? {}) as { type?: unknown; id?: unknown };
  return {
    index,
    type: typeof type === 'string' ? type : null,
    id: typeof id === 'string' ? id : null,
    field,
  };
}

export function validateChanges(changes: readonly unknown[]): ValidatedChanges {
  const result: ValidatedChanges = { validChanges: [], rejectedChanges: [] };
  changes.forEach((change, index) => {
    const field = findInvalidField(change);
    if (field === null) result.validChanges.push({ index, record: change as SyncRecord });
    else result.rejectedChanges.push(rejectChange(change, index, field));
  });
  return result;
}

/** Phones store a completion under its month, so a changed date would leave two copies there. */
function changesCompletionDate(current: SyncRecord, incoming: SyncRecord): boolean {
  return (
    current.type === 'completion' &&
    incoming.type === 'completion' &&
    current.data.date !== incoming.data.date
  );
}

/** Applies `changes` in order, so several versions of one record resolve against each other. */
export function mergeChanges(stored: RecordMap, changes: readonly ValidChange[]): MergeResult {
  const result: MergeResult = { winners: new Map(), writes: new Map(), rejectedChanges: [] };
  for (const { index, record } of changes) {
    const key = getRecordKey(record);
    const current = result.winners.get(key) ?? stored.get(key);
    if (current && changesCompletionDate(current, record)) {
      result.rejectedChanges.push(rejectChange(record, index, 'data.date'));
      continue;
    }
    const winner = current ? resolveConflict(current, record) : record;
    result.winners.set(key, winner);
    if (!current || !hasSameContent(current, winner)) result.writes.set(key, winner);
  }
  return result;
}
