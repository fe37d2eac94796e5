import { screen } from '@testing-library/react-native';

import { AuthError } from '@/services/auth/AuthService';
import {
  ADA,
  openAccount,
  PASSWORD,
  renderAccountApp,
  submitCredentials,
} from '@/testing/renderAccountApp';
import { press } from '@/testing/renderApp';

async function openSignUp() {
  const app = await renderAccountApp();
  await openAccount();
  await press('Create a free account');
  return app;
}

it("creates an account and backs up the guest's history", async () => {
  const { backend } = await openSignUp();

  await submitCredentials('Create account', 'grace@example.com');

  expect(screen.getByText('1 adventure backed up')).toBeOnTheScreen();
  expect(backend.listNotes('grace@example.com')).toEqual(['Local']);
});

it.each([
  ['a malformed address', 'grace@example', PASSWORD, /^Check your email address/],
  ['a taken address', ADA, PASSWORD, /^This email address already has an account/],
  ['a short password', 'grace@example.com', '1234567', /^Use at least 8 characters/],
])('explains %s and leaves local data untouched', async (_name, email, password, message) => {
  const { services } = await openSignUp();
  const storedValues = new Map(services.storage.values);

  await submitCredentials('Create account', email, password);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
});

it("explains a password that the server's policy refuses", async () => {
  const { services } = await openSignUp();
  jest.spyOn(services.auth, 'signUp').mockRejectedValue(new AuthError('weakPassword'));

  await submitCredentials('Create account', 'grace@example.com');

  expect(screen.getByText(/^That password is too easy to guess/)).toBeOnTheScreen();
});

it('carries a taken address over to the sign-in form', async () => {
  await openSignUp();
  await submitCredentials('Create account', ADA);

  await press('Sign in instead');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(ADA);
});

it('asks a password manager for a new password', async () => {
  await openSignUp();

  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
});
