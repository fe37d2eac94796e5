import type { Request } from 'express';
import { array, type InferType, number, object, string, ValidationError } from 'yup';

import { MAX_CHANGES_PER_REQUEST } from '@/domain/syncProtocol';

import { ApiError } from './ApiError';

const MAX_BODY_BYTE_COUNT = 1_000_000;

const syncRequestSchema = object({
  epoch: string().nullable().defined(),
  cursor: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
  changes: array().required(),
})
  .noUnknown()
  .required();

/** Its `changes` are not validated yet, because one invalid change must not fail the request. */
export type ParsedSyncRequest = Omit<InferType<typeof syncRequestSchema>, 'changes'> & {
  changes: unknown[];
};

function validateBody(body: unknown): ParsedSyncRequest {
  try {
    return syncRequestSchema.validateSync(body, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const message = error.path
      ? `${error.path} is missing or invalid`
      : 'The body must be a JSON object with only epoch, cursor and changes';
    throw new ApiError('malformedRequest', message);
  }
}

/** Cloud Functions parses the body before Express runs, and keeps its bytes in `rawBody`. */
export function parseSyncRequest(request: Request & { rawBody?: Buffer }): ParsedSyncRequest {
  if ((request.rawBody?.length ?? 0) > MAX_BODY_BYTE_COUNT) {
    throw new ApiError('payloadTooLarge', `The body exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
  }
  const syncRequest = validateBody(request.body);
  if (syncRequest.changes.length > MAX_CHANGES_PER_REQUEST) {
    throw new ApiError('payloadTooLarge', `changes exceeds ${MAX_CHANGES_PER_REQUEST} items`);
  }
  return syncRequest;
}

export function parseCursor(queryValue: unknown = '0'): number {
  if (typeof queryValue !== 'string' || !/^\d{1,15}$/.test(queryValue)) {
    throw new ApiError('malformedRequest', 'cursor must be a non-negative integer');
  }
  return Number(queryValue);
}
