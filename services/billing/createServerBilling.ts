import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { AuthService } from '../auth/AuthService';
import type { SyncApi } from '../sync/SyncApi';
import type { BillingService } from './BillingService';

interface ServerBillingOptions {
  auth: Pick<AuthService, 'getCurrentUser'>;
  syncApi: Pick<SyncApi, 'getEntitlement'>;
}

/** Sells nothing, and reads the entitlement that the server holds for the signed-in user. */
export function createServerBilling({ auth, syncApi }: ServerBillingOptions): BillingService {
  async function getEntitlement(): Promise<Entitlement> {
    const user = await auth.getCurrentUser();
    return user ? syncApi.getEntitlement(user.id) : FREE_ENTITLEMENT;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    getProducts: async () => [],
    async purchase(id) {
      throw new Error(`Product ${id} is not for sale: getProducts() is empty`);
    },
  };
}
