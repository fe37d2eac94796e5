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
  // Increases with each refresh and saved answer, so that a slow refresh cannot undo a purchase.
  let revision = 0;

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    revision += 1;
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
        set({ hasEntitlementCheckFailed: true });
      }
    },

    async purchaseSubscription(productId) {
      const entitlement = await services.billing.purchase(productId);
      if (!entitlement) return 'cancelled';
      await saveEntitlement(entitlement);
      return 'purchased';
    },

    async restoreSubscription() {
      await saveEntitlement(await services.billing.restore());
      return get().isPremium ? 'restored' : 'nothingToRestore';
    },
  };
}
