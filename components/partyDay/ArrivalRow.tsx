import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatTime } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatHeadcount } from '@/domain/guestListing';
import { toLocalDateTime } from '@/domain/localDateTime';
import { getFamilyName } from '@/domain/partyDay';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { CallButton } from './CallButton';

interface ArrivalRowProps {
  event: PublishedEvent;
  guest: Guest;
  onToggle: (guest: Guest) => void;
}

export function ArrivalRow({ event, guest, onToggle }: ArrivalRowProps): ReactElement {
  const { t } = useTranslation(['partyDay', 'replies', 'common']);
  const { region } = useDeviceLocale();
  const {
    answers: { childNames, allergies, supervision },
    arrivedAt,
  } = guest;
  const name = getFamilyName(guest, region);
  const description = [
    childNames && guest.name,
    arrivedAt
      ? t('arrived', { time: formatTime(toLocalDateTime(arrivedAt, event.timeZone).time) })
      : formatHeadcount(guest),
    !arrivedAt && guest.rsvp === 'maybe' && t('common:rsvp.maybe'),
    supervision === 'dropOff' && t('replies:supervision.dropOff'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Row style={styles.row}>
      <Pressable
        role="checkbox"
        aria-label={[
          name,
          description,
          allergies && t('replies:answers.allergyLabel', { allergies }),
        ]
          .filter(Boolean)
          .join(', ')}
        aria-checked={arrivedAt !== null}
        shrinksOnPress={false}
        onPress={() => onToggle(guest)}
        style={styles.summary}
      >
        <ListRow
          leading={<CheckMark isChecked={arrivedAt !== null} color="success" />}
          title={name}
        >
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
          {!!allergies && <IconLabel icon={TriangleAlertIcon} label={allergies} color="error" />}
          {allergies === null && event.replyOptions.asksAllergies && (
            <Text variant="footnote" color="warning">
              {t('unansweredShort')}
            </Text>
          )}
        </ListRow>
      </Pressable>
      <CallButton guest={guest} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.md }, summary: { flex: 1 } });
