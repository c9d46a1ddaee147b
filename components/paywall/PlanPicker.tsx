import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { getProductId, PAID_PLAN_IDS, type Product } from '@/domain/plans';
import { findPrice, getYearlySavingPercent, type StorePrice } from '@/domain/storePrices';
import { PlanRow } from './PlanRow';

interface PlanPickerProps {
  /** Undefined while loading. */
  prices: StorePrice[] | undefined;
  selection: Omit<Product, 'id'>;
  currentProductId: string | undefined;
  onSelect: (selection: Omit<Product, 'id'>) => void;
}

export function PlanPicker({
  prices,
  selection,
  currentProductId,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { period } = selection;
  const percent = getYearlySavingPercent(prices ?? [], selection.planId);

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'monthly', label: t('periods.monthly') },
          {
            value: 'yearly',
            label: percent > 0 ? t('periods.yearlyWithSaving', { percent }) : t('periods.yearly'),
          },
        ]}
        value={period}
        onChange={(newPeriod) => onSelect({ planId: selection.planId, period: newPeriod })}
      />
      <Column role="radiogroup" gap="sm">
        {PAID_PLAN_IDS.map((planId) => (
          <PlanRow
            key={planId}
            planId={planId}
            period={period}
            price={prices && (findPrice(prices, planId, period) ?? null)}
            isSelected={planId === selection.planId}
            isCurrent={getProductId(planId, period) === currentProductId}
            onPress={() => onSelect({ planId, period })}
          />
        ))}
      </Column>
    </>
  );
}
