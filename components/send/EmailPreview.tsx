import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/brand/Wren';
import { EnvelopeScene } from '@/components/designs/EnvelopeScene';
import { ItemCard } from '@/components/designs/ItemCard';
import { attachShortLastWord } from '@/components/ui/attachShortLastWord';
import { Column, Row } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { DesignTemplate } from '@/domain/design';
import {
  createInvitationMessage,
  formatMessageSubject,
  formatSenderName,
} from '@/domain/eventMessage';
import type { SendableContent } from '@/domain/eventValidation';

export interface PreviewProps {
  content: SendableContent;
  template: DesignTemplate | undefined;
}

export function EmailPreview({ content, template }: PreviewProps): ReactElement {
  const { t } = useTranslation('send');
  return (
    <Surface style={styles.email}>
      <Row gap="md" style={styles.header}>
        <AppIcon size={36} />
        <Column fill>
          <Text variant="label" numberOfLines={2}>
            {attachShortLastWord(formatMessageSubject(content, createInvitationMessage(content)))}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {t('preview.from', { sender: formatSenderName(content.hostName) })}
          </Text>
        </Column>
      </Row>
      {template && (
        <Column gap="md" style={[styles.body, { backgroundColor: template.colors.tint }]}>
          <EnvelopeScene colors={template.colors} style={styles.scene}>
            <ItemCard content={content} template={template} />
          </EnvelopeScene>
          <View style={[styles.link, { backgroundColor: template.colors.envelope }]}>
            <Text variant="footnote" weight="semiBold" color="onHero">
              {t(`preview.link.${content.kind}`)}
            </Text>
          </View>
        </Column>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  email: { flexGrow: 1, borderRadius: RADII.lg, overflow: 'hidden' },
  header: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  body: { flexGrow: 1, padding: 14 },
  scene: { minHeight: 150 },
  link: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
});
