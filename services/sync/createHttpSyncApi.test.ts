import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFakeBackend } from '@/testing/createFakeBackend';
import { createTestDevice } from '@/testing/createTestDevice';

import { AuthError } from '../auth/AuthService';
import { createHttpSyncApi } from './createHttpSyncApi';

const PAGE = { epoch: 'e1', cursor: 7, hasMore: false, records: [], rejectedChanges: [] };
const REQUEST = { epoch: null, cursor: 0, changes: [] };
const UNAUTHORIZED = { code: 'invalidToken', message: '' };

// Importing `createTestDevice` installs fake timers, so no test here waits for a real timeout.
let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Serves `answers` in order on a loopback port; a later request waits for the test to answer. */
async function startServer(...answers: [status: number, body?: object | string][]) {
  const requests: IncomingMessage[] = [];
  server = createServer((request, response) => {
    requests.push(request);
    const [status, body] = answers.shift() ?? [];
    if (status)
      response.writeHead(status).end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const getIdToken = jest.fn(async (userId: string, { forceRefresh }: { forceRefresh: boolean }) =>
    forceRefresh ? `fresh-${userId}` : `cached-${userId}`,
  );
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/api`;
  return { api: createHttpSyncApi({ baseUrl, auth: { getIdToken } }), getIdToken, requests };
}

it("sends the user's token and the cursor", async () => {
  const { api, requests } = await startServer([200, PAGE]);

  expect(await api.restore('ada', 5)).toMatchObject({ epoch: 'e1', cursor: 7 });
  expect(requests[0]?.url).toBe('/api/restore?cursor=5');
  expect(requests[0]?.headers.authorization).toBe('Bearer cached-ada');
});

it('retries a 401 with a refreshed token', async () => {
  const { api, requests } = await startServer([401, UNAUTHORIZED], [200, PAGE]);

  expect(await api.sync('ada', REQUEST)).toEqual(PAGE);
  expect(requests[1]?.headers.authorization).toBe('Bearer fresh-ada');
});

it('gives up after a second 401', async () => {
  const { api, requests } = await startServer([401, UNAUTHORIZED], [401, UNAUTHORIZED]);

  await expect(api.sync('ada', REQUEST)).rejects.toMatchObject({ code: 'invalidToken' });
  expect(requests).toHaveLength(2);
});

it("rejects with the code in the API's error", async () => {
  const { api } = await startServer([409, { code: 'epochMismatch', message: '' }]);

  await expect(api.sync('ada', REQUEST)).rejects.toMatchObject({ code: 'epochMismatch' });
});

it.each<[string, number, object | string]>([
  ["a captive portal's page", 200, '<html>Sign in to Wi-Fi</html>'],
  ["a proxy's 410", 410, '<html>Gone</html>'],
  ['JSON of another shape', 200, { ok: true }],
])('treats %s as unreachable', async (_name, status, body) => {
  const { api } = await startServer([status, body]);

  await expect(api.sync('ada', REQUEST)).rejects.toMatchObject({ code: 'unreachable' });
});

it("does not take a captive portal's 200 for a deleted account", async () => {
  const { api } = await startServer([200, '<html>Sign in to Wi-Fi</html>']);

  await expect(api.deleteAccount('ada')).rejects.toMatchObject({ code: 'unreachable' });
});

it.each([
  ['sessionExpired', 'invalidToken'],
  ['network', 'unreachable'],
] as const)('sends nothing when the token fails with %s', async (authCode, code) => {
  const { api, getIdToken, requests } = await startServer();
  getIdToken.mockRejectedValue(new AuthError(authCode));

  await expect(api.sync('ada', REQUEST)).rejects.toMatchObject({ code });
  expect(requests).toEqual([]);
});

it('times out after 10 s of waiting for a token', async () => {
  const { api, getIdToken } = await startServer();
  getIdToken.mockReturnValue(new Promise(() => {}));
  const handleError = jest.fn();
  api.sync('ada', REQUEST).catch(handleError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

it('leaves the queue intact when the server answers after 11 s', async () => {
  const { api } = await startServer();
  const phone = await createTestDevice({ auth: createFakeBackend().connect().auth, syncApi: api });
  await phone.addNote('Waiting');
  await phone.state.signUp('ada@example.com', 'morning lark 27');
  const [, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];

  await jest.advanceTimersByTimeAsync(11_000);
  response.end(JSON.stringify(PAGE));
  await phone.waitUntilIdle();

  expect(phone.state).toMatchObject({
    syncFailure: 'unreachable',
    pendingCompletionCount: 1,
    syncCursor: { epoch: null, cursor: 0 },
  });
});
