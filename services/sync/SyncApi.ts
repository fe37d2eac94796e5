import type { Entitlement } from '@/domain/entitlement';
import type {
  ApiErrorCode,
  RestoreResponse,
  SyncRequest,
  SyncResponse,
} from '@/domain/syncProtocol';

/** `unreachable` covers a timeout and every other failure without a response from the API itself. */
export type SyncErrorCode = ApiErrorCode | 'unreachable';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    options?: ErrorOptions,
  ) {
    super(`API request failed with code ${code}`, options);
  }
}

/**
 * Every method rejects with a `SyncError`. A request is sent only with the token of `userId`, so a
 * change of account while it is being prepared cannot deliver it to the new account.
 */
export interface SyncApi {
  sync(userId: string, request: SyncRequest): Promise<SyncResponse>;
  restore(userId: string, cursor: number): Promise<RestoreResponse>;
  getEntitlement(userId: string): Promise<Entitlement>;
  deleteAccount(userId: string): Promise<void>;
}
