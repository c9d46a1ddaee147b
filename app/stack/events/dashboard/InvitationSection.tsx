import { useNavigation } from '@react-navigation/native';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { LatestReplies } from '@/components/dashboard/LatestReplies';
import { Banner } from '@/components/ui/Banner';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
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
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation<MainNavigation>();

  return (
    <>
      {!isUpcoming && event.status !== 'cancelled' && (
        <Banner
          tone="yellow"
          icon={PartyPopperIcon}
          title={t('past.title')}
          message={t('past.message')}
        />
      )}
      <DashboardTiles event={event} guests={guests} />
      <LatestReplies
        guests={guests}
        isUpcoming={isUpcoming}
        onSeeAll={() => navigation.navigate('GuestList', { eventId: event.id })}
      />
    </>
  );
}
