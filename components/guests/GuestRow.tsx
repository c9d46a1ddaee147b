import BellOffIcon from 'lucide-react-native/icons/bell-off';
import CheckIcon from 'lucide-react-native/icons/check';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';
import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UsersIcon from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { EMPTY_ANSWERS } from '@/domain/answers';
import { formatDeliveryFailure } from '@/domain/delivery';
import { isUninvited, needsAttention, type Guest } from '@/domain/guest';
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

function GuestBadge({ guest, expectsReply = true }: GuestRowProps): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  const { rsvp, delivery, openedAt } = guest;
  if (isUninvited(guest)) return <Badge label={t('uninvited')} tone="orange" />;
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
    guest.answers.childNames,
    guest.answers.allergies &&
      translate('replies:answers.allergyLabel', { allergies: guest.answers.allergies }),
    guest.isHostEntered && translate('replies:record.enteredByHost'),
    isUninvited(guest) && translate('guests:uninvited'),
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
  const { t } = useTranslation(['guests', 'replies']);
  const { region } = useDeviceLocale();
  const hasFailed = needsAttention(guest);
  const { childNames, allergies } = guest.rsvp === 'no' ? EMPTY_ANSWERS : guest.answers;
  const headcountSummary = [formatHeadcount(guest), childNames].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={hasFailed ? <FailedAvatar name={guest.name} /> : <Avatar name={guest.name} />}
      title={getDisplayName(guest, region)}
      subtitle={(!hasFailed && headcountSummary) || (guest.name && formatAddress(guest, region))}
      trailing={!hasFailed && <GuestBadge guest={guest} expectsReply={expectsReply} />}
    >
      {hasFailed && (
        <Text variant="footnote" weight="semiBold" color="error">
          {formatDeliveryFailure(guest.delivery)}
        </Text>
      )}
      {!!allergies && <IconLabel icon={TriangleAlertIcon} label={allergies} color="error" />}
      {guest.isHostEntered && (
        <IconLabel icon={ClipboardPenIcon} label={t('replies:record.enteredByHost')} />
      )}
      {guest.duplicateMarks.length > 0 && (
        <IconLabel
          icon={UsersIcon}
          label={t('replies:duplicate.counted', { count: guest.duplicateMarks.length })}
        />
      )}
      {guest.isOptedOut && <IconLabel icon={BellOffIcon} label={t('optedOut')} color="warning" />}
      {guest.note !== '' && <Text variant="subhead">{t('quotedNote', { note: guest.note })}</Text>}
    </ListRow>
  );
});
