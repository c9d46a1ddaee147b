import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { formatZonedDate } from '@/domain/dateFormat';
import { isUndelivered } from '@/domain/delivery';
import type { PublishedEvent } from '@/domain/event';
import { isAcceptingReplies } from '@/domain/eventStatus';
import type { Guest } from '@/domain/guest';
import type { Instant } from '@/domain/primitives';

interface DashboardTilesProps {
  event: PublishedEvent;
  guests: Guest[];
  now: Instant;
  onOpenGuests: () => void;
  onOpenCard: () => void;
}

export function DashboardTiles({
  event,
  guests,
  now,
  onOpenGuests,
  onOpenCard,
}: DashboardTilesProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const undeliveredCount = guests.filter(({ delivery }) => isUndelivered(delivery)).length;

  function formatReplyWindow(): string {
    if (!isAcceptingReplies(event, now)) return t('tiles.repliesClosed');
    if (!event.rsvpDeadline) return t('tiles.repliesOpen');
    return t('tiles.replyBy', {
      date: formatZonedDate(event.rsvpDeadline, event.timeZone, 'monthDay'),
    });
  }

  return (
    <TileGrid>
      <Tile
        title={t('tiles.guests')}
        caption={
          undeliveredCount > 0
            ? t('tiles.undelivered', { count: undeliveredCount })
            : t('tiles.invited', { count: guests.length })
        }
        captionColor={undeliveredCount > 0 ? 'error' : undefined}
        icon={UsersIcon}
        tone="lilac"
        onPress={onOpenGuests}
      />
      <Tile
        title={t('tiles.invitation')}
        caption={formatReplyWindow()}
        icon={MailOpenIcon}
        tone="turquoise"
        onPress={onOpenCard}
      />
    </TileGrid>
  );
}
