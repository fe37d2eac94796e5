import { randomUUID } from 'node:crypto';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { hasSameContent, resolveConflict } from '@/domain/resolveConflict';
import type { SyncRequest, SyncResponse } from '@/domain/syncProtocol';
import { getRecordKey, type SyncRecord } from '@/domain/syncRecord';
import { AuthError, type AuthService, type AuthUser } from '@/services/auth/AuthService';
import { type SyncApi, SyncError } from '@/services/sync/SyncApi';

function createAccount(email: string, password: string) {
  return {
    user: { id: randomUUID(), email } as AuthUser,
    password,
    epoch: randomUUID() as string,
    isDeleted: false,
    /** Every version stored; an index plus one is its sequence number. */
    log: [] as SyncRecord[],
  };
}

function indexRecords(records: readonly SyncRecord[]) {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/**
 * Accounts and backups in memory, for tests of what the phone does with an answer. What the real
 * server answers is tested on the emulators.
 */
export function createFakeBackend({ pageSize = 1000 } = {}) {
  const accounts = new Map<string, ReturnType<typeof createAccount>>();

  function getAccount(userId: string) {
    const account = [...accounts.values()].find(({ user }) => user.id === userId);
    if (!account) throw new SyncError('invalidToken');
    return account;
  }

  async function sync(userId: string, { epoch, cursor, changes }: SyncRequest) {
    const account = getAccount(userId);
    if (account.isDeleted) throw new SyncError('accountDeleted');
    if (epoch !== null && epoch !== account.epoch) throw new SyncError('epochMismatch');
    const page = account.log.slice(cursor, cursor + pageSize);
    const hasMore = cursor + pageSize < account.log.length;
    const stored = indexRecords(account.log);
    const winners = changes.map((change) => {
      const current = stored.get(getRecordKey(change));
      const winner = current ? resolveConflict(current, change) : change;
      if (!current || !hasSameContent(current, winner)) account.log.push(winner);
      return winner;
    });
    return {
      epoch: account.epoch,
      cursor: hasMore ? cursor + pageSize : account.log.length,
      hasMore,
      records: [...indexRecords([...page, ...winners]).values()],
      rejectedChanges: [],
    } satisfies SyncResponse;
  }

  function createAuth(): AuthService {
    const listeners = new Set<(user: AuthUser | null) => void>();
    let currentUser: AuthUser | null = null;

    function setUser<User extends AuthUser | null>(user: User): User {
      currentUser = user;
      listeners.forEach((listener) => listener(user));
      return user;
    }

    function checkPassword(email: string | undefined, password: string) {
      const account = accounts.get(email ?? '');
      if (account?.password !== password) throw new AuthError('invalidCredentials');
      return account.user;
    }

    return {
      subscribe(listener) {
        listeners.add(listener);
        listener(currentUser);
        return () => listeners.delete(listener);
      },
      async signUp(email, password) {
        if (accounts.has(email)) throw new AuthError('emailTaken');
        accounts.set(email, createAccount(email, password));
        return setUser(checkPassword(email, password));
      },
      signIn: async (email, password) => setUser(checkPassword(email, password)),
      signOut: async () => void setUser(null),
      sendPasswordReset: async () => {},
      reauthenticate: async (password) => void checkPassword(currentUser?.email, password),
      async deleteUser() {
        accounts.delete(currentUser!.email);
        setUser(null);
      },
      getCurrentUser: async () => currentUser,
      getIdToken: async (userId) => `token-${userId}`,
    };
  }

  function createSyncApi(): SyncApi {
    return {
      sync,
      restore: (userId, cursor) => sync(userId, { epoch: null, cursor, changes: [] }),
      getEntitlement: async () => FREE_ENTITLEMENT,
      async deleteAccount(userId) {
        Object.assign(getAccount(userId), { isDeleted: true, log: [] });
      },
    };
  }

  const listRecords = (email: string) => [...indexRecords(accounts.get(email)!.log).values()];

  return {
    accounts,
    listRecords,
    /** Returns one phone's services, with a session of their own. */
    connect: () => ({ auth: createAuth(), syncApi: createSyncApi() }),
    addAccount(email: string, password: string, records: SyncRecord[] = []) {
      accounts.set(email, { ...createAccount(email, password), log: [...records] });
    },
    listNotes: (email: string) =>
      listRecords(email)
        .flatMap(({ type, data }) => (type === 'completion' && !data.deleted ? [data.note] : []))
        .sort(),
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
