import RadioIcon from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RsvpSummaryView } from '@/components/events/RsvpSummaryView';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { formatHeadcount } from '@/domain/guestListing';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import { useTheme } from '@/hooks/useTheme';

interface AttendanceCardProps {
  summary: RsvpSummary | undefined;
  isLive: boolean;
}

export function AttendanceCard({ summary, isLive }: AttendanceCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { colors, shadows } = useTheme();
  const maybeHeadcount =
    summary && formatHeadcount({ adults: summary.maybeAdults, kids: summary.maybeKids });

  return (
    <Column
      gap="sm"
      style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.raised }]}
    >
      <Row gap="sm">
        <Row fill style={styles.totals}>
          {(['adults', 'kids'] as const).map((group) => {
            const count = summary?.[group] ?? '–';
            const unit = t(`units.${group}`, { count: summary?.[group] ?? 0 });
            return (
              <Row key={group} accessible aria-label={`${count} ${unit}`} style={styles.total}>
                <Text variant="display">{count}</Text>
                <Text weight="medium" color="textMuted">
                  {unit}
                </Text>
              </Row>
            );
          })}
        </Row>
        {isLive && (
          <IconLabel icon={RadioIcon} label={t('live')} color="success" variant="caption" />
        )}
      </Row>
      <RsvpSummaryView summary={summary} />
      {!!maybeHeadcount && (
        <Text variant="caption" color="textMuted">
          {t('maybeHeadcount', { headcount: maybeHeadcount })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  totals: { flexWrap: 'wrap', columnGap: SPACING.lg },
  total: { alignItems: 'baseline', gap: 6 },
});
