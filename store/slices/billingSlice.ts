import type { Entitlement } from '@/domain/entitlement';
import type { ProductId } from '@/services/billing/BillingService';

import type { SliceContext } from '../createSliceContext';

/** A billing failure keeps the stored entitlement. */
export interface BillingSlice {
  hasEntitlementCheckFailed: boolean;
  /** Never rejects: a failure sets `hasEntitlementCheckFailed`. */
  refreshEntitlement: () => Promise<void>;
  purchaseSubscription: (productId: ProductId) => Promise<'purchased' | 'cancelled'>;
  restoreSubscription: () => Promise<'restored' | 'nothingToRestore'>;
}

export function createBillingSlice(context: SliceContext): BillingSlice {
  const { get, runExclusive, saveDeviceValue, services, set } = context;
  // Increases with each refresh, purchase and restore, so that a slower refresh is ignored.
  let revision = 0;

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    const lastCheckedAt = services.getNow().toISOString();
    await runExclusive(() => saveDeviceValue('entitlement', { ...entitlement, lastCheckedAt }));
    set({ hasEntitlementCheckFailed: false });
    get().refreshClock();
  }

  return {
    hasEntitlementCheckFailed: false,

    async refreshEntitlement() {
      revision += 1;
      const requestRevision = revision;
      try {
        const entitlement = await services.billing.getEntitlement();
        if (requestRevision === revision) await saveEntitlement(entitlement);
      } catch {
        if (requestRevision === revision) set({ hasEntitlementCheckFailed: true });
      }
    },

    async purchaseSubscription(productId) {
      const entitlement = await services.billing.purchase(productId);
      if (!entitlement) return 'cancelled';
      revision += 1;
      await saveEntitlement(entitlement);
      return 'purchased';
    },

    async restoreSubscription() {
      const entitlement = await services.billing.restore();
      revision += 1;
      await saveEntitlement(entitlement);
      return get().isPremium ? 'restored' : 'nothingToRestore';
    },
  };
}
