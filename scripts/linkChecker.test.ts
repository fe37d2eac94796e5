import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  checkLinks,
  formatReport,
  getExitCode,
  type LinkResult,
  type LinkSource,
  type LinkStatus,
} from './linkChecker';

describe('checkLinks', () => {
  let server: Server;
  let origin: string;
  let requestedPaths: string[];

  function createSource(path: string, id = 'first'): LinkSource {
    return { id, howToUrl: `${origin}${path}` };
  }

  beforeEach(async () => {
    requestedPaths = [];
    server = createServer((request, response) => {
      const path = request.url ?? '';
      requestedPaths.push(path);
      const [, route, statusCode] = path.split('/');
      if (route === 'status') {
        response.writeHead(Number(statusCode)).end();
      } else if (route === 'redirect') {
        response.writeHead(301, { Location: `/status/${statusCode}` }).end();
      } else if (route === 'disconnect') {
        request.socket.destroy();
      }
      // Any other route gets no response, which exercises the timeout.
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });

  afterEach(async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  });

  it.each([
    [200, 'ok'],
    [401, 'blocked'],
    [403, 'blocked'],
    [429, 'blocked'],
    [404, 'dead'],
    [410, 'dead'],
    [500, 'dead'],
  ])('reports HTTP %i as %s', async (statusCode, status) => {
    const results = await checkLinks([createSource(`/status/${statusCode}`)]);

    expect(results).toMatchObject([{ status, detail: `HTTP ${statusCode}` }]);
  });

  it('reports the target of a redirect', async () => {
    const results = await checkLinks([createSource('/redirect/200')]);

    expect(results).toMatchObject([{ status: 'redirected', detail: `${origin}/status/200` }]);
  });

  it('reports a redirect to a missing page as dead', async () => {
    const results = await checkLinks([createSource('/redirect/404')]);

    expect(results).toMatchObject([{ status: 'dead', detail: 'HTTP 404' }]);
  });

  it('reports a timeout as dead', async () => {
    const results = await checkLinks([createSource('/no-response')], 50);

    expect(results).toMatchObject([{ status: 'dead', detail: 'timeout after 50 ms' }]);
  });

  it('continues after a network error', async () => {
    const results = await checkLinks([createSource('/disconnect'), createSource('/status/200')]);

    expect(results.map(({ status }) => status)).toEqual(['dead', 'ok']);
  });

  it('requests a shared URL once', async () => {
    await checkLinks([createSource('/status/200'), createSource('/status/200', 'second')]);

    expect(requestedPaths).toEqual(['/status/200']);
  });

  it('lists every adventure that uses a URL', async () => {
    const sources = [createSource('/status/404'), createSource('/status/404', 'second')];

    expect(await checkLinks(sources)).toMatchObject([{ adventureIds: ['first', 'second'] }]);
  });

  it('skips an adventure without a link', async () => {
    expect(await checkLinks([{ id: 'first', howToUrl: null }])).toEqual([]);
  });
});

function createResult(status: LinkStatus, detail = ''): LinkResult {
  return { url: `https://example.test/${status}`, adventureIds: ['a', 'b'], status, detail };
}

describe('formatReport', () => {
  it('lists problems by severity, then the totals', () => {
    const report = formatReport([
      createResult('ok', 'HTTP 200'),
      createResult('blocked', 'HTTP 403'),
      createResult('dead', 'HTTP 404'),
    ]);

    expect(report.split('\n')).toEqual([
      'dead: https://example.test/dead (HTTP 404) in a, b',
      'blocked: https://example.test/blocked (HTTP 403) in a, b',
      'Checked 3 URLs: 1 dead, 1 blocked, 0 redirected, 1 ok.',
    ]);
  });
});

describe('getExitCode', () => {
  it('returns 1 when a link is dead', () => {
    expect(getExitCode([createResult('ok'), createResult('dead')])).toBe(1);
  });

  it('returns 0 when links are only blocked or redirected', () => {
    expect(getExitCode([createResult('blocked'), createResult('redirected')])).toBe(0);
  });
});
