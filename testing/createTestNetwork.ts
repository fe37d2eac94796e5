import type { SyncRequest } from '@/domain/syncProtocol';
import { type SyncApi, SyncError, type SyncErrorCode } from '@/services/sync/SyncApi';

type RecordedRequest =
  | { route: 'sync'; body: SyncRequest }
  | { route: 'restore'; cursor: number }
  | { route: 'entitlement' | 'deleteAccount' };
type Interceptor = <Response>(send: () => Promise<Response>) => Promise<Response>;

function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Wraps `server` to record its requests. Each fault applies to one request, in the order set. */
export function createTestNetwork(server: SyncApi) {
  const requests: RecordedRequest[] = [];
  const interceptors: Interceptor[] = [];

  function sendRequest<Response>(request: RecordedRequest, send: () => Promise<Response>) {
    requests.push(request);
    const interceptor = interceptors.shift();
    return interceptor ? interceptor(send) : send();
  }

  const syncApi: SyncApi = {
    sync: (userId, body) => sendRequest({ route: 'sync', body }, () => server.sync(userId, body)),
    restore: (userId, cursor) =>
      sendRequest({ route: 'restore', cursor }, () => server.restore(userId, cursor)),
    getEntitlement: (userId) =>
      sendRequest({ route: 'entitlement' }, () => server.getEntitlement(userId)),
    deleteAccount: (userId) =>
      sendRequest({ route: 'deleteAccount' }, () => server.deleteAccount(userId)),
  };

  return {
    syncApi,
    requests,
    passNextRequest: () => void interceptors.push((send) => send()),

    /** The request never reaches the server. */
    failNextRequest(code: SyncErrorCode = 'unreachable') {
      interceptors.push(() => Promise.reject(new SyncError(code)));
    },

    /** The server handles the request, but the phone never hears. */
    dropNextResponse() {
      interceptors.push(async (send) => {
        await send();
        throw new SyncError('unreachable');
      });
    },

    /** `whenHeld` resolves once the server has answered; `release` delivers that answer. */
    holdNextResponse() {
      const held = createDeferred();
      const released = createDeferred();
      interceptors.push(async (send) => {
        const response = await send();
        held.resolve();
        await released.promise;
        return response;
      });
      return { whenHeld: held.promise, release: released.resolve };
    },
  };
}
