import { signInSchema, signUpSchema } from './credentials';

it('trims and lower-cases the email address, and leaves the password untouched', () => {
  expect(signInSchema.validateSync({ email: ' Ada@Example.COM ', password: ' Tea ' })).toEqual({
    email: 'ada@example.com',
    password: ' Tea ',
  });
});

it.each(['ada', 'ada@example', 'ada@example.', 'ada lovelace@example.com', '@example.com'])(
  'refuses the email address "%s"',
  (email) => {
    expect(() => signInSchema.validateSync({ email, password: 'tea' })).toThrow(
      'Check your email address.',
    );
  },
);

it('asks for an email address that is only spaces', () => {
  expect(() => signInSchema.validateSync({ email: '  ', password: 'tea' })).toThrow(
    'Enter your email address.',
  );
});

it.each([
  ['1234567', false],
  ['12345678', true],
])('judges the new password "%s" valid: %s', (password, expected) => {
  expect(signUpSchema.isValidSync({ email: 'ada@example.com', password })).toBe(expected);
});
