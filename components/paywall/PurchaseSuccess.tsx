import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { findProduct } from '@/domain/plans';
import { useServices } from '@/hooks/useServices';
import { BenefitList } from './BenefitList';

interface PurchaseSuccessProps {
  productId: string;
  /** It differs from `productId` when the store makes the change at the next renewal. */
  requestedProductId: string | null;
  onContinue: () => void;
}

export function PurchaseSuccess({
  productId,
  requestedProductId,
  onContinue,
}: PurchaseSuccessProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { system } = useServices();
  const isDeferred = requestedProductId !== null && requestedProductId !== productId;
  useEffect(() => system.playSuccessHaptic(), [system]);

  return (
    <>
      <WrenMessage
        title={t('success.title', {
          plan: t(`common:plans.${findProduct(productId)?.planId ?? 'plus'}`),
        })}
        message={t(isDeferred ? 'success.deferred' : 'success.message')}
      >
        <BenefitList />
      </WrenMessage>
      <ActionBar>
        <Button label={t('success.continue')} onPress={onContinue} />
      </ActionBar>
    </>
  );
}
