import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { PLAN_LIMITS, type BillingPeriod, type PaidPlanId } from '@/domain/plans';
import { formatMonthlyEquivalent, type StorePrice } from '@/domain/storePrices';
import { useTheme } from '@/hooks/useTheme';

interface PriceProps {
  period: BillingPeriod;
  /** Undefined while loading, and null if the store has none. */
  price: StorePrice | null | undefined;
}

interface PlanRowProps extends PriceProps {
  planId: PaidPlanId;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

/** The stores require the billed amount to be the most prominent price. */
function Price({ period, price }: PriceProps): ReactElement | null {
  const { t } = useTranslation('paywall');
  if (price === null) return null;
  if (price === undefined)
    return (
      <Skeleton>
        <SkeletonBlock width={88} height={20} />
      </Skeleton>
    );
  return (
    <Column style={styles.price}>
      <Text variant="title3" align="right">
        {price.displayPrice} <Text variant="footnote">{t(`perPeriod.${period}`)}</Text>
      </Text>
      {period === 'yearly' && (
        <Text variant="caption" color="textMuted" align="right">
          {t('monthlyEquivalent', { price: formatMonthlyEquivalent(price) })}
        </Text>
      )}
    </Column>
  );
}

export function PlanRow({
  planId,
  period,
  price,
  isSelected,
  isCurrent,
  onPress,
}: PlanRowProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { colors } = useTheme();
  const name = t(`common:plans.${planId}`);
  const { recipientsPerMonth, coHostsPerEvent } = PLAN_LIMITS[planId];
  const allowances = [
    t('allowance', { count: recipientsPerMonth }),
    t('coHostAllowance', { count: coHostsPerEvent }),
  ];
  const spokenPrice = price && t(`price.${period}`, { price: price.displayPrice });

  return (
    <Pressable
      role="radio"
      aria-label={[name, spokenPrice, ...allowances, isCurrent && t('current')]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Surface
        style={[
          styles.row,
          isSelected && {
            borderColor: colors.primary,
            boxShadow: `inset 0 0 0 1px ${colors.primary}`,
          },
        ]}
      >
        <CheckMark isChecked={isSelected} />
        <Column fill>
          <Row gap="sm" style={styles.name}>
            <Text variant="headline">{name}</Text>
            {isCurrent && <Badge label={t('current')} tone="success" />}
          </Row>
          <Text variant="footnote" color="textMuted">
            {allowances.join('\n')}
          </Text>
        </Column>
        <Price period={period} price={price} />
      </Surface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 68,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  name: { flexWrap: 'wrap', rowGap: 0 },
  price: { maxWidth: '48%' },
});
