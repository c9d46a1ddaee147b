import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AttendanceCard } from '@/components/dashboard/AttendanceCard';
import { DashboardCover, DashboardToolbar } from '@/components/dashboard/DashboardCover';
import { DashboardTiles } from '@/components/dashboard/DashboardTiles';
import { DeliveryProgressCard } from '@/components/dashboard/DeliveryProgressCard';
import { LatestReplies } from '@/components/dashboard/LatestReplies';
import { CardViewer } from '@/components/designs/CardViewer';
import { EventsSkeleton } from '@/components/events/EventsSkeleton';
import { EventUnavailable } from '@/components/events/EventUnavailable';
import { InvitationCard } from '@/components/events/InvitationCard';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { GUTTER } from '@/constants/layout';
import type { PublishedEvent } from '@/domain/event';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { usePublishedEvent, useRsvpSummary } from '@/hooks/useEvents';
import { useGuests } from '@/hooks/useGuests';
import { useNow } from '@/hooks/useNow';

type ScreenProps = MainScreenProps<'EventDashboard'>;

function EventDashboard({
  navigation,
  event,
}: ScreenProps & { event: PublishedEvent }): ReactElement {
  const template = useDesignTemplate(event.designId).data;
  const summary = useRsvpSummary(event.id);
  const guests = useGuests(event.id);
  const now = useNow();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset();
  const [isCardEnlarged, setIsCardEnlarged] = useState(false);

  const card = <InvitationCard content={event} template={template} />;
  const openGuestList = (): void => navigation.navigate('GuestList', { eventId: event.id });

  return (
    <Screen extendsUnderStatusBar>
      {isFocused && !isCardEnlarged && <StatusBar style="light" />}
      <DashboardToolbar onExit={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <DashboardCover event={event} now={now} card={card} />
        <Column gap="md" style={styles.body}>
          <AttendanceCard summary={summary.data} isLive={summary.isLive} />
          <QueryView query={guests} skeleton={<PeopleSkeleton />}>
            {(data) => (
              <>
                <StaleDataBanner query={guests} />
                <DeliveryProgressCard guests={data} />
                <DashboardTiles
                  event={event}
                  guests={data}
                  now={now}
                  onOpenGuests={openGuestList}
                  onOpenCard={() => setIsCardEnlarged(true)}
                />
                <LatestReplies guests={data} onSeeAll={openGuestList} />
              </>
            )}
          </QueryView>
        </Column>
      </ScrollView>
      {isCardEnlarged && <CardViewer onClose={() => setIsCardEnlarged(false)}>{card}</CardViewer>}
    </Screen>
  );
}

export function EventDashboardScreen(props: ScreenProps): ReactElement {
  const { navigation, route } = props;
  const event = usePublishedEvent(route.params.eventId);
  if (event.data) return <EventDashboard {...props} event={event.data} />;

  return (
    <Screen>
      <ScreenHeader onExit={() => navigation.goBack()} />
      <ScrollBody>
        <QueryView query={event} skeleton={<EventsSkeleton />}>
          {() => <EventUnavailable onExit={() => navigation.goBack()} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { paddingHorizontal: GUTTER } });
