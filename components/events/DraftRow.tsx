import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import PencilIcon from 'lucide-react-native/icons/pencil';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { hasLocalChanges, type Draft } from '@/domain/draft';
import { EventRowFrame } from './EventRow';

const STATE_BADGES = {
  uploaded: { tone: 'primary', icon: PencilIcon },
  localOnly: { tone: 'warning', icon: SmartphoneIcon },
  conflict: { tone: 'error', icon: CircleAlertIcon },
} as const;

interface DraftRowProps {
  draft: Draft;
  title: string;
  description: string;
  onPress: () => void;
  onDelete: () => void;
}

function getUploadState(draft: Draft): keyof typeof STATE_BADGES {
  if (draft.conflict) return 'conflict';
  return hasLocalChanges(draft) ? 'localOnly' : 'uploaded';
}

export function DraftRow({
  draft,
  title,
  description,
  onPress,
  onDelete,
}: DraftRowProps): ReactElement {
  const { t } = useTranslation('events');
  const state = getUploadState(draft);

  return (
    <View style={styles.row}>
      <Pressable aria-label={`${title}, ${t(`draft.${state}`)}, ${description}`} onPress={onPress}>
        <EventRowFrame card={<ItemThumbnail content={draft.content} />}>
          <Column style={styles.lines}>
            <Text variant="headline" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="footnote" color="textMuted">
              {description}
            </Text>
            <Badge label={t(`draft.${state}`)} {...STATE_BADGES[state]} />
          </Column>
        </EventRowFrame>
      </Pressable>
      <IconButton
        label={t('draft.delete', { title })}
        icon={TrashIcon}
        variant="plain"
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  lines: { alignItems: 'flex-start', gap: 3, paddingRight: SIZES.touchTarget - SPACING.sm },
  deleteButton: { position: 'absolute', right: SPACING.xs },
});
