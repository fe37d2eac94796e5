import { act, fireEvent, screen } from '@testing-library/react-native';

import { AuthError } from '@/services/auth/AuthService';
import { ADA, openAccount, renderAccountApp, submitCredentials } from '@/testing/renderAccountApp';
import { enterText, press } from '@/testing/renderApp';

async function openSignIn() {
  const app = await renderAccountApp();
  await openAccount();
  await press('Sign in');
  return app;
}

it('signs in with an address typed with capitals and spaces, and merges the histories', async () => {
  await openSignIn();

  await submitCredentials('Sign in', ' Ada@Example.com ');

  expect(screen.getByText('3 adventures backed up')).toBeOnTheScreen();
});

it('asks for both fields when they are empty', async () => {
  await openSignIn();

  await press('Sign in');

  expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

it.each([
  ['invalidCredentials', /^That password does not match this email address/],
  ['tooManyAttempts', /^There have been too many tries/],
  ['network', /^Daylark could not connect/],
] as const)('explains %s and leaves the form and local data untouched', async (code, message) => {
  const { services } = await openSignIn();
  const storedValues = new Map(services.storage.values);
  jest.spyOn(services.auth, 'signIn').mockRejectedValue(new AuthError(code));

  await submitCredentials('Sign in', ADA);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(ADA);
  expect(services.storage.values).toEqual(storedValues);
});

it('signs in on a second try after a network failure', async () => {
  const { services } = await openSignIn();
  jest.spyOn(services.auth, 'signIn').mockRejectedValueOnce(new AuthError('network'));
  await submitCredentials('Sign in', ADA);

  await press('Sign in');

  expect(screen.getByRole('heading', { name: 'Backed up today' })).toBeOnTheScreen();
});

it("ignores the keyboard's submit key while a request is in flight", async () => {
  const { services } = await openSignIn();
  const signIn = jest.spyOn(services.auth, 'signIn').mockReturnValue(new Promise(() => {}));
  await submitCredentials('Sign in', ADA);

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(signIn).toHaveBeenCalledTimes(1);
});

it('shows the password on request', async () => {
  await openSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await press('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('marks the fields for a password manager', async () => {
  await openSignIn();

  expect(screen.getByLabelText('Email address')).toHaveProp('textContentType', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

it('sends a reset link to the address already typed', async () => {
  const { services } = await openSignIn();
  const sendPasswordReset = jest.spyOn(services.auth, 'sendPasswordReset');
  await enterText('Email address', 'Ada@example.com');

  await press('I have forgotten my password');
  await press('Send the link');

  expect(sendPasswordReset).toHaveBeenCalledWith('ada@example.com');
  expect(screen.getByText(/^If this address has an account/)).toBeOnTheScreen();
});

it('passes through the reminder and the disclaimer after signing in during Onboarding', async () => {
  const { store } = await renderAccountApp({ isOnboarded: false });
  await press('I already have an account');

  await submitCredentials('Sign in', ADA);
  expect(screen.getByRole('heading', { name: 'A gentle reminder?' })).toBeOnTheScreen();
  await press('Continue');
  await press('I understand');

  expect(screen.getByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  expect(store.getState().history.completions).toHaveLength(2);
});
