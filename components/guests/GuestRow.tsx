import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CheckIcon from 'lucide-react-native/icons/check';
import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDeliveryFailure } from '@/domain/delivery';
import { needsAttention, type Guest } from '@/domain/guest';
import { formatHeadcount } from '@/domain/guestListing';
import { formatAddress, getDisplayName } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { translate } from '@/locales/i18n';
import { FailedAvatar } from './FailedAvatar';

const RSVP_BADGES = {
  yes: { tone: 'success', icon: CheckIcon },
  maybe: { tone: 'warning' },
  no: { tone: 'error' },
  pending: { tone: 'neutral' },
} as const;

interface GuestRowProps {
  guest: Guest;
  /** False for a save-the-date, whose guests are never shown as pending. */
  expectsReply?: boolean;
}

function GuestBadge({
  guest: { rsvp, delivery, openedAt },
  expectsReply = true,
}: GuestRowProps): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  if (rsvp === 'pending' && delivery.status === 'queued')
    return <Badge label={t('sending')} tone="primary" />;
  if (rsvp === 'pending' && openedAt)
    return <Badge label={t('opened')} tone="lilac" icon={MailOpenIcon} />;
  if (!expectsReply) return <Badge label={t('sent')} tone="neutral" />;
  return <Badge label={t(`common:rsvp.${rsvp}`)} {...RSVP_BADGES[rsvp]} />;
}

/** Returns what a screen reader says for a pressable `GuestRow`. */
export function describeGuest(guest: Guest, region: string | null, expectsReply = true): string {
  return [
    getDisplayName(guest, region),
    expectsReply && translate(`common:rsvp.${guest.rsvp}`),
    formatHeadcount(guest),
    guest.rsvp === 'pending' && guest.openedAt && translate('guests:opened'),
    guest.isOptedOut && translate('guests:optedOut'),
    needsAttention(guest) && formatDeliveryFailure(guest.delivery),
    guest.note,
  ]
    .filter(Boolean)
    .join(', ');
}

/** An invited guest with their reply and note, or the reason why a message did not arrive. */
export const GuestRow = memo(function GuestRow({
  guest,
  expectsReply,
}: GuestRowProps): ReactElement {
  const { t } = useTranslation('guests');
  const { region } = useDeviceLocale();
  const hasFailed = needsAttention(guest);
  return (
    <ListRow
      leading={hasFailed ? <FailedAvatar name={guest.name} /> : <Avatar name={guest.name} />}
      title={getDisplayName(guest, region)}
      subtitle={
        (!hasFailed && formatHeadcount(guest)) || (guest.name && formatAddress(guest, region))
      }
      trailing={!hasFailed && <GuestBadge guest={guest} expectsReply={expectsReply} />}
    >
      {hasFailed && (
        <Text variant="footnote" weight="semiBold" color="error">
          {formatDeliveryFailure(guest.delivery)}
        </Text>
      )}
      {guest.isOptedOut && <IconLabel icon={BellOffIcon} label={t('optedOut')} color="warning" />}
      {guest.note !== '' && <Text variant="subhead">{t('quotedNote', { note: guest.note })}</Text>}
    </ListRow>
  );
});
