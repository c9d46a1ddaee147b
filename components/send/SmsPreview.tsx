import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardArtwork } from '@/components/designs/CardArtwork';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { createInvitationMessage, formatMessageSms } from '@/domain/eventMessage';
import { useTheme } from '@/hooks/useTheme';
import type { PreviewProps } from './EmailPreview';

export function SmsPreview({ content, template }: PreviewProps): ReactElement {
  const { t } = useTranslation(['send', 'guestPage']);
  const { colors } = useTheme();
  const linkTitle = t(`guestPage:linkPreview.${content.kind}`);

  return (
    <Surface style={styles.thread}>
      <View style={[styles.bubble, { backgroundColor: colors.fill }]}>
        <Text variant="subhead">{formatMessageSms(content, createInvitationMessage(content))}</Text>
      </View>
      {template && (
        <Row gap="lg" style={[styles.bubble, { backgroundColor: template.colors.tint }]}>
          <View style={styles.card}>
            <CardArtwork template={template} text={{ title: linkTitle }} shadow="thumbnail" />
          </View>
          <Column fill gap="xs">
            <Text variant="headline" style={{ color: template.colors.envelope }}>
              {linkTitle}
            </Text>
            <Text variant="footnote" style={{ color: template.colors.envelope }}>
              {t('preview.personalLink')}
            </Text>
          </Column>
        </Row>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.lg },
  bubble: { width: '90%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.md },
  card: { width: 76 },
});
