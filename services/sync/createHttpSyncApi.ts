import { type AxiosRequestConfig, type AxiosResponse, create, HttpStatusCode } from 'axios';
import type { Schema } from 'yup';

import { AuthError, type AuthService } from '../auth/AuthService';
import {
  entitlementSchema,
  errorResponseSchema,
  restoreResponseSchema,
  syncResponseSchema,
} from './responseSchemas';
import { type SyncApi, SyncError } from './SyncApi';

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpSyncApiOptions {
  baseUrl: string;
  auth: Pick<AuthService, 'getIdToken'>;
}

/** The axios timeout excludes the wait for a token, and on iOS it restarts whenever data arrives. */
async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
    );
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** A body that is not the API's own error, such as a captive portal's page, is `unreachable`. */
function toSyncError({ data }: AxiosResponse<unknown>): SyncError {
  const isApiError = errorResponseSchema.isValidSync(data, { strict: true });
  return new SyncError(isApiError ? data.code : 'unreachable');
}

export function createHttpSyncApi({ baseUrl, auth }: HttpSyncApiOptions): SyncApi {
  const client = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function sendRequest(
    userId: string,
    config: AxiosRequestConfig,
    { forceRefresh } = { forceRefresh: false },
  ): Promise<AxiosResponse> {
    const response = await runWithTimeout(async (signal) => {
      const token = await auth.getIdToken(userId, { forceRefresh });
      return client.request({ ...config, signal, headers: { Authorization: `Bearer ${token}` } });
    }).catch((error: unknown) => {
      const isSessionExpired = error instanceof AuthError && error.code === 'sessionExpired';
      throw new SyncError(isSessionExpired ? 'invalidToken' : 'unreachable', { cause: error });
    });
    const shouldRetry = response.status === HttpStatusCode.Unauthorized && !forceRefresh;
    return shouldRetry ? sendRequest(userId, config, { forceRefresh: true }) : response;
  }

  async function fetchJson<Body>(
    userId: string,
    config: AxiosRequestConfig,
    schema: Schema,
  ): Promise<Body> {
    const response = await sendRequest(userId, config);
    const isValid =
      response.status === HttpStatusCode.Ok && schema.isValidSync(response.data, { strict: true });
    if (!isValid) throw toSyncError(response);
    return response.data;
  }

  return {
    sync: (userId, request) =>
      fetchJson(userId, { method: 'POST', url: '/sync', data: request }, syncResponseSchema),

    restore: (userId, cursor) =>
      fetchJson(userId, { url: '/restore', params: { cursor } }, restoreResponseSchema),

    getEntitlement: (userId) => fetchJson(userId, { url: '/entitlement' }, entitlementSchema),

    async deleteAccount(userId) {
      const response = await sendRequest(userId, { method: 'DELETE', url: '/account' });
      if (response.status !== HttpStatusCode.NoContent) throw toSyncError(response);
    },
  };
}
