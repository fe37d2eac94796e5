import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';
import type { BillingService } from '@/services/billing/BillingService';

const TRIAL_DAY_COUNT = 7;

export type BillingOutcome = 'success' | 'cancelled' | 'error' | 'noProducts';

export interface FakeBilling extends BillingService {
  outcome: BillingOutcome;
  delayMs: number;
  /** What the store holds. Once it is not the free entitlement, the trial has been used. */
  entitlement: Entitlement;
  expire(): void;
}

export function createFakeBilling(getNow: () => Date): FakeBilling {
  const isTrialEligible = (): boolean => fake.entitlement.expiresAt === null;

  async function simulateRequest(): Promise<void> {
    if (fake.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
    if (fake.outcome === 'error') throw new Error('Simulated billing failure: outcome is "error"');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateRequest();
    return fake.entitlement;
  }

  const fake: FakeBilling = {
    outcome: 'success',
    delayMs: 0,
    entitlement: FREE_ENTITLEMENT,
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      await simulateRequest();
      if (fake.outcome === 'noProducts') return [];
      const trialDayCount = isTrialEligible() ? TRIAL_DAY_COUNT : 0;
      return [
        { id: 'yearly', localPrice: '$29.99', trialDayCount },
        { id: 'monthly', localPrice: '$3.99', trialDayCount },
      ];
    },

    async purchase(id) {
      await simulateRequest();
      if (fake.outcome === 'cancelled') return null;
      const inTrial = isTrialEligible();
      const expiresAt = inTrial
        ? addDays(getNow(), TRIAL_DAY_COUNT)
        : addMonths(getNow(), id === 'yearly' ? 12 : 1);
      fake.entitlement = {
        ...FREE_ENTITLEMENT,
        premium: true,
        inTrial,
        expiresAt: expiresAt.toISOString(),
      };
      return fake.entitlement;
    },

    expire() {
      fake.entitlement = { ...FREE_ENTITLEMENT, expiresAt: getNow().toISOString() };
    },
  };
  return fake;
}
