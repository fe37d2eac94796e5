import { act, screen } from '@testing-library/react-native';

import { ADA, openAccount, PASSWORD, renderAccountApp, signIn } from '@/testing/renderAccountApp';
import { advanceTime, press, restartApp } from '@/testing/renderApp';

async function renderSignedIn() {
  const app = await renderAccountApp();
  await openAccount();
  await signIn();
  return app;
}

describe('the backup', () => {
  it('shows what is waiting after a failure, and backs it up on request', async () => {
    const { backend, network } = await renderAccountApp();
    await openAccount();
    network.failNextRequest();
    await signIn();
    expect(screen.getByText('1 adventure waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^Daylark could not reach your backup/)).toBeOnTheScreen();

    await press('Back up now');

    expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
    expect(screen.queryByText(/^Daylark could not reach your backup/)).toBeNull();
    expect(backend.listNotes(ADA)).toEqual(['Cloud 1', 'Cloud 2', 'Local']);
  });

  it('counts the adventures received during a restore', async () => {
    const { network } = await renderAccountApp();
    await openAccount();
    network.passNextRequest();
    network.holdNextResponse();

    await signIn();

    expect(
      screen.getByRole('heading', { name: 'Bringing back your adventures' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 adventure so far')).toBeOnTheScreen();
  });

  it('says that it continues on reconnecting', async () => {
    const { services } = await renderSignedIn();

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-14T23:00:00', 'Account, Backed up today'],
    ['2027-01-15T00:30:00', 'Account, Backed up yesterday'],
    ['2027-01-20T09:00:00', /^Account, Backed up on .*14.* 2027$/],
  ])('is dated in Settings at %s', async (now, expectedName) => {
    const { network, services } = await renderSignedIn();
    await press('Back');
    // A new day's pick would otherwise be backed up at once.
    network.failNextRequest();

    services.setNow(now);
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

it('signs out after confirming, and keeps the history', async () => {
  const { store } = await renderSignedIn();

  await press(/^Sign out/);
  await press('Yes, sign out');

  expect(screen.getByRole('heading', { name: 'You are signed out' })).toBeOnTheScreen();
  expect(store.getState().history.completions).toHaveLength(3);
});

describe('a lost session', () => {
  const NOTICE = /^Sign in again to keep backing up/;

  async function restartWithoutSession() {
    const { services } = await renderSignedIn();
    await act(() => services.auth.signOut());
    await restartApp(services);
  }

  it("leads from Today's notice to a form with the owner's address", async () => {
    await restartWithoutSession();
    expect(screen.getByText(NOTICE)).toBeOnTheScreen();

    await press('Sign in');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(ADA);
  });

  it('is still explained on the Account screen once the notice is dismissed', async () => {
    await restartWithoutSession();

    await press('Not now');
    expect(screen.queryByText(NOTICE)).toBeNull();
    await openAccount();

    expect(screen.getByRole('heading', { name: 'Please sign in again' })).toBeOnTheScreen();
  });
});

describe('a different account', () => {
  const GRACE = 'grace@example.com';

  /** Ada's first sync fails, so that her one local note is not backed up. */
  async function signInAsGrace() {
    const app = await renderAccountApp();
    app.backend.addAccount(GRACE, PASSWORD);
    await openAccount();
    app.network.failNextRequest();
    await signIn();
    await act(() => app.store.getState().signOut());
    await signIn(GRACE);
    return app;
  }

  it('is asked about again after a restart, with the count that is not backed up', async () => {
    const { services } = await signInAsGrace();

    await restartApp(services);

    expect(screen.getByText(/1 adventure not yet backed up would be lost/)).toBeOnTheScreen();
  });

  it.each([
    ['Add them to this account', { localCount: 1, cloudNotes: ['Local'], email: GRACE }],
    ['Replace them', { localCount: 0, cloudNotes: [], email: GRACE }],
    ['Cancel and sign out', { localCount: 1, cloudNotes: [], email: undefined }],
  ])('follows the answer "%s"', async (answer, expected) => {
    const { backend, store } = await signInAsGrace();

    await press(answer);

    const { history, user } = store.getState();
    expect({
      localCount: history.completions.length,
      cloudNotes: backend.listNotes(GRACE),
      email: user?.email,
    }).toEqual(expected);
    expect(screen.queryByText('Keep this phone’s adventures?')).toBeNull();
  });
});
