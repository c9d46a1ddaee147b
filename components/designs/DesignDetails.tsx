import HeartIcon from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TypeIcon from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconLabel } from '@/components/ui/IconLabel';
import { Pressable } from '@/components/ui/Pressable';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, SIZES, SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import { formatNameList } from '@/domain/personNames';
import { useTheme } from '@/hooks/useTheme';
import { ColorwayPicker } from './ColorwayPicker';

interface DesignDetailsProps {
  design: Design;
  colorways: Design[];
  isFavorite: boolean;
  onToggleFavorite: () => void;
  onSelectColorway: (design: Design) => void;
}

export function DesignDetails({
  design,
  colorways,
  isFavorite,
  onToggleFavorite,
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
          <Pressable
            role="checkbox"
            aria-label={t('favorites.toggle')}
            aria-checked={isFavorite}
            onPress={onToggleFavorite}
            style={styles.heart}
          >
            <HeartIcon
              size={24}
              color={isFavorite ? colors.rsvpNo : colors.textMuted}
              fill={isFavorite ? colors.rsvpNo : 'none'}
            />
          </Pressable>
        </Row>
        <Text variant="subhead" color="textMuted">
          {design.collection ? `${t(`collections.${design.collection}`)} · ${occasion}` : occasion}
        </Text>
        {design.characters.length > 0 && (
          <Text variant="footnote" color="textMuted">
            {t('preview.starring', {
              names: formatNameList(design.characters),
              world: design.theme,
            })}
          </Text>
        )}
        {design.license && (
          <Text variant="footnote" color="textMuted">
            {design.license.credit}
          </Text>
        )}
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
  heart: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SPACING.sm,
    marginLeft: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  section: { borderTopWidth: 1, paddingTop: SPACING.md },
  features: { flexWrap: 'wrap', columnGap: SPACING.lg },
});
