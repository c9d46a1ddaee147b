import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Guest } from '@/domain/guest';
import { useTheme } from '@/hooks/useTheme';

/** A save-the-date has no replies, so its dashboard counts the guests who have opened it. */
export function OpenedCard({ guests }: { guests: Guest[] | undefined }): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'saveTheDate' });
  const { shadows } = useTheme();
  const count = guests?.length ?? 0;
  const openedCount = guests?.filter(({ openedAt }) => openedAt).length ?? 0;

  return (
    <Surface accessible style={[styles.card, { boxShadow: shadows.raised }]}>
      <Row gap="sm" style={styles.heading}>
        <Row style={styles.total}>
          <Text variant="display">{guests ? openedCount : '–'}</Text>
          {guests && (
            <Text weight="medium" color="textMuted">
              {t('opened', { count })}
            </Text>
          )}
        </Row>
        <Badge label={t('label')} tone="orange" icon={CalendarHeartIcon} />
      </Row>
      <SegmentBar
        segments={[
          { color: 'primary', count: openedCount },
          { color: 'rsvpPending', count: count - openedCount },
        ]}
      />
      <Text variant="footnote" color="textMuted">
        {t('noReplies')}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  total: { alignItems: 'baseline', gap: 6 },
});
