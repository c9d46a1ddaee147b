import ImageIcon from 'lucide-react-native/icons/image';
import LockIcon from 'lucide-react-native/icons/lock';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import type { Photo } from '@/domain/photo';
import { CroppedPhoto } from './CroppedPhoto';

const THUMBNAIL_SIZE = { width: SIZES.touchTarget, height: SIZES.touchTarget };

interface PhotoRowProps {
  photo: Photo | null;
  subtitle: string;
  /** Null unless the photo is uploading. */
  uploadedFraction: number | null;
  isLocked: boolean;
  isPicking: boolean;
  onPick: () => void;
  onAdjust: () => void;
}

export function PhotoRow({
  photo,
  subtitle,
  uploadedFraction,
  isLocked,
  isPicking,
  onPick,
  onAdjust,
}: PhotoRowProps): ReactElement {
  const { t } = useTranslation('photos');
  const pickIcon = photo ? ImageIcon : PlusIcon;

  return (
    <Row gap="sm" style={styles.row}>
      <Pressable
        aria-label={`${t('title')}, ${subtitle}`}
        shrinksOnPress={false}
        onPress={photo ? onAdjust : onPick}
        style={styles.summary}
      >
        <View style={styles.thumbnail}>
          <IconTile icon={ImageIcon} tone="primary" size={THUMBNAIL_SIZE.width} />
          {photo && <CroppedPhoto photo={photo} slot={THUMBNAIL_SIZE} />}
        </View>
        <Column fill>
          <Text variant="headline">{t('title')}</Text>
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
          {uploadedFraction !== null && (
            <SegmentBar
              height={4}
              segments={[
                { color: 'primary', count: 100 * uploadedFraction },
                { color: 'disabled', count: 100 * (1 - uploadedFraction) },
              ]}
            />
          )}
        </Column>
      </Pressable>
      <Button
        label={t(photo ? 'change' : 'add')}
        icon={isLocked ? LockIcon : pickIcon}
        variant="tinted"
        size="small"
        isLoading={isPicking}
        onPress={onPick}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { borderRadius: RADII.sm, overflow: 'hidden' },
});
