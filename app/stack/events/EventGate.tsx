import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import type { MainNavigation, MainRoutes, MainScreenProps } from '@/app/navigation/routes';
import { EventsSkeleton } from '@/components/events/EventsSkeleton';
import { EventUnavailable } from '@/components/events/EventUnavailable';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { PublishedEvent } from '@/domain/event';
import { usePublishedEvent } from '@/hooks/useEvents';
import type { QueryState } from '@/hooks/useQuery';

type EventRouteName = {
  [Name in keyof MainRoutes]: MainRoutes[Name] extends { eventId: string } ? Name : never;
}[keyof MainRoutes];

export type EventScreenProps<Name extends EventRouteName> = MainScreenProps<Name> & {
  event: PublishedEvent;
};

function MissingEvent({ query }: { query: QueryState<unknown> }): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  return (
    <Screen>
      <ScreenHeader onExit={() => navigation.goBack()} />
      <ScrollBody>
        <QueryView query={query} skeleton={<EventsSkeleton />}>
          {() => <EventUnavailable onExit={() => navigation.popTo('Tabs', { screen: 'Events' })} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

/** Returns a screen that draws `Content` for as long as the user has the route's sent event. */
export function createEventScreen<Name extends EventRouteName>(
  Content: ComponentType<EventScreenProps<Name>>,
): ComponentType<MainScreenProps<Name> & { route: { params: { eventId: string } } }> {
  return function EventScreen(props) {
    const event = usePublishedEvent(props.route.params.eventId);
    return event.data ? <Content {...props} event={event.data} /> : <MissingEvent query={event} />;
  };
}
