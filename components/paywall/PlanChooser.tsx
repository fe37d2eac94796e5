import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Layout';
import { shiftDate } from '@/domain/dates';
import { formatDayMonth } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import type { Product, ProductId } from '@/services/billing/BillingService';

interface Props {
  products: readonly Product[];
  selectedProduct: Product;
  onSelect: (id: ProductId) => void;
}

const PLAN_NAMES: Record<ProductId, string> = { yearly: 'Yearly', monthly: 'Monthly' };
const PLAN_PERIODS: Record<ProductId, string> = { yearly: 'a year', monthly: 'a month' };

function formatPrice({ id, localPrice }: Product): string {
  return `${localPrice} ${PLAN_PERIODS[id]}`;
}

/** The plans, and the terms that the stores require beside the purchase button. */
export function PlanChooser({ products, selectedProduct, onSelect }: Props): ReactElement {
  const today = useAppStore((state) => state.today);
  const { trialDayCount } = selectedProduct;
  const trialTerms =
    trialDayCount > 0 ? `Free until ${formatDayMonth(shiftDate(today, trialDayCount))}, then ` : '';

  return (
    <Column gap="xs">
      <ChoiceGroup
        label="Plan"
        choices={products.map((product) => ({
          value: product.id,
          label: formatPrice(product),
          description: PLAN_NAMES[product.id],
        }))}
        value={selectedProduct.id}
        onChange={onSelect}
        minColumnWidth={170}
      />
      <AppText variant="secondary">
        {trialTerms}
        {formatPrice(selectedProduct)}. Renews until you cancel in your app store. Your daily
        adventure is always free.
      </AppText>
    </Column>
  );
}
