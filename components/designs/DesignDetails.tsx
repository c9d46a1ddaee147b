import ImageIcon from 'lucide-react-native/icons/image';
import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import { useTheme } from '@/hooks/useTheme';
import { ColorwayPicker } from './ColorwayPicker';

interface DesignDetailsProps {
  design: Design;
  colorways: Design[];
  onSelectColorway: (design: Design) => void;
}

export function DesignDetails({
  design,
  colorways,
  onSelectColorway,
}: DesignDetailsProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { colors } = useTheme();
  const sectionStyle = [styles.section, { borderColor: colors.divider }];
  const occasion = t(`preview.occasion.${design.kind}`, {
    category: t(`categories.${design.category}`),
  });

  return (
    <Column gap="md" style={styles.details}>
      <Column gap="xs">
        <Row gap="sm">
          <Column fill>
            <Text role="heading" variant="title2">
              {design.title}
            </Text>
          </Column>
          {design.premium ? (
            <Badge label={t('premium')} tone="primary" icon={SparklesIcon} />
          ) : (
            <Badge label={t('free')} tone="success" />
          )}
        </Row>
        <Text variant="subhead" color="textMuted">
          {design.collection ? `${t(`collections.${design.collection}`)} · ${occasion}` : occasion}
        </Text>
      </Column>
      {colorways.length > 1 && (
        <View style={sectionStyle}>
          <ColorwayPicker colorways={colorways} selected={design} onSelect={onSelectColorway} />
        </View>
      )}
      <Row style={[sectionStyle, styles.features]}>
        <IconLabel icon={TypeIcon} label={t('preview.ownWording')} />
        {design.supportsPhoto ? (
          <IconLabel icon={ImageIcon} label={t('preview.ownPhoto')} />
        ) : (
          <IconLabel icon={MailOpenIcon} label={t('preview.matchingEnvelope')} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: GUTTER, paddingTop: SPACING.xl },
  section: { borderTopWidth: 1, paddingTop: SPACING.md },
  features: { flexWrap: 'wrap', columnGap: SPACING.lg },
});
