import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CHANNEL_ICONS } from '@/components/guests/channelIcons';
import { TintGradient } from '@/components/ui/Gradients';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { CHANNELS, type Channel } from '@/domain/contactChannels';

export function ChannelCounts({ counts }: { counts: Record<Channel, number> }): ReactElement {
  const { t } = useTranslation('send');
  return (
    <Row gap="sm">
      {CHANNELS.map((channel) => (
        <TintGradient
          key={channel}
          accessible
          accessibilityLabel={`${counts[channel]} ${t(`channels.${channel}`)}`}
          tone={CHANNEL_ICONS[channel].tone}
          style={styles.tile}
        >
          <IconTile {...CHANNEL_ICONS[channel]} background="surface" size={SIZES.touchTarget} />
          <Column fill>
            <Text variant="title2">{counts[channel]}</Text>
            <Text variant="footnote" color="textMuted">
              {t(`channels.${channel}`)}
            </Text>
          </Column>
        </TintGradient>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
