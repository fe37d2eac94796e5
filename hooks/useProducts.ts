import { useEffect, useState } from 'react';

import type { Product } from '@/services/billing/BillingService';

import { useServices } from './useAppStore';

export interface ProductsRequest {
  status: 'loading' | 'loaded' | 'failed';
  products: Product[];
}

const LOADING: ProductsRequest = { status: 'loading', products: [] };

export function useProducts(): ProductsRequest & { retry: () => void } {
  const { billing } = useServices();
  const [request, setRequest] = useState(LOADING);

  useEffect(() => {
    if (request.status !== 'loading') return;
    billing.getProducts().then(
      (products) => setRequest({ status: 'loaded', products }),
      () => setRequest({ status: 'failed', products: [] }),
    );
  }, [billing, request.status]);

  return { ...request, retry: () => setRequest(LOADING) };
}
