import type { Entitlement } from '@/domain/entitlement';

export type ProductId = 'monthly' | 'yearly';

export interface Product {
  id: ProductId;
  /** The amount billed each period, formatted in the store's currency. */
  localPrice: string;
  /** 0 if the user is not eligible for a trial. */
  trialDayCount: number;
}

/** Every method rejects when the store or server cannot answer. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Resolves to `null` if the user cancels. */
  purchase(id: ProductId): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
