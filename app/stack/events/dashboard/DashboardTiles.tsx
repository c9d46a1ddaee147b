import { useNavigation } from '@react-navigation/native';
import ChartBarBigIcon from 'lucide-react-native/icons/chart-bar-big';
import CookingPotIcon from 'lucide-react-native/icons/cooking-pot';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { Tile, TileGrid } from '@/components/ui/Tile';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { listUnreadPosts } from '@/domain/post';
import { summarizePotluck } from '@/domain/potluck';
import { useBoard } from '@/hooks/useBoard';
import { useHasPaidAccess } from '@/hooks/useEntitlement';
import { usePolls, usePotluckItems } from '@/hooks/useEventTools';
import { useSession } from '@/hooks/useSession';
import { GuestsTile } from './GuestsTile';

export function DashboardTiles({
  event,
  guests,
}: {
  event: PublishedEvent;
  guests: Guest[];
}): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'tiles' });
  const navigation = useNavigation<MainNavigation>();
  const { userId } = useSession();
  const { posts, readAt, hasEarlierPosts } = useBoard(event.id);
  const potluck = summarizePotluck(usePotluckItems(event.id).data ?? []);
  const polls = usePolls(event.id).data ?? [];
  const hasPaidAccess = useHasPaidAccess(event);
  const params = { eventId: event.id };

  const unreadCount = listUnreadPosts(posts.data ?? [], userId, readAt).length;

  function describeBoard(): string {
    if (!posts.data?.length) return t('noMessages');
    if (unreadCount === 0) return t('noNewMessages');
    return t(
      hasEarlierPosts && unreadCount === posts.data.length ? 'manyNewMessages' : 'newMessages',
      { count: unreadCount },
    );
  }

  function describePolls(): string {
    if (polls.length === 0) return t(hasPaidAccess ? 'noPolls' : 'lockedPolls');
    return t('votes', { count: polls.flatMap(({ votes }) => votes).length });
  }

  return (
    <TileGrid>
      <GuestsTile eventId={event.id} guests={guests} />
      <Tile
        title={t('messages')}
        caption={describeBoard()}
        captionColor={unreadCount > 0 ? 'turquoise' : undefined}
        icon={MessageCircleIcon}
        tone="turquoise"
        onPress={() => navigation.navigate('Board', params)}
      />
      <Tile
        title={t('potluck')}
        caption={potluck.neededCount > 0 ? t('claimed', potluck) : t('noItems')}
        icon={CookingPotIcon}
        tone="orange"
        onPress={() => navigation.navigate('Potluck', params)}
      />
      <Tile
        title={t('polls')}
        caption={describePolls()}
        icon={ChartBarBigIcon}
        tone="coral"
        onPress={() => navigation.navigate('Polls', params)}
      />
    </TileGrid>
  );
}
