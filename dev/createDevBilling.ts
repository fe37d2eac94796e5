import type { BillingService } from '@/services/billing/BillingService';

import { createFakeBilling } from './fakeBilling';
import type { DevSettingsStore } from './loadDevSettingsStore';

export interface DevBilling extends BillingService {
  /** Ends the fake store's subscription now. */
  expire(): Promise<void>;
}

/** Routes each call to `serverBilling` or to a fake store whose state is in `settings`. */
export function createDevBilling(
  serverBilling: BillingService,
  settings: DevSettingsStore,
  getNow: () => Date,
): DevBilling {
  const fakeBilling = createFakeBilling(getNow);

  function selectService(): BillingService {
    const { billingService, billingOutcome, billingDelayMs, entitlement } = settings.getState();
    if (billingService === 'server') return serverBilling;
    fakeBilling.outcome = billingOutcome;
    fakeBilling.delayMs = billingDelayMs;
    fakeBilling.entitlement = entitlement;
    return fakeBilling;
  }

  return {
    getProducts: () => selectService().getProducts(),
    getEntitlement: () => selectService().getEntitlement(),
    restore: () => selectService().restore(),

    async purchase(id) {
      const entitlement = await selectService().purchase(id);
      if (entitlement) await settings.update({ entitlement });
      return entitlement;
    },

    expire() {
      fakeBilling.expire();
      return settings.update({ entitlement: fakeBilling.entitlement });
    },
  };
}
