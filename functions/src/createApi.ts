import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { API_ERROR_STATUSES, type ApiErrorResponse } from '@/domain/syncProtocol';

import { ApiError } from './ApiError';
import { authenticate } from './authenticate';
import { deleteAccount } from './deleteAccount';
import { readEntitlement } from './entitlements';
import { parseCursor, parseSyncRequest } from './parseRequest';
import { syncRecords } from './syncRecords';
import { getUserReferences, type UserReferences } from './userReferences';

const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  let body: ApiErrorResponse;
  if (error instanceof ApiError) {
    body = { code: error.code, message: error.message };
  } else {
    // The headers and the body hold tokens and notes, so they stay out of the log.
    const stack = error instanceof Error ? error.stack : undefined;
    logger.error('Request failed', { method: request.method, path: request.path, stack });
    body = { code: 'internalError', message: 'The request failed and can be retried' };
  }
  response.status(API_ERROR_STATUSES[body.code]).json(body);
};

export function createApi(auth: Auth, firestore: Firestore): Express {
  /** The only source of a user's references, so no request field can name another user. */
  async function authorize(request: Request): Promise<UserReferences> {
    return getUserReferences(firestore, await authenticate(auth, request.get('Authorization')));
  }

  const api = express().disable('x-powered-by').disable('etag');

  api.use((_request, response, next) => {
    // A phone's HTTP cache would keep notes on disk after "Delete all my data".
    response.set('Cache-Control', 'no-store');
    next();
  });

  api.post('/sync', async (request, response) => {
    const user = await authorize(request);
    response.json(await syncRecords(user, parseSyncRequest(request)));
  });

  api.get('/restore', async (request, response) => {
    const user = await authorize(request);
    const emptySync = { epoch: null, cursor: parseCursor(request.query.cursor), changes: [] };
    const { epoch, cursor, hasMore, records } = await syncRecords(user, emptySync);
    response.json({ epoch, cursor, hasMore, records });
  });

  api.get('/entitlement', async (request, response) => {
    response.json(await readEntitlement(await authorize(request), new Date()));
  });

  api.delete('/account', async (request, response) => {
    await deleteAccount(await authorize(request));
    response.sendStatus(204);
  });

  api.use((request) => {
    throw new ApiError('notFound', `There is no route ${request.method} ${request.path}`);
  });
  api.use(handleError);
  return api;
}
