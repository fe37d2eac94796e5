import type { SyncRecord } from './syncRecord';

export const MAX_CHANGES_PER_REQUEST = 200;

export interface SyncCursor {
  /** Identifies the server's copy of an account; `null` before the first response. */
  epoch: string | null;
  /** The highest sequence number received; 0 before the first response. */
  cursor: number;
}

export interface SyncRequest extends SyncCursor {
  changes: SyncRecord[];
}

export interface RestoreResponse extends SyncCursor {
  epoch: string;
  hasMore: boolean;
  records: SyncRecord[];
}

export interface RejectedChange {
  /** The index in `SyncRequest.changes`. */
  index: number;
  type: string | null;
  id: string | null;
  field: string;
}

export interface SyncResponse extends RestoreResponse {
  rejectedChanges: RejectedChange[];
}

export const API_ERROR_STATUSES = {
  malformedRequest: 400,
  invalidToken: 401,
  recordLimitExceeded: 403,
  notFound: 404,
  epochMismatch: 409,
  accountDeleted: 410,
  payloadTooLarge: 413,
  internalError: 500,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorResponse {
  code: ApiErrorCode;
  message: string;
}
