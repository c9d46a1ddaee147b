import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { formatTime } from '@/domain/dateFormat';
import { toLocalDateTime } from '@/domain/localDateTime';
import type { Post } from '@/domain/post';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';

interface PostBubbleProps {
  post: Post;
  authorName: string;
  isOwn: boolean;
  onOpenMenu: () => void;
}

export function PostBubble({ post, authorName, isOwn, onOpenMenu }: PostBubbleProps): ReactElement {
  const { t } = useTranslation('board');
  const { colors } = useTheme();
  const { timeZone } = useDeviceLocale();
  const name = isOwn ? t('you') : authorName;
  const author = post.authorUserId ? t('hostName', { name }) : name;
  const time = formatTime(toLocalDateTime(post.createdAt, timeZone).time);
  const color = isOwn ? 'onPrimary' : 'text';
  const mutedColor = isOwn ? 'onPrimary' : 'textMuted';
  return (
    <Row gap="sm" style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && <Avatar name={authorName} size={36} />}
      <Pressable
        aria-label={`${author}, ${time}: ${post.body}`}
        accessibilityHint={t('menuHint')}
        shrinksOnPress={false}
        onPress={onOpenMenu}
        style={[
          styles.bubble,
          isOwn
            ? [styles.ownBubble, { backgroundColor: colors.primary }]
            : [
                styles.otherBubble,
                { backgroundColor: colors.surface, borderColor: colors.divider },
              ],
        ]}
      >
        <Row gap="sm">
          <Text variant="label" color={color} numberOfLines={1} style={styles.author}>
            {author}
          </Text>
          <Text variant="caption" color={mutedColor} style={styles.time}>
            {time}
          </Text>
          <Icon icon={EllipsisIcon} color={mutedColor} size={18} />
        </Row>
        <Text color={color}>{post.body}</Text>
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', marginBottom: SPACING.sm },
  ownRow: { justifyContent: 'flex-end' },
  bubble: {
    width: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.md,
  },
  ownBubble: { borderTopRightRadius: SPACING.xs },
  otherBubble: { borderTopLeftRadius: SPACING.xs, borderWidth: 1 },
  author: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0 },
});
