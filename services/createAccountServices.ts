import type { Auth } from 'firebase/auth';

import type { AppServices } from './AppServices';
import { createFirebaseAuthService } from './auth/createFirebaseAuthService';
import { createServerBilling } from './billing/createServerBilling';
import { createHttpSyncApi } from './sync/createHttpSyncApi';

export type AccountServices = Pick<AppServices, 'auth' | 'syncApi' | 'billing'>;

/** Creates the services that talk to the Firebase project of `firebaseAuth` and `apiUrl`. */
export function createAccountServices(firebaseAuth: Auth, apiUrl: string): AccountServices {
  const auth = createFirebaseAuthService(firebaseAuth);
  const syncApi = createHttpSyncApi({ baseUrl: apiUrl, auth });
  return { auth, syncApi, billing: createServerBilling({ auth, syncApi }) };
}
