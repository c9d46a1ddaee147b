import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { formatDate } from '@/domain/dateFormat';
import { toLocalDateTime, type LocalTime } from '@/domain/localDateTime';
import { getFirstName } from '@/domain/personNames';
import type { Instant } from '@/domain/primitives';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

interface GreetingProps {
  displayName: string;
  now: Instant;
  isNewUser: boolean;
  onPressAvatar: () => void;
}

function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function Greeting({
  displayName,
  now,
  isNewUser,
  onPressAvatar,
}: GreetingProps): ReactElement {
  const { t } = useTranslation('events');
  const { date, time } = toLocalDateTime(now, useDeviceLocale().timeZone);
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="footnote" weight="medium" color="textMuted">
          {formatDate(date, 'long')}
        </Text>
        <Text role="heading" variant="title1" numberOfLines={2}>
          {t(`greeting.${isNewUser ? 'welcome' : getDayPeriod(time)}`, {
            name: getFirstName(displayName),
          })}
        </Text>
      </Column>
      <Pressable aria-label={t('openAccount')} onPress={onPressAvatar}>
        <Avatar name={displayName} size={SIZES.touchTarget} tone="turquoise" />
      </Pressable>
    </Row>
  );
}
