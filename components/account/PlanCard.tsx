import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Wren } from '@/components/brand/Wren';
import { HeroGradient } from '@/components/ui/Gradients';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { formatZonedDate } from '@/domain/dateFormat';
import { getEntitlement, getUsageResetTime } from '@/domain/entitlement';
import type { Instant } from '@/domain/primitives';
import type { User } from '@/domain/user';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

export function PlanCard({ user, now }: { user: User; now: Instant }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { timeZone } = useDeviceLocale();
  const { isSubscribed, planId, recipientLimit, remainingRecipientCount } = getEntitlement(
    user,
    now,
  );
  const expiry = isSubscribed ? (user.tierRenewal ?? 'ends') : 'lapsed';

  return (
    <HeroGradient style={styles.card}>
      <Row gap="sm">
        <Column fill gap="xs">
          <Text variant="overline" color="heroAccent">
            {t('plan.overline')}
          </Text>
          <Text variant="title2" color="onHero">
            {t(`common:plans.${planId}`)}
          </Text>
          <Text variant="footnote" color="onHero">
            {user.tierExpiresAt
              ? t(`plan.${expiry}`, {
                  date: formatZonedDate(user.tierExpiresAt, timeZone, 'shortWithYear'),
                })
              : t('plan.free')}
          </Text>
        </Column>
        <Wren width={84} />
      </Row>
      <Column gap="sm">
        <SegmentBar
          segments={[
            { color: 'heroAccent', count: remainingRecipientCount },
            { color: 'heroFill', count: recipientLimit - remainingRecipientCount },
          ]}
        />
        <Row style={styles.usage}>
          <Text variant="footnote" color="onHero">
            {t('plan.remaining', { remainingRecipientCount, recipientLimit })}
          </Text>
          <Text variant="footnote" color="onHero">
            {t('plan.resets', { date: formatZonedDate(getUsageResetTime(now), 'UTC', 'monthDay') })}
          </Text>
        </Row>
      </Column>
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.lg },
  usage: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
