import { screen } from '@testing-library/react-native';

import { AuthError } from '@/services/auth/AuthService';
import { ADA, openAccount, PASSWORD, renderAccountApp, signIn } from '@/testing/renderAccountApp';
import { enterText, press } from '@/testing/renderApp';

async function openDeleteAccount() {
  const app = await renderAccountApp();
  await openAccount();
  await signIn();
  await press(/^Delete account/);
  return app;
}

async function confirmDeletion(password: string) {
  await press('Delete my account');
  await enterText('Password', password);
  await press('Delete for good');
}

it('says that a subscription is not cancelled', async () => {
  await openDeleteAccount();

  expect(screen.getByText(/does not cancel a Daylark Plus subscription/)).toBeOnTheScreen();
});

it('deletes the account and returns to Onboarding', async () => {
  const { backend } = await openDeleteAccount();

  await confirmDeletion(PASSWORD);

  expect(screen.getByRole('button', { name: 'I already have an account' })).toBeOnTheScreen();
  expect(backend.accounts.has(ADA)).toBe(false);
});

it('deletes nothing after a wrong password', async () => {
  const { backend } = await openDeleteAccount();

  await confirmDeletion('wrong');

  expect(screen.getByText(/^That password does not match/)).toBeOnTheScreen();
  expect(backend.listNotes(ADA)).toEqual(['Cloud 1', 'Cloud 2', 'Local']);
});

it('offers to finish a deletion that lost its connection', async () => {
  const { services } = await openDeleteAccount();
  jest.spyOn(services.auth, 'deleteUser').mockRejectedValueOnce(new AuthError('network'));
  await confirmDeletion(PASSWORD);
  expect(screen.getByText(/^Daylark could not connect/)).toBeOnTheScreen();

  await press('Cancel');
  await press('Back');

  expect(screen.getByRole('button', { name: 'Finish deleting' })).toBeOnTheScreen();
});
