import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PaywallLinks } from '@/components/paywall/PaywallLinks';
import { PlanChooser } from '@/components/paywall/PlanChooser';
import { PlusHero } from '@/components/paywall/PlusHero';
import { SubscribedScreen } from '@/components/paywall/SubscribedScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore } from '@/hooks/useAppStore';
import { useProducts } from '@/hooks/useProducts';
import type { Product, ProductId } from '@/services/billing/BillingService';

type RequestStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'nothingToRestore'
  | 'failed';

const STATUS_MESSAGES: Partial<Record<RequestStatus, string>> = {
  restoring: 'Looking for your subscription…',
  cancelled: 'No problem. You have not been charged.',
  nothingToRestore:
    'There is no subscription to restore. If you have a Daylark account, sign in first.',
};

function getPurchaseLabel({ trialDayCount }: Product): string {
  return trialDayCount > 0 ? `Start ${trialDayCount}-day free trial` : 'Subscribe';
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const isPremium = useAppStore((state) => state.isPremium);
  const purchaseSubscription = useAppStore((state) => state.purchaseSubscription);
  const restoreSubscription = useAppStore((state) => state.restoreSubscription);
  const { status: productsStatus, products, retry: retryProducts } = useProducts();
  const [productId, setProductId] = useState<ProductId>('yearly');
  const [status, setStatus] = useState<RequestStatus>('idle');
  const [lastRequest, setLastRequest] = useState<'purchasing' | 'restoring'>('purchasing');

  if (isPremium) return <SubscribedScreen isNew={status !== 'idle'} />;

  const product = products.find(({ id }) => id === productId) ?? products[0];
  const statusMessage = STATUS_MESSAGES[status];

  async function sendRequest(request: 'purchasing' | 'restoring'): Promise<void> {
    setLastRequest(request);
    setStatus(request);
    const result =
      request === 'purchasing' && product
        ? purchaseSubscription(product.id)
        : restoreSubscription();
    setStatus(await result.catch(() => 'failed' as const));
  }

  const topBar = (
    <Row style={styles.topBar}>
      <AppText variant="title" headingLevel={1}>
        Daylark Plus
      </AppText>
      <Button label="Not now" variant="quiet" onPress={navigation.goBack} style={styles.dismiss} />
    </Row>
  );
  const footer = (
    <>
      {product && (
        <Button
          label={status === 'purchasing' ? 'One moment…' : getPurchaseLabel(product)}
          isBusy={status === 'purchasing'}
          isDisabled={status === 'restoring'}
          onPress={() => sendRequest('purchasing')}
        />
      )}
      <PaywallLinks
        isRestoreDisabled={status === 'purchasing' || status === 'restoring'}
        onRestore={() => sendRequest('restoring')}
      />
    </>
  );

  return (
    <Screen topBar={topBar} footer={footer}>
      <PlusHero />
      {product && (
        <PlanChooser products={products} selectedProduct={product} onSelect={setProductId} />
      )}
      {productsStatus === 'loading' && <LoadingIndicator message="Finding the prices" />}
      {productsStatus === 'loaded' && !product && (
        <Notice
          title="Not on sale yet"
          message="Daylark Plus cannot be bought on this phone just now. Your daily adventure is always free."
        />
      )}
      {productsStatus === 'failed' && (
        <Notice
          tone="error"
          message="The prices could not be loaded. Check your internet, then try again."
        >
          <Button label="Try again" variant="secondary" isCompact onPress={retryProducts} />
        </Notice>
      )}
      {statusMessage && <Notice isAlert message={statusMessage} />}
      {status === 'failed' && (
        <Notice
          tone="error"
          message="That did not go through, and nothing has changed here. Check your internet, then try again."
        >
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            onPress={() => sendRequest(lastRequest)}
          />
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Without room beside the title, the button moves above it and stays in the top right corner.
  topBar: { flexWrap: 'wrap-reverse', rowGap: 0 },
  dismiss: { marginLeft: 'auto' },
});
