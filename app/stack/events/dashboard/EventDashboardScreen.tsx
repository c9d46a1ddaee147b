import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { AttendanceCard } from '@/components/dashboard/AttendanceCard';
import { CancellationCard } from '@/components/dashboard/CancellationCard';
import {
  CoverButton,
  DashboardCover,
  DashboardToolbar,
} from '@/components/dashboard/DashboardCover';
import { DeliveryProgressCard } from '@/components/dashboard/DeliveryProgressCard';
import { OpenedCard } from '@/components/dashboard/OpenedCard';
import { CardViewer } from '@/components/designs/CardViewer';
import { ItemCard } from '@/components/designs/ItemCard';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { GUTTER } from '@/constants/layout';
import { getCurrentStatus } from '@/domain/eventStatus';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useRsvpSummary } from '@/hooks/useEvents';
import { useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';
import { EventMenu } from './EventMenu';
import { FollowUpBar } from './FollowUpBar';
import { InvitationSection } from './InvitationSection';
import { SaveTheDateSection } from './SaveTheDateSection';

function EventDashboard({ navigation, event }: EventScreenProps<'EventDashboard'>): ReactElement {
  const { t } = useTranslation(['dashboard', 'common', 'partyDay', 'share']);
  const template = useDesignTemplate(event.designId).data;
  const summary = useRsvpSummary(event.id);
  const guests = useGuests(event.id);
  const now = useNow();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset();
  const [overlay, setOverlay] = useState<'card' | 'menu' | null>(null);
  const isUpcoming = getCurrentStatus(event, now) === 'sent';
  const isUpcomingInvitation = isUpcoming && event.kind === 'invitation';
  const params = { eventId: event.id };
  const card = <ItemCard content={event} template={template} />;

  const Section = event.kind === 'saveTheDate' ? SaveTheDateSection : InvitationSection;

  function renderSummary(): ReactElement {
    if (event.status === 'cancelled') return <CancellationCard event={event} />;
    if (event.kind === 'saveTheDate') return <OpenedCard guests={guests.data} />;
    return <AttendanceCard summary={summary.data} isLive={summary.isLive && isUpcoming} />;
  }

  return (
    <Screen extendsUnderStatusBar>
      {isFocused && overlay !== 'card' && <StatusBar style="light" />}
      <DashboardToolbar onExit={() => navigation.goBack()}>
        {isUpcomingInvitation && (
          <IconButton
            label={t('share:title')}
            icon={ShareIcon}
            variant="hero"
            onPress={() => navigation.navigate('ShareLink', params)}
          />
        )}
        {isUpcoming && (
          <IconButton
            label={t('editDetails')}
            icon={PencilIcon}
            variant="hero"
            onPress={() => navigation.navigate('EditEvent', params)}
          />
        )}
        <IconButton
          label={t('common:more')}
          icon={EllipsisIcon}
          variant="hero"
          onPress={() => setOverlay('menu')}
        />
      </DashboardToolbar>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <DashboardCover
          event={event}
          now={now}
          card={card}
          onEnlargeCard={() => setOverlay('card')}
        >
          {event.kind === 'invitation' && event.status !== 'cancelled' && (
            <CoverButton
              label={t('partyDay:title')}
              icon={ClipboardCheckIcon}
              onPress={() => navigation.navigate('PartyDay', params)}
            />
          )}
          {isUpcoming && (
            <CoverButton
              label={t('coHost')}
              icon={UserPlusIcon}
              onPress={() => navigation.navigate('CoHosts', params)}
            />
          )}
        </DashboardCover>
        <Column gap="md" style={styles.body}>
          {renderSummary()}
          <QueryView query={guests} skeleton={<PeopleSkeleton />}>
            {(data) => (
              <>
                <StaleDataBanner query={guests} />

                <DeliveryProgressCard event={event} guests={data} isUpcoming={isUpcoming} />
                <Section event={event} guests={data} isUpcoming={isUpcoming} />
              </>
            )}
          </QueryView>
        </Column>
      </ScrollView>
      {isUpcomingInvitation && guests.data && (
        <FollowUpBar event={event} guests={guests.data} now={now} />
      )}
      {overlay === 'card' && <CardViewer onClose={() => setOverlay(null)}>{card}</CardViewer>}
      {overlay === 'menu' && (
        <EventMenu
          event={event}
          guests={guests.data}
          isUpcoming={isUpcoming}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}

export const EventDashboardScreen = createEventScreen(EventDashboard);

const styles = StyleSheet.create({ body: { paddingHorizontal: GUTTER } });
