import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { Button } from '@/components/ui/Button';
import { Pressable } from '@/components/ui/Pressable';
import { Column } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatCardTitle, formatSendTime, type SubmittedCard } from '@/domain/card';
import { formatDateAtTime } from '@/domain/dateFormat';
import { getTimeZoneLabel } from '@/domain/timeZones';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';

interface ScheduledCardTileProps {
  card: SubmittedCard;
  onPress: () => void;
  onCancel: () => void;
}

export function ScheduledCardTile({
  card,
  onPress,
  onCancel,
}: ScheduledCardTileProps): ReactElement {
  const { t } = useTranslation('cards');
  const { colors, isDark } = useTheme();
  const { region, timeZone } = useDeviceLocale();
  const designColors = useDesignTemplate(card.designId).data?.colors;
  const title = formatCardTitle(card, card.recipients, region);

  return (
    <Surface style={styles.tile}>
      <Pressable
        aria-label={`${title}, ${t('status.scheduled', { time: formatSendTime(card.sendAt, timeZone) })}`}
        shrinksOnPress={false}
        onPress={onPress}
        style={styles.summary}
      >
        <LinearGradient
          colors={[designColors?.[isDark ? 'envelope' : 'tint'] ?? colors.fill, colors.surface]}
          style={styles.stage}
        >
          <ItemThumbnail content={card} />
        </LinearGradient>
        <Column style={styles.text}>
          <Text variant="headline" align="center" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" color="textMuted" align="center">
            {attachShortLastWord(formatDateAtTime(card.sendAt, timeZone, 'short'))}
          </Text>
          <Text variant="caption" weight="regular" color="textMuted" align="center">
            {getTimeZoneLabel(timeZone)}
          </Text>
        </Column>
      </Pressable>
      <View style={[styles.footer, { borderColor: colors.divider }]}>
        <Button
          label={t('details.cancel')}
          hint={title}
          variant="text"
          size="small"
          onPress={onCancel}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, overflow: 'hidden' },
  summary: { flexGrow: 1 },
  stage: { paddingHorizontal: '16%', paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  text: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  footer: { borderTopWidth: 1 },
});
