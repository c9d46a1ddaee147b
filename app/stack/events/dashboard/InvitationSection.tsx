import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MainNavigation } from '@/app/navigation/routes';
import { LatestReplies } from '@/components/dashboard/LatestReplies';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { DuplicateChildNotice, ThankYouPrompt, UninvitedNotice } from './DashboardNotices';
import { DashboardTiles } from './DashboardTiles';

export function InvitationSection({
  event,
  guests,
  isUpcoming,
}: {
  event: PublishedEvent;
  guests: Guest[];
  isUpcoming: boolean;
}): ReactElement {
  const navigation = useNavigation<MainNavigation>();

  return (
    <>
      {!isUpcoming && event.status !== 'cancelled' && (
        <ThankYouPrompt eventId={event.id} guests={guests} />
      )}
      {isUpcoming && <UninvitedNotice event={event} guests={guests} />}
      {isUpcoming && <DuplicateChildNotice guests={guests} />}
      <DashboardTiles event={event} guests={guests} />
      <LatestReplies
        guests={guests}
        isUpcoming={isUpcoming}
        onSeeAll={() => navigation.navigate('GuestList', { eventId: event.id })}
      />
    </>
  );
}
