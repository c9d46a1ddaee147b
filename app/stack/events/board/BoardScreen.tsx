import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { PostBubble } from '@/components/board/PostBubble';
import { PostDivider } from '@/components/board/PostDivider';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { GUTTER, SPACING } from '@/constants/layout';
import type { Guest } from '@/domain/guest';
import { listUnreadPosts, type Post } from '@/domain/post';
import { getDisplayName } from '@/domain/recipient';
import { useBoard, useBoardReadMark } from '@/hooks/useBoard';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';
import { PostComposer } from './PostComposer';
import { PostMenu } from './PostMenu';

function Board({ navigation, event }: EventScreenProps<'Board'>): ReactElement {
  const { t } = useTranslation('board');
  const { userId } = useSession();
  const { posts, readAt, hasEarlierPosts, loadEarlierPosts } = useBoard(event.id);
  const guests = useGuests(event.id).data ?? [];
  const { region } = useDeviceLocale();
  const now = useNow();
  const [readAtOpening] = useState(readAt);
  const [selectedPost, setSelectedPost] = useState<Post | null>(null);
  useBoardReadMark(posts.isLive ? posts.data?.[0] : undefined);

  const unreadPosts = listUnreadPosts(posts.data ?? [], userId, readAtOpening);
  const findAuthor = ({ authorGuestId }: Post): Guest | undefined =>
    guests.find(({ id }) => id === authorGuestId);

  function renderPost({ item: post, index }: { item: Post; index: number }): ReactElement {
    const author = findAuthor(post);
    return (
      <View>
        <PostDivider
          post={post}
          earlierPost={posts.data?.[index + 1]}
          unreadCount={post === unreadPosts.at(-1) ? unreadPosts.length : 0}
          now={now}
        />
        <PostBubble
          post={post}
          authorName={author ? getDisplayName(author, region) : post.authorName}
          isOwn={post.authorUserId === userId}
          onOpenMenu={() => setSelectedPost(post)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={event.title}
        onExit={() => navigation.goBack()}
        trailing={
          <View style={styles.thumbnail}>
            <ItemThumbnail content={event} />
          </View>
        }
      />
      {posts.data && posts.problem && (
        <View style={styles.banner}>
          <StaleDataBanner query={posts} />
        </View>
      )}
      <QueryView
        query={posts}
        skeleton={
          <ScrollBody>
            <PeopleSkeleton />
          </ScrollBody>
        }
      >
        {(data) =>
          data.length === 0 ? (
            <WrenMessage title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <List
              inverted
              maintainVisibleContentPosition={{
                minIndexForVisible: 0,
                autoscrollToTopThreshold: 80,
              }}
              data={data}
              renderItem={renderPost}
              onEndReached={loadEarlierPosts}
              ListFooterComponent={
                hasEarlierPosts ? (
                  <Button
                    label={t('earlier')}
                    variant="text"
                    size="small"
                    isDisabled={!posts.isLive}
                    onPress={loadEarlierPosts}
                  />
                ) : null
              }
            />
          )
        }
      </QueryView>
      <PostComposer event={event} guestCount={guests.length} />
      {selectedPost && (
        <PostMenu
          post={selectedPost}
          author={findAuthor(selectedPost)}
          onClose={() => setSelectedPost(null)}
        />
      )}
    </Screen>
  );
}

export const BoardScreen = createEventScreen(Board);

const styles = StyleSheet.create({
  thumbnail: { width: 32, marginRight: SPACING.xs, transform: [{ rotate: '5deg' }] },
  banner: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
