import type { Entitlement } from '@/domain/entitlement';
import type {
  ApiErrorCode,
  RestoreResponse,
  SyncRequest,
  SyncResponse,
} from '@/domain/syncProtocol';

/** `unreachable` covers a timeout and every other failure without a response. */
export type SyncErrorCode = ApiErrorCode | 'unreachable';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    options?: ErrorOptions,
  ) {
    super(`API request failed with code ${code}`, options);
  }
}

/** Every method rejects with a `SyncError`. */
export interface SyncApi {
  sync(request: SyncRequest): Promise<SyncResponse>;
  restore(cursor: number): Promise<RestoreResponse>;
  getEntitlement(): Promise<Entitlement>;
  deleteAccount(): Promise<void>;
}
