import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';
import { useTheme } from '@/hooks/useTheme';

export function CancellationCard({ event }: { event: PublishedEvent }): ReactElement {
  const { t } = useTranslation(['dashboard', 'guests']);
  const { shadows } = useTheme();
  return (
    <Surface style={[styles.card, { boxShadow: shadows.raised }]}>
      <IconTile icon={CalendarXIcon} tone="error" size={SIZES.touchTarget} />
      <Column fill gap="xs">
        <Text variant="headline">{t('cancelled.title')}</Text>
        <Text variant="footnote" color="textMuted">
          {t('cancelled.message')}
        </Text>
        {event.cancellationNote !== '' && (
          <Text variant="subhead">{t('guests:quotedNote', { note: event.cancellationNote })}</Text>
        )}
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
});
