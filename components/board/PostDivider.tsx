import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { formatDate } from '@/domain/dateFormat';
import { countCalendarDays, toLocalDateTime, type LocalDate } from '@/domain/localDateTime';
import type { Post } from '@/domain/post';
import type { Instant } from '@/domain/primitives';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';

interface PostDividerProps {
  post: Post;
  earlierPost: Post | undefined;
  /** The number of unread posts that start with `post`. */
  unreadCount: number;
  now: Instant;
}

/** Precedes the first post of a day, and the first unread one. */
export function PostDivider({
  post,
  earlierPost,
  unreadCount,
  now,
}: PostDividerProps): ReactElement | null {
  const { t } = useTranslation('board');
  const { colors } = useTheme();
  const { timeZone } = useDeviceLocale();
  const getDate = (instant: Instant): LocalDate => toLocalDateTime(instant, timeZone).date;
  const date = getDate(post.createdAt);
  if (unreadCount === 0 && earlierPost && getDate(earlierPost.createdAt) === date) return null;

  const day =
    [t('today'), t('yesterday')][countCalendarDays(date, getDate(now))] ??
    formatDate(date, 'short');
  const line = <View style={[styles.line, { backgroundColor: colors.disabled }]} />;
  return (
    <Row gap="sm" style={styles.divider}>
      {line}
      <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'textMuted'}>
        {unreadCount > 0 ? t('unread', { day, count: unreadCount }) : day}
      </Text>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: SPACING.xs, marginBottom: SPACING.md },
  line: { flex: 1, height: 1 },
});
