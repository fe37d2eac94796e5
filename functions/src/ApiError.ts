import type { ApiErrorCode } from '@/domain/syncProtocol';

/** A refusal whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}
