import { LinearGradient } from 'expo-linear-gradient';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EventTitle } from '@/components/events/EventTitle';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, RADII, SPACING } from '@/constants/layout';
import { formatSchedule } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import { countDaysUntilStart, getCurrentStatus } from '@/domain/eventStatus';
import type { Instant } from '@/domain/primitives';
import { useTheme } from '@/hooks/useTheme';

/** How far the content after the cover extends over it. */
const OVERLAP = 46;
/** In a narrower window, two buttons do not fit beside the card. */
const MIN_WIDE_LAYOUT_WIDTH = 390;

/** Stays above the scrolling cover and continues its colour under the status bar. */
export function DashboardToolbar({
  onExit,
  children,
}: {
  onExit: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      style={[
        styles.toolbar,
        { backgroundColor: colors.heroStart, paddingTop: insets.top + SPACING.sm },
      ]}
    >
      <IconButton label={t('back')} icon={ChevronLeftIcon} variant="hero" onPress={onExit} />
      <Row gap="sm">{children}</Row>
    </Row>
  );
}

export function CoverButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactElement {
  return <Button {...props} variant="hero" size="small" style={styles.button} />;
}

interface DashboardCoverProps {
  event: PublishedEvent;
  now: Instant;
  card: ReactNode;
  onEnlargeCard: () => void;
  /** `CoverButton` elements. */
  children: ReactNode;
}

export function DashboardCover({
  event,
  now,
  card,
  onEnlargeCard,
  children,
}: DashboardCoverProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { colors } = useTheme();
  const status = getCurrentStatus(event, now);
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const buttons = <Row style={styles.buttons}>{children}</Row>;

  return (
    <View style={styles.cover}>
      <View style={[styles.overscroll, { backgroundColor: colors.heroStart }]} />
      <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.gradient}>
        <Confetti arrangement="trailingEdge" />
        <Row gap="xl">
          <View style={styles.card}>
            <Pressable aria-label={t('common:enlargeCard')} onPress={onEnlargeCard}>
              {card}
            </Pressable>
          </View>
          <Column fill gap="xs">
            <Text variant="overline" color="heroAccent">
              {status === 'sent'
                ? t('daysToGo', { count: countDaysUntilStart(event, now) })
                : t(`status.${status}`)}
            </Text>
            <EventTitle role="heading" title={event.title} color="onHero" style={styles.title} />
            <IconLabel
              icon={CalendarIcon}
              label={attachShortLastWord(formatSchedule(event, 'short'))}
              color="onHero"
              variant="subhead"
            />
            {event.location !== '' && (
              <IconLabel
                icon={MapPinIcon}
                label={event.location}
                color="onHero"
                variant="subhead"
              />
            )}
            {isWide && buttons}
          </Column>
        </Row>
        {!isWide && buttons}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: 10, borderRadius: RADII.full },
  toolbar: {
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  cover: { marginBottom: -OVERLAP },
  overscroll: { position: 'absolute', bottom: '100%', width: '100%', height: 600 },
  gradient: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: OVERLAP + SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
  card: { width: '33%', transform: [{ rotate: '-3deg' }] },
  title: { marginBottom: SPACING.xs },
});
