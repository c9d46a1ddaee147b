import { LinearGradient } from 'expo-linear-gradient';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ReplyIcon from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { AppIcon } from '@/components/brand/Wren';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { EventTitle } from '@/components/events/EventTitle';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { QR_CODE_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatStart, formatZonedDate } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import { useTheme } from '@/hooks/useTheme';

const QR_CODE_SIZE = 250;

interface QrTicketProps {
  event: PublishedEvent;
  link: NonNullable<PublishedEvent['shareLink']>;
  onQrCodeRef: (svg: Svg | null) => void;
}

/** The invitation above the QR code of its link. */
export function QrTicket({ event, link, onQrCodeRef }: QrTicketProps): ReactElement {
  const { t } = useTranslation('share');
  const { colors } = useTheme();

  return (
    <Surface style={styles.ticket}>
      <LinearGradient
        colors={[colors.orangeTint, colors.surface]}
        start={[0.3, 0]}
        end={[1.4, 1.4]}
        style={styles.summary}
      >
        <View style={styles.card}>
          <ItemThumbnail content={event} />
        </View>
        <Column fill gap="xs">
          <Text variant="overline" color="primary">
            {t('overline')}
          </Text>
          <EventTitle title={event.title} numberOfLines={3} />
          <IconLabel
            icon={CalendarIcon}
            label={attachShortLastWord(formatStart(event, 'short'))}
            variant="subhead"
          />
          {event.rsvpDeadline !== null && (
            <IconLabel
              icon={ReplyIcon}
              label={t('replyBy', {
                date: formatZonedDate(event.rsvpDeadline, event.timeZone, 'short'),
              })}
              variant="subhead"
            />
          )}
        </Column>
      </LinearGradient>
      <Column style={styles.code}>
        <View
          accessible
          role="img"
          aria-label={t('qrCode')}
          style={[styles.frame, !link.isOpen && styles.closed]}
        >
          <QRCode
            value={link.url}
            size={QR_CODE_SIZE}
            quietZone={SPACING.lg}
            color={QR_CODE_COLORS.dark}
            backgroundColor={QR_CODE_COLORS.light}
            getRef={onQrCodeRef}
          />
          <View style={styles.logo}>
            <AppIcon size={30} />
          </View>
        </View>
        <Text variant="headline">{t(link.isOpen ? 'scan' : 'closed')}</Text>
        {link.isOpen && (
          <Text variant="footnote" color="textMuted">
            {t('noAccount')}
          </Text>
        )}
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  ticket: { flexGrow: 1, borderRadius: RADII.lg, overflow: 'hidden' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  card: { width: '30%', transform: [{ rotate: '-4deg' }] },
  code: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  logo: {
    position: 'absolute',
    padding: 3,
    borderRadius: 9,
    backgroundColor: QR_CODE_COLORS.light,
  },
  closed: { opacity: 0.15 },
});
