import { connectToEmulators, createUniqueEmail } from '@/testing/connectToEmulators';

const PASSWORD = 'morning lark 27';

async function createSignedInAuth() {
  const { auth } = connectToEmulators();
  return { auth, user: await auth.signUp(createUniqueEmail(), PASSWORD) };
}

it('signs in on a second phone as the same user', async () => {
  const { user } = await createSignedInAuth();

  expect(await connectToEmulators().auth.signIn(user.email, PASSWORD)).toEqual(user);
});

it('gives one error for a wrong password and for an unknown address', async () => {
  const { auth, user } = await createSignedInAuth();
  const expected = { code: 'invalidCredentials' };

  await expect(auth.signIn(user.email, 'wrong password')).rejects.toMatchObject(expected);
  await expect(auth.signIn(createUniqueEmail(), PASSWORD)).rejects.toMatchObject(expected);
});

it('refuses to sign up with a taken address', async () => {
  const { auth, user } = await createSignedInAuth();

  await expect(auth.signUp(user.email, PASSWORD)).rejects.toMatchObject({ code: 'emailTaken' });
});

it.each([
  ['invalidEmail', 'no-at-sign', PASSWORD],
  ['weakPassword', createUniqueEmail(), '123'],
])('refuses to sign up with %s', async (code, email, password) => {
  await expect(connectToEmulators().auth.signUp(email, password)).rejects.toMatchObject({ code });
});

it('does not reveal that a password reset was for an unknown address', async () => {
  const { auth } = connectToEmulators();

  await expect(auth.sendPasswordReset(createUniqueEmail())).resolves.toBeUndefined();
});

it('refuses to reauthenticate with a wrong password', async () => {
  const { auth } = await createSignedInAuth();

  await expect(auth.reauthenticate('wrong')).rejects.toMatchObject({ code: 'invalidCredentials' });
});

it('gives no token for a user once another has signed in', async () => {
  const { auth, user } = await createSignedInAuth();
  await auth.signUp(createUniqueEmail(), PASSWORD);

  await expect(auth.getIdToken(user.id, { forceRefresh: false })).rejects.toMatchObject({
    code: 'sessionExpired',
  });
});
