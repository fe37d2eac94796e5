import { getNextUpdatedAt, UNIX_EPOCH } from '@/domain/records';
import { hasSameContent } from '@/domain/resolveConflict';
import { MAX_CHANGES_PER_REQUEST, type RestoreResponse } from '@/domain/syncProtocol';
import { getRecordKey, type SyncRecord } from '@/domain/syncRecord';
import type { AuthUser } from '@/services/auth/AuthService';
import { SyncError } from '@/services/sync/SyncApi';

import type { SliceContext } from '../createSliceContext';
import { linkAccount, resetSyncState, updateAccountLink } from './accountLink';
import { mergeRecords } from './mergeRecords';

export type SyncProgress = { phase: 'restore' } | { phase: 'upload'; completedFraction: number };

/** One sync for one user. Once `signal` is aborted it writes nothing and sends no new request. */
export class SyncRun {
  /** Records that the server did not accept. They stay pending, and the next run tries again. */
  readonly rejectedKeys = new Set<string>();

  constructor(
    private readonly context: SliceContext,
    private readonly user: AuthUser,
    private readonly signal: AbortSignal,
  ) {}

  async execute(): Promise<void> {
    await this.runUnlessAborted(async () => {
      await linkAccount(this.context, this.user);
      // Without an epoch, nothing shows which records this server holds.
      if (this.context.get().syncCursor.epoch === null) await resetSyncState(this.context);
    });
    try {
      await this.exchangeRecords();
    } catch (error) {
      if (!(error instanceof SyncError && error.code === 'epochMismatch')) throw error;
      await this.runUnlessAborted(() => resetSyncState(this.context));
      await this.exchangeRecords();
    }
    await this.runUnlessAborted(() =>
      updateAccountLink(this.context, {
        lastSyncAt: this.context.services.getNow().toISOString(),
        isSignInNoticeDismissed: false,
      }),
    );
  }

  private async exchangeRecords(): Promise<void> {
    // `lastSyncAt` is written last, so an interrupted restore resumes here before any upload.
    if (this.context.get().accountLink.lastSyncAt === null) {
      await this.restoreRecords();
      await this.runUnlessAborted(() => this.stampOnboardingSettings());
    }
    await this.uploadRecords();
  }

  private async restoreRecords(): Promise<void> {
    const { get, services } = this.context;
    let response: RestoreResponse;
    do {
      this.reportProgress({ phase: 'restore' });
      response = await services.syncApi.restore(this.user.id, get().syncCursor.cursor);
      await this.applyResponse(response);
    } while (response.hasMore);
  }

  /** Settings still at 1970 after a whole restore have no newer copy in the cloud to overwrite. */
  private async stampOnboardingSettings(): Promise<void> {
    const { get, saveRecords, services } = this.context;
    const { settings } = get();
    if (settings.updatedAt !== UNIX_EPOCH) return;
    const updatedAt = getNextUpdatedAt(services.getNow(), UNIX_EPOCH);
    await saveRecords([{ type: 'settings', data: { ...settings, updatedAt } }]);
  }

  private async uploadRecords(): Promise<void> {
    const { get, services } = this.context;
    let queue = this.listQueuedRecords();
    let sentCount = 0;
    let response: RestoreResponse;
    do {
      const completedFraction = sentCount === 0 ? 0 : sentCount / (sentCount + queue.length);
      this.reportProgress({ phase: 'upload', completedFraction });
      const changes = queue.slice(0, MAX_CHANGES_PER_REQUEST);
      response = await services.syncApi.sync(this.user.id, { ...get().syncCursor, changes });
      await this.applyResponse(response);
      this.skipUnacknowledgedChanges(changes);
      sentCount += changes.length;
      queue = this.listQueuedRecords();
    } while (response.hasMore || queue.length > 0);
  }

  private listQueuedRecords(): SyncRecord[] {
    return this.context.database
      .listRecords()
      .filter((record) => record.isPending && !this.rejectedKeys.has(getRecordKey(record)))
      .map(({ isPending, ...record }) => record);
  }

  /** Covers `rejectedChanges`, and a stored version that this app version cannot validate. */
  private skipUnacknowledgedChanges(changes: readonly SyncRecord[]): void {
    for (const change of changes) {
      const stored = this.context.database.findRecord(change);
      if (stored?.isPending && hasSameContent(stored, change)) {
        this.rejectedKeys.add(getRecordKey(change));
      }
    }
  }

  private applyResponse({ epoch, cursor, records }: RestoreResponse): Promise<void> {
    const { commitRecords, database, get, saveDeviceValue } = this.context;
    return this.runUnlessAborted(async () => {
      const previous = get().syncCursor;
      // `GET /restore` is sent no epoch, so only the phone can detect a change between its pages.
      if (previous.epoch !== null && previous.epoch !== epoch) throw new SyncError('epochMismatch');
      const changes = mergeRecords(records, (record) => database.findRecord(record));
      // Records before the cursor: a crash between the two repeats a page and skips none.
      if (changes.length > 0) await commitRecords(changes);
      if (previous.epoch === null || previous.cursor !== cursor) {
        await saveDeviceValue('syncCursor', { epoch, cursor });
      }
    });
  }

  private reportProgress(syncProgress: SyncProgress): void {
    this.assertNotAborted();
    this.context.set({ syncProgress });
  }

  /** Checks inside the lock, because a wipe or a sign-out may be queued ahead of `operation`. */
  private runUnlessAborted(operation: () => Promise<void>): Promise<void> {
    return this.context.runExclusive(() => {
      this.assertNotAborted();
      return operation();
    });
  }

  private assertNotAborted(): void {
    if (this.signal.aborted) throw new Error(`The sync for user ${this.user.id} was aborted`);
  }
}
