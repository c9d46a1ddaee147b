import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MainScreenProps } from '@/app/navigation/routes';
import { BenefitList } from '@/components/paywall/BenefitList';
import { PaywallFooter } from '@/components/paywall/PaywallFooter';
import { PaywallHero } from '@/components/paywall/PaywallHero';
import { PlanPicker } from '@/components/paywall/PlanPicker';
import { PurchaseNotice } from '@/components/paywall/PurchaseNotice';
import { PurchaseSuccess } from '@/components/paywall/PurchaseSuccess';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { findProduct, getProductId, type Product } from '@/domain/plans';
import { findPrice } from '@/domain/storePrices';
import { useSignedInUser } from '@/hooks/useAccount';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLinks } from '@/hooks/useLinks';
import { useStorePrices } from '@/hooks/usePurchases';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

const DEFAULT_SELECTION: Omit<Product, 'id'> = { planId: 'plus', period: 'yearly' };

export function PaywallScreen({ navigation, route }: MainScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { billing } = useServices();
  const user = useSignedInUser();
  const { isSubscribed } = useEntitlement();
  const isOnline = useIsOnline();
  const { openSitePage } = useLinks();
  const { prices, retry } = useStorePrices();
  const {
    progress,
    requestedProductId,
    buyProduct,
    restorePurchases,
    retryVerification,
    resetProgress,
  } = useStore(useSession().purchaseStore);

  const currentProduct = isSubscribed ? findProduct(user.tierProductId) : undefined;
  const [selection, setSelection] = useState(currentProduct ?? DEFAULT_SELECTION);
  const productId = getProductId(selection.planId, selection.period);
  // Buying here as well would bill the user in two stores.
  const otherStoreId = isSubscribed && user.tierStore !== billing.storeId ? user.tierStore : null;

  useEffect(() => resetProgress, [resetProgress]);

  function renderNotice(): ReactElement {
    if (!isOnline) return <OfflineBanner message={t('offline')} />;
    if (otherStoreId) return <Banner tone="primary" message={t(`otherStore.${otherStoreId}`)} />;
    if (prices?.length === 0 && progress.status === 'idle') {
      return (
        <Banner
          tone="warning"
          title={t('storeUnavailable.title')}
          message={t('storeUnavailable.message')}
        >
          <Button label={t('common:retry')} variant="text" size="small" onPress={retry} />
        </Banner>
      );
    }
    return <PurchaseNotice progress={progress} onRetry={() => void retryVerification()} />;
  }

  if (progress.status === 'succeeded') {
    return (
      <Screen>
        <PurchaseSuccess
          productId={progress.productId}
          requestedProductId={requestedProductId}
          onContinue={() => navigation.goBack()}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollBody>
        <PaywallHero feature={route.params?.feature} onClose={() => navigation.goBack()} />
        <BenefitList leadingFeature={route.params?.feature} />
        <PlanPicker
          prices={isOnline ? prices : (prices ?? [])}
          selection={selection}
          currentProductId={currentProduct?.id}
          onSelect={setSelection}
        />
      </ScrollBody>
      <ActionBar>
        {renderNotice()}
        <PaywallFooter
          selection={selection}
          price={findPrice(prices ?? [], selection.planId, selection.period)}
          status={progress.status}
          isSubscribed={isSubscribed}
          isCurrentPlan={productId === currentProduct?.id}
          isDisabled={!isOnline || otherStoreId !== null}
          onBuy={() => void buyProduct(productId)}
          onRestore={() => void restorePurchases()}
          onOpenPage={openSitePage}
        />
      </ActionBar>
    </Screen>
  );
}
