import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { isUndelivered } from '@/domain/delivery';
import type { Guest } from '@/domain/guest';
import { formatHeadcount } from '@/domain/guestListing';
import { formatAddress, getDisplayName } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';

const RSVP_BADGES = {
  yes: { tone: 'success', icon: CheckIcon },
  maybe: { tone: 'warning' },
  no: { tone: 'error' },
  pending: { tone: 'neutral' },
} as const;

function GuestStatus({ guest: { rsvp, delivery } }: { guest: Guest }): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  if (rsvp === 'pending' && isUndelivered(delivery))
    return <Icon icon={CircleAlertIcon} color="error" />;
  if (rsvp === 'pending' && delivery.status === 'queued')
    return <Badge label={t('sending')} tone="primary" />;
  return <Badge label={t(`common:rsvp.${rsvp}`)} {...RSVP_BADGES[rsvp]} />;
}

/** An invited guest with their reply and note, or the reason why the invitation did not arrive. */
export const GuestRow = memo(function GuestRow({ guest }: { guest: Guest }): ReactElement {
  const { t } = useTranslation('guests');
  const { colors } = useTheme();
  const { region } = useDeviceLocale();
  const failureReason = isUndelivered(guest.delivery) ? guest.delivery.failureReason : null;

  return (
    <View accessible style={failureReason && { backgroundColor: colors.errorTint }}>
      <ListRow
        leading={<Avatar name={guest.name} />}
        title={getDisplayName(guest, region)}
        subtitle={formatHeadcount(guest) || (guest.name && formatAddress(guest, region))}
        trailing={<GuestStatus guest={guest} />}
      >
        {failureReason && (
          <Text variant="footnote" weight="semiBold" color="error">
            {t(`failures.${failureReason}`)}
          </Text>
        )}
        {guest.note !== '' && (
          <Text variant="subhead">{t('quotedNote', { note: guest.note })}</Text>
        )}
      </ListRow>
    </View>
  );
});
