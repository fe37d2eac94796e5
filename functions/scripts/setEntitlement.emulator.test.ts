import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators';

import { createTestUser, type TestUser } from '../testing/emulatorUsers';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

function runCommand(...args: string[]) {
  const npmArgs = ['run', '--silent', 'entitlement', '--', ...args];
  return promisify(execFile)('npm', [...npmArgs, '--project', EMULATOR_PROJECT_ID], {
    env: process.env,
  });
}

async function fetchEntitlement(account = user) {
  return (await account.call('GET', '/entitlement')).body;
}

test('an account is free until it is granted premium', async () => {
  expect(await fetchEntitlement()).toEqual({
    premium: false,
    expiresAt: null,
    inTrial: false,
    lastCheckedAt: expect.any(String),
  });
});

test('grants premium to that address alone, until the end of a date', async () => {
  const otherUser = await createTestUser();

  await runCommand('grant', user.email.toUpperCase(), '--until', '2030-06-30');

  expect(await fetchEntitlement()).toMatchObject({
    premium: true,
    expiresAt: '2030-06-30T23:59:59.999Z',
  });
  expect((await fetchEntitlement(otherUser)).premium).toBe(false);
});

test('revokes a grant that has no end date', async () => {
  await runCommand('grant', user.email);
  expect(await fetchEntitlement()).toMatchObject({ premium: true, expiresAt: null });

  await runCommand('revoke', user.email);

  expect((await fetchEntitlement()).premium).toBe(false);
});

test('fails for an address with no account', async () => {
  await expect(runCommand('grant', `unknown-${user.email}`)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no user record'),
  });
});

test('fails for an impossible date, and grants nothing', async () => {
  await expect(runCommand('grant', user.email, '--until', '2030-02-30')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--until must be a date'),
  });
  expect((await fetchEntitlement()).premium).toBe(false);
});
