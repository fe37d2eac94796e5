import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { RecordType, SyncRecord } from '@/domain/syncRecord';

export interface RecordDocument {
  type: RecordType;
  id: string;
  /**
   * `SyncRecord.data` as JSON. Firestore strings are UTF-8 and cannot hold a lone surrogate; JSON
   * escapes it, so the stored copy of a note always equals the phone's.
   */
  dataJson: string;
  sequenceNumber: number;
}

export function toRecordDocument(record: SyncRecord, sequenceNumber: number): RecordDocument {
  const { type, id, data } = record;
  return { type, id, dataJson: JSON.stringify(data), sequenceNumber };
}

export function fromRecordSnapshot(snapshot: DocumentSnapshot): SyncRecord {
  const { type, id, dataJson } = snapshot.data() as RecordDocument;
  return { type, id, data: JSON.parse(dataJson) };
}
