import { randomUUID } from 'node:crypto';

import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { SyncResponse } from '@/domain/syncProtocol';
import { getRecordKey } from '@/domain/syncRecord';

import { ApiError } from './ApiError';
import { assertNotDeleted } from './deleteAccount';
import { mergeChanges, type RecordMap, type ValidChange, validateChanges } from './mergeChanges';
import type { ParsedSyncRequest } from './parseRequest';
import { fromRecordSnapshot, toRecordDocument } from './recordDocument';
import type { UserReferences } from './userReferences';

const PAGE_SIZE = 1000;
const MAX_RECORD_COUNT = 100_000;

interface AccountDocument {
  epoch: string;
  /** The highest sequence number given to a record. */
  sequenceNumber: number;
  recordCount: number;
}

interface SyncContext {
  transaction: Transaction;
  user: UserReferences;
  account: AccountDocument;
}

interface Page {
  records: RecordMap;
  /** Where the next page starts, or `null` on the last page. */
  nextCursor: number | null;
}

function toRecordMap(snapshots: readonly DocumentSnapshot[]): RecordMap {
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, fromRecordSnapshot(snapshot)]),
  );
}

async function readPage(context: SyncContext, cursor: number): Promise<Page> {
  const { transaction, user, account } = context;
  if (cursor === account.sequenceNumber) return { records: new Map(), nextCursor: null };

  const query = user.records.orderBy('sequenceNumber').startAfter(cursor).limit(PAGE_SIZE);
  const { docs } = await transaction.get(query);
  const pageEnd: number = docs[PAGE_SIZE - 1]?.get('sequenceNumber') ?? account.sequenceNumber;
  const nextCursor = pageEnd < account.sequenceNumber ? pageEnd : null;
  return { records: toRecordMap(docs), nextCursor };
}

async function readStoredVersions(
  { transaction, user }: SyncContext,
  changes: readonly ValidChange[],
): Promise<RecordMap> {
  if (changes.length === 0) return new Map();
  const references = changes.map(({ record }) => user.records.doc(getRecordKey(record)));
  return toRecordMap(await transaction.getAll(...references));
}

/** Numbers and writes `writes`, and returns the account's new counters. */
function writeRecords(context: SyncContext, writes: RecordMap, stored: RecordMap): AccountDocument {
  const { transaction, user, account } = context;
  const addedCount = [...writes.keys()].filter((key) => !stored.has(key)).length;
  const recordCount = account.recordCount + addedCount;
  if (addedCount > 0 && recordCount > MAX_RECORD_COUNT) {
    throw new ApiError('recordLimitExceeded', `An account holds ${MAX_RECORD_COUNT} records`);
  }
  let { sequenceNumber } = account;
  for (const [key, record] of writes) {
    sequenceNumber += 1;
    transaction.set(user.records.doc(key), toRecordDocument(record, sequenceNumber));
  }
  return { ...account, sequenceNumber, recordCount };
}

/** Stores the winning changes and returns a page of the records after `cursor`, atomically. */
export async function syncRecords(
  user: UserReferences,
  { epoch, cursor, changes }: ParsedSyncRequest,
): Promise<SyncResponse> {
  const { validChanges, rejectedChanges } = validateChanges(changes);

  const response = await user.firestore.runTransaction(async (transaction) => {
    const [marker, accountSnapshot] = await transaction.getAll(user.deletionMarker, user.account);
    assertNotDeleted(marker);
    const storedAccount = accountSnapshot?.data() as AccountDocument | undefined;
    const account = storedAccount ?? { epoch: randomUUID(), sequenceNumber: 0, recordCount: 0 };

    if (epoch !== null && epoch !== account.epoch) return null;
    if (cursor > account.sequenceNumber) {
      // The database was rolled back. Once this phone has refilled it, the cursors of the other
      // phones would look valid again, so a new epoch makes them start over too.
      if (epoch !== null) transaction.update(user.account, { epoch: randomUUID() });
      return null;
    }

    const context = { transaction, user, account };
    const page = await readPage(context, cursor);
    const stored = await readStoredVersions(context, validChanges);
    const merge = mergeChanges(stored, validChanges);
    const updatedAccount = writeRecords(context, merge.writes, stored);
    if (!storedAccount || merge.writes.size > 0) transaction.set(user.account, updatedAccount);

    return {
      epoch: account.epoch,
      // The cursor passes this request's writes only when no unsent record lies before them.
      cursor: page.nextCursor ?? updatedAccount.sequenceNumber,
      hasMore: page.nextCursor !== null,
      records: [...new Map([...page.records, ...merge.winners]).values()],
      rejectedChanges: [...rejectedChanges, ...merge.rejectedChanges],
    };
  });

  // Thrown outside the transaction, where it cannot roll back the new epoch.
  if (!response) throw new ApiError('epochMismatch', 'epoch or cursor is not from this database');
  return response;
}
