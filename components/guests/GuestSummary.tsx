import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import ReplyIcon from 'lucide-react-native/icons/reply';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { Column } from '@/components/ui/Stack';
import { formatDateAtTime } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatAddress } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { CHANNEL_ICONS } from './channelIcons';
import { GuestRow } from './GuestRow';

const HISTORY_ICONS = { lastSentAt: SendIcon, openedAt: MailOpenIcon, respondedAt: ReplyIcon };
const HISTORY_FIELDS = ['lastSentAt', 'openedAt', 'respondedAt'] as const;

/** A guest's reply, address and history. */
export function GuestSummary({
  event,
  guest,
}: {
  event: PublishedEvent;
  guest: Guest;
}): ReactElement {
  const { t } = useTranslation('guests');
  const { region, timeZone } = useDeviceLocale();
  return (
    <ListGroup hasLeading={false}>
      <GuestRow guest={guest} expectsReply={event.kind === 'invitation'} />
      <Column gap="sm" style={styles.history}>
        <IconLabel icon={CHANNEL_ICONS[guest.channel].icon} label={formatAddress(guest, region)} />
        {HISTORY_FIELDS.map(
          (field) =>
            guest[field] !== null && (
              <IconLabel
                key={field}
                icon={HISTORY_ICONS[field]}
                label={t(`details.history.${field}`, {
                  time: formatDateAtTime(guest[field], timeZone, 'short'),
                })}
              />
            ),
        )}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ history: { padding: 14 } });
