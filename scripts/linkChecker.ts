import type { Adventure } from '@/domain/adventure';

export type LinkSource = Pick<Adventure, 'id' | 'howToUrl'>;
export type LinkStatus = 'ok' | 'redirected' | 'blocked' | 'dead';

export interface LinkResult {
  url: string;
  adventureIds: string[];
  status: LinkStatus;
  /** The HTTP status, the redirect target or the network error. */
  detail: string;
}

type LinkOutcome = Pick<LinkResult, 'status' | 'detail'>;

const DEFAULT_TIMEOUT_MS = 15_000;

/** Sites return these to automated clients even when the page opens in a browser. */
const BLOCKED_STATUS_CODES = [401, 403, 429];

/** Maps each distinct `howToUrl` to the ids of the adventures that use it. */
function groupIdsByUrl(sources: readonly LinkSource[]): Map<string, string[]> {
  const idsByUrl = new Map<string, string[]>();
  for (const { id, howToUrl } of sources) {
    if (howToUrl !== null) {
      idsByUrl.set(howToUrl, [...(idsByUrl.get(howToUrl) ?? []), id]);
    }
  }
  return idsByUrl;
}

function describeError(error: unknown): string {
  // fetch rejects with a generic TypeError whose `cause` holds the network error.
  const { message, cause } = error as { message?: string; cause?: { message?: string } };
  return cause?.message || message || String(error);
}

async function requestUrl(url: string, timeoutMs: number): Promise<LinkOutcome> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // GET, because some servers reject HEAD for pages that exist.
    const response = await fetch(url, { signal });
    await response.body?.cancel();

    const detail = `HTTP ${response.status}`;
    if (!response.ok) {
      const isBlocked = BLOCKED_STATUS_CODES.includes(response.status);
      return { status: isBlocked ? 'blocked' : 'dead', detail };
    }
    return response.redirected
      ? { status: 'redirected', detail: response.url }
      : { status: 'ok', detail };
  } catch (error) {
    const detail = signal.aborted ? `timeout after ${timeoutMs} ms` : describeError(error);
    return { status: 'dead', detail };
  }
}

/** Requests each distinct URL once, sequentially, to stay under the publishers' rate limits. */
export async function checkLinks(
  sources: readonly LinkSource[],
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<LinkResult[]> {
  const results: LinkResult[] = [];
  for (const [url, adventureIds] of groupIdsByUrl(sources)) {
    results.push({ url, adventureIds, ...(await requestUrl(url, timeoutMs)) });
  }
  return results;
}

/** Lists every result other than `ok`, most severe first, followed by the totals. */
export function formatReport(results: readonly LinkResult[]): string {
  const filterByStatus = (status: LinkStatus): LinkResult[] =>
    results.filter((result) => result.status === status);
  const reportedStatuses: LinkStatus[] = ['dead', 'blocked', 'redirected'];

  const lines = reportedStatuses
    .flatMap(filterByStatus)
    .map(
      ({ status, url, detail, adventureIds }) =>
        `${status}: ${url} (${detail}) in ${adventureIds.join(', ')}`,
    );
  const totals = [...reportedStatuses, 'ok' as const]
    .map((status) => `${filterByStatus(status).length} ${status}`)
    .join(', ');
  return [...lines, `Checked ${results.length} URLs: ${totals}.`].join('\n');
}

export function getExitCode(results: readonly LinkResult[]): number {
  return results.some(({ status }) => status === 'dead') ? 1 : 0;
}
