import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Product } from '@/domain/plans';
import type { SitePage } from '@/domain/sitePages';
import type { StorePrice } from '@/domain/storePrices';
import type { PurchaseProgress } from '@/stores/purchaseStore';

interface PaywallFooterProps {
  selection: Omit<Product, 'id'>;
  price: StorePrice | undefined;
  status: PurchaseProgress['status'];
  isSubscribed: boolean;
  isCurrentPlan: boolean;
  isDisabled: boolean;
  onBuy: () => void;
  onRestore: () => void;
  onOpenPage: (page: SitePage) => void;
}

export function PaywallFooter({
  selection: { planId, period },
  price,
  status,
  isSubscribed,
  isCurrentPlan,
  isDisabled,
  onBuy,
  onRestore,
  onOpenPage,
}: PaywallFooterProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const plan = t(`common:plans.${planId}`);
  const buyLabel = price
    ? t('buyForPrice', { plan, price: t(`price.${period}`, { price: price.displayPrice }) })
    : t('buy', { plan });
  const isBuying = status === 'purchasing' || status === 'verifying';

  return (
    <>
      <Button
        label={isCurrentPlan ? t('currentPlan') : buyLabel}
        isDisabled={
          !isBuying &&
          (isDisabled || isCurrentPlan || !price || status === 'restoring' || status === 'pending')
        }
        isLoading={isBuying}
        onPress={onBuy}
      />
      <Text variant="caption" weight="regular" color="textMuted" align="center">
        {t(`renewalTerms.${isSubscribed ? 'change' : period}`)}
      </Text>
      <Row style={styles.links}>
        <Button
          label={t('restore')}
          variant="text"
          size="small"
          isDisabled={isDisabled || isBuying}
          isLoading={status === 'restoring'}
          onPress={onRestore}
        />
        <Button
          label={t('terms')}
          variant="text"
          size="small"
          onPress={() => onOpenPage('terms')}
        />
        <Button
          label={t('privacy')}
          variant="text"
          size="small"
          onPress={() => onOpenPage('privacy')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
});
