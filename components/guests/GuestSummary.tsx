import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import ReplyIcon from 'lucide-react-native/icons/reply';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListGroup } from '@/components/ui/ListGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listAnswerLines } from '@/domain/answers';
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
  const { t } = useTranslation(['guests', 'replies']);
  const { region, timeZone } = useDeviceLocale();
  const isExpected = guest.rsvp === 'yes' || guest.rsvp === 'maybe';
  const answerLines = isExpected ? listAnswerLines(guest.answers, event.replyOptions, region) : [];

  return (
    <ListGroup hasLeading={false}>
      <GuestRow guest={guest} expectsReply={event.kind === 'invitation'} />
      {answerLines.length > 0 && (
        <Column gap="sm" style={styles.section}>
          {answerLines.map(({ label, value }, index) => (
            <View key={index} accessible>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text
                color={value === null ? 'textMuted' : 'text'}
                weight={value === null ? 'regular' : 'medium'}
              >
                {value ?? t('replies:answers.unanswered')}
              </Text>
            </View>
          ))}
        </Column>
      )}
      <Column gap="sm" style={styles.section}>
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

const styles = StyleSheet.create({ section: { padding: 14 } });
