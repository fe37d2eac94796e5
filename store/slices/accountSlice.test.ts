import { AuthError } from '@/services/auth/AuthService';
import { createFakeBackend } from '@/testing/createFakeBackend';
import { createTestDevice, TEST_PASSWORD } from '@/testing/createTestDevice';

import { selectAccountStatus, selectShowsSignInNotice } from '../sync/accountSelectors';

const ADA = 'ada@example.com';
const GRACE = 'grace@example.com';

/** Returns Ada's phone, with one note backed up and one waiting. Grace has a backup of her own. */
async function createSignedInPhone() {
  const backend = createFakeBackend();
  const gracePhone = await createTestDevice(backend.connect());
  await gracePhone.addNote('Grace');
  await gracePhone.signUp(GRACE);
  const phone = await createTestDevice(backend.connect());
  await phone.addNote('Ada backed up');
  await phone.signUp(ADA);
  await phone.addNote('Ada waiting');
  return { backend, phone };
}

describe('signing in and out', () => {
  it('leaves local data untouched after a wrong password', async () => {
    const { phone } = await createSignedInPhone();
    await phone.state.signOut();
    const storedValues = new Map(phone.services.storage.values);

    await expect(phone.state.signIn(ADA, 'wrong')).rejects.toThrow('invalidCredentials');

    expect(phone.services.storage.values).toEqual(storedValues);
  });

  it("keeps the records, the queue and the owner's id after sign-out", async () => {
    const { phone } = await createSignedInPhone();
    const userId = phone.state.user?.id;

    await phone.state.signOut();
    await phone.restart();

    expect(phone.listNotes()).toEqual(['Ada backed up', 'Ada waiting']);
    expect(phone.state).toMatchObject({ pendingCompletionCount: 1, accountLink: { userId } });
    expect(selectAccountStatus(phone.state)).toBe('signedOut');
  });

  it('uploads the queue without a question when the owner signs in again', async () => {
    const { backend, phone } = await createSignedInPhone();
    await phone.state.signOut();

    await phone.signIn(ADA);

    expect(backend.listNotes(ADA)).toEqual(['Ada backed up', 'Ada waiting']);
  });

  it('refreshes the entitlement when the user changes', async () => {
    const { phone } = await createSignedInPhone();
    await phone.state.signOut();
    await phone.services.billing.purchase('yearly');

    await phone.signIn(ADA);

    expect(phone.state.isPremium).toBe(true);
  });

  it('loads and saves while the stored session is still being read', async () => {
    const { phone } = await createSignedInPhone();
    phone.services.auth.subscribe = () => () => {};

    await phone.restart();
    await phone.addNote('Saved meanwhile');

    expect(phone.listNotes()).toContain('Saved meanwhile');
    expect(selectAccountStatus(phone.state)).toBe('loading');
  });
});

describe('a lost session', () => {
  async function loseSessionAtStartup() {
    const { backend, phone } = await createSignedInPhone();
    phone.stop();
    await phone.services.auth.signOut();
    await phone.restart();
    return { backend, phone };
  }

  it('asks for sign-in at startup and keeps the queue', async () => {
    const { phone } = await loseSessionAtStartup();

    expect(selectShowsSignInNotice(phone.state)).toBe(true);
    expect(phone.state.pendingCompletionCount).toBe(1);
  });

  it('keeps the notice dismissed after a restart', async () => {
    const { phone } = await loseSessionAtStartup();

    await phone.state.dismissSignInNotice();
    await phone.restart();

    expect(selectShowsSignInNotice(phone.state)).toBe(false);
  });

  it('shows a dismissed notice again when a later session is lost', async () => {
    const { phone } = await loseSessionAtStartup();
    await phone.state.dismissSignInNotice();
    await phone.signIn(ADA);

    await phone.services.auth.signOut();

    expect(selectShowsSignInNotice(phone.state)).toBe(true);
  });

  it('uploads the queue once a user whose token was refused signs in again', async () => {
    const { backend, phone } = await createSignedInPhone();
    phone.network.failNextRequest('invalidToken');
    await phone.syncRecords();
    expect(selectAccountStatus(phone.state)).toBe('sessionExpired');

    await phone.signIn(ADA);

    expect(selectAccountStatus(phone.state)).toBe('signedIn');
    expect(backend.listNotes(ADA)).toEqual(['Ada backed up', 'Ada waiting']);
  });
});

describe('a different account', () => {
  async function signInAsGrace() {
    const { backend, phone } = await createSignedInPhone();
    await phone.state.updateSettings({ textSize: 'xlarge', seatedOnly: true });
    await phone.state.signOut();
    await phone.signIn(GRACE);
    return { backend, phone };
  }

  it('is asked again after a restart', async () => {
    const { phone } = await signInAsGrace();

    await phone.restart();

    expect(selectAccountStatus(phone.state)).toBe('ownerConflict');
  });

  it('is assumed when the account link is corrupt', async () => {
    const { backend, phone } = await createSignedInPhone();
    phone.services.storage.values.set('daylark:accountLink', '{"vers');

    await phone.restart();

    expect(selectAccountStatus(phone.state)).toBe('ownerConflict');
    expect(backend.listNotes(ADA)).toEqual(['Ada backed up']);
  });

  it("replaces the phone's records with the account's", async () => {
    const { backend, phone } = await signInAsGrace();

    await phone.state.resolveOwnerConflict('replace');
    await phone.waitUntilIdle();

    expect(phone.listNotes()).toEqual(['Grace']);
    expect(backend.listNotes(GRACE)).toEqual(['Grace']);
    expect(backend.listNotes(ADA)).toEqual(['Ada backed up']);
  });

  it('keeps only the display settings until the restore arrives', async () => {
    const { phone } = await signInAsGrace();
    phone.network.failNextRequest();

    await phone.state.resolveOwnerConflict('replace');

    expect(phone.state.settings).toMatchObject({ textSize: 'xlarge', seatedOnly: false });
  });

  it("adds all the phone's records to the account", async () => {
    const { backend, phone } = await signInAsGrace();

    await phone.state.resolveOwnerConflict('merge');
    await phone.waitUntilIdle();

    expect(phone.listNotes()).toEqual(['Ada backed up', 'Ada waiting', 'Grace']);
    expect(backend.listNotes(GRACE)).toEqual(['Ada backed up', 'Ada waiting', 'Grace']);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'is asked again after a crash %i writes into replacing',
    async (writeCount) => {
      const { backend, phone } = await signInAsGrace();
      phone.crashAfterWrites(writeCount);
      await expect(phone.state.resolveOwnerConflict('replace')).rejects.toThrow('Simulated crash');

      await phone.restart();

      expect(selectAccountStatus(phone.state)).toBe('ownerConflict');
      expect(backend.listNotes(GRACE)).toEqual(['Grace']);
    },
  );

  it('leaves the records with their owner when it signs out instead', async () => {
    const { backend, phone } = await signInAsGrace();

    await phone.state.signOut();
    await phone.signIn(ADA);

    expect(backend.listNotes(ADA)).toEqual(['Ada backed up', 'Ada waiting']);
    expect(backend.listNotes(GRACE)).toEqual(['Grace']);
  });
});

describe('deleting', () => {
  it('leaves the backup when only the local data is deleted', async () => {
    const { backend, phone } = await createSignedInPhone();

    await phone.state.deleteLocalData();
    await jest.runAllTimersAsync();

    expect(phone.state).toMatchObject({ user: null, accountLink: { userId: null } });
    expect(backend.listNotes(ADA)).toEqual(['Ada backed up']);
  });

  it('deletes nothing after a wrong password', async () => {
    const { backend, phone } = await createSignedInPhone();

    await expect(phone.state.deleteAccount('wrong')).rejects.toThrow('invalidCredentials');

    expect(backend.listNotes(ADA)).toEqual(['Ada backed up']);
    expect(phone.listNotes()).toEqual(['Ada backed up', 'Ada waiting']);
  });

  it('keeps the sign-in and the local data when the backup cannot be deleted', async () => {
    const { backend, phone } = await createSignedInPhone();
    phone.network.failNextRequest();

    await expect(phone.state.deleteAccount(TEST_PASSWORD)).rejects.toThrow('unreachable');

    expect(backend.accounts.has(ADA)).toBe(true);
    expect(phone.listNotes()).toEqual(['Ada backed up', 'Ada waiting']);
  });

  it('starts no sync while the account is being deleted', async () => {
    const { phone } = await createSignedInPhone();
    phone.network.requests.length = 0;
    const response = phone.network.holdNextResponse();
    const deletion = phone.state.deleteAccount(TEST_PASSWORD);
    await response.whenHeld;

    await phone.syncRecords();
    response.release();
    await deletion;

    expect(phone.network.requests).toEqual([{ route: 'deleteAccount' }]);
  });

  it('offers to finish, even after a restart, when the sign-in could not be deleted', async () => {
    const { backend, phone } = await createSignedInPhone();
    jest.spyOn(phone.services.auth, 'deleteUser').mockRejectedValueOnce(new AuthError('network'));
    await expect(phone.state.deleteAccount(TEST_PASSWORD)).rejects.toThrow('network');
    await phone.restart();
    expect(selectAccountStatus(phone.state)).toBe('deletionIncomplete');

    await phone.state.deleteAccount(TEST_PASSWORD);

    expect(backend.accounts.has(ADA)).toBe(false);
    expect(phone.listNotes()).toEqual([]);
  });

  it('counts the records as not backed up once only the backup is deleted', async () => {
    const { phone } = await createSignedInPhone();
    jest.spyOn(phone.services.auth, 'deleteUser').mockRejectedValueOnce(new AuthError('network'));

    await expect(phone.state.deleteAccount(TEST_PASSWORD)).rejects.toThrow('network');

    expect(phone.state.pendingCompletionCount).toBe(2);
  });

  it('can be retried when the final wipe fails', async () => {
    const { phone } = await createSignedInPhone();
    jest.spyOn(phone.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O'));
    await expect(phone.state.deleteAccount(TEST_PASSWORD)).rejects.toThrow('I/O');

    await phone.state.deleteAccount(TEST_PASSWORD);

    expect(phone.listNotes()).toEqual([]);
  });
});
