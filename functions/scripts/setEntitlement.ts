import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { isDateKey } from '@/domain/dates';

import { grantEntitlement, revokeEntitlement } from '../src/entitlements';
import { getUserReferences } from '../src/userReferences';

const USAGE = `Usage: npm run entitlement -- grant <email> --project <id> [--until YYYY-MM-DD]
       npm run entitlement -- revoke <email> --project <id>`;

async function setEntitlement(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, until: { type: 'string' } },
  });
  const [action, email] = positionals;
  const { project, until } = values;
  if ((action !== 'grant' && action !== 'revoke') || !email || !project) throw new Error(USAGE);
  if (until !== undefined && !isDateKey(until)) {
    throw new Error(`--until must be a date as YYYY-MM-DD, received "${until}"`);
  }

  initializeApp({ projectId: project });
  const { uid } = await getAuth().getUserByEmail(email.trim().toLowerCase());
  const user = getUserReferences(getFirestore(), uid);
  if (action === 'revoke') {
    await revokeEntitlement(user);
    return `Revoked premium for ${email}.`;
  }
  const expiresAt = until ? `${until}T23:59:59.999Z` : null;
  await grantEntitlement(user, expiresAt);
  return `Granted premium to ${email} ${expiresAt ? `until ${expiresAt}` : 'with no end date'}.`;
}

setEntitlement().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
