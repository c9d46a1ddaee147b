import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatDateAtTime } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { planFollowUp } from '@/domain/followUp';
import type { Guest } from '@/domain/guest';
import type { Instant } from '@/domain/primitives';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useIsOnline } from '@/hooks/useIsOnline';
import { FollowUpSheet } from './FollowUpSheet';

interface FollowUpBarProps {
  event: PublishedEvent;
  guests: Guest[];
  now: Instant;
}

export function FollowUpBar({ event, guests, now }: FollowUpBarProps): ReactElement | null {
  const { t } = useTranslation('followUp');
  const { timeZone } = useDeviceLocale();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const plan = planFollowUp(guests, now);
  const pendingCount =
    plan.recipients.length + plan.recentlyContacted.length + plan.unreachable.length;
  const canReply = isAcceptingReplies(event, now);
  if (pendingCount === 0 && !isOpen) return null;

  function getHint(): string | null {
    if (!canReply) return t('deadlinePassed');
    if (plan.recipients.length > 0 || !plan.nextAvailableAt) return null;
    return t('nextTime', { time: formatDateAtTime(plan.nextAvailableAt, timeZone, 'short') });
  }

  return (
    <ActionBar>
      {getHint() !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {getHint()}
        </Text>
      )}
      <Button
        label={t('open', { count: pendingCount })}
        icon={BellRingIcon}
        variant={plan.recipients.length > 0 ? 'primary' : 'outline'}
        isDisabled={!isOnline || !canReply}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FollowUpSheet eventId={event.id} plan={plan} onClose={() => setIsOpen(false)} />}
    </ActionBar>
  );
}
