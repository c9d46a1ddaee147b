import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';
import { RSVP_STATUSES, type RsvpStatus } from '@/domain/rsvp';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import { useTheme } from '@/hooks/useTheme';
import { translate } from '@/locales/i18n';

const STATUS_COLORS: Record<RsvpStatus, ColorName> = {
  yes: 'rsvpYes',
  maybe: 'rsvpMaybe',
  no: 'rsvpNo',
  pending: 'rsvpPending',
};

interface RsvpSummaryProps {
  /** Undefined until it has loaded. */
  summary: RsvpSummary | undefined;
}

/** Returns "14 Yes", "2 Maybe", "3 No" and "5 Pending". */
function formatStatusCounts(summary: RsvpSummary | undefined): string[] {
  return summary
    ? RSVP_STATUSES.map((status) => `${summary[status]} ${translate(`common:rsvp.${status}`)}`)
    : [];
}

/** Returns what a screen reader says of an event's replies. */
export function describeSummary(
  { kind }: PublishedEvent,
  summary: RsvpSummary | undefined,
): string[] {
  return kind === 'saveTheDate'
    ? [translate('dashboard:saveTheDate.label')]
    : formatStatusCounts(summary);
}

export function SaveTheDateSummary({ summary }: RsvpSummaryProps): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'saveTheDate' });
  return (
    <Row style={styles.legend}>
      <Badge label={t('label')} tone="orange" icon={CalendarHeartIcon} />
      {summary && (
        <Text variant="footnote" color="textMuted">
          {t('sentTo', { count: summary.pending })}
        </Text>
      )}
    </Row>
  );
}

function RsvpBar({ summary, height }: RsvpSummaryProps & { height: number }): ReactElement {
  if (!summary) return <SkeletonBlock height={height} />;
  return (
    <SegmentBar
      height={height}
      segments={RSVP_STATUSES.map((status) => ({
        color: STATUS_COLORS[status],
        count: summary[status],
      }))}
    />
  );
}

export function RsvpSummaryView({ summary }: RsvpSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <RsvpBar summary={summary} height={8} />
      <Row style={styles.legend}>
        {RSVP_STATUSES.map((status) => (
          <Row key={status} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[STATUS_COLORS[status]] }]} />
            <Text variant="footnote" color="textMuted">
              <Span color="text" weight="semiBold">
                {summary?.[status] ?? '–'}
              </Span>{' '}
              {t(`rsvp.${status}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

export function CompactRsvpSummary({ summary }: RsvpSummaryProps): ReactElement {
  const [yesCount, ...otherCounts] = formatStatusCounts(summary);
  return (
    <Column style={styles.compact}>
      <RsvpBar summary={summary} height={6} />
      <Text variant="footnote" color="textMuted">
        <Span color="text" weight="semiBold">
          {yesCount}
        </Span>
        {otherCounts.map((count) => ` · ${count.replace(' ', '\u00a0')}`)}{' '}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xs },
  legendItem: { gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  compact: { gap: 6 },
});
