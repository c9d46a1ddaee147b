import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { MainNavigation } from '@/app/navigation/routes';
import { EventUnavailable } from '@/components/events/EventUnavailable';
import { Screen } from '@/components/ui/Screen';
import { isEventDraft, type Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { useDraft } from '@/hooks/useDrafts';
import { usePublishedEvent } from '@/hooks/useEvents';

/** Replaces the steps of a draft, so that "back" from the dashboard leads to the Events tab. */
export function resetToDashboard(
  navigation: Pick<MainNavigation, 'reset'>,
  eventId: string,
  { showsLink = false } = {},
): void {
  const params = { eventId };
  const routes = [
    { name: 'Tabs' },
    { name: 'EventDashboard', params },
    { name: 'ShareLink', params },
  ] as const;
  navigation.reset({ routes: routes.slice(0, showsLink ? 3 : 2) });
}

interface DraftGateProps {
  draftId: string;
  children: (draft: Draft<EventContent>) => ReactElement;
}

function MissingDraft({ draftId }: { draftId: string }): ReactElement | null {
  const navigation = useNavigation<MainNavigation>();
  const isFocused = useIsFocused();
  const event = usePublishedEvent(draftId).data;
  const isSent = !!event;
  const showsLink = !!event?.shareLink;

  useEffect(() => {
    if (isSent && isFocused) resetToDashboard(navigation, draftId, { showsLink });
  }, [isSent, showsLink, isFocused, navigation, draftId]);

  return isSent ? null : (
    <EventUnavailable onExit={() => navigation.popTo('Tabs', { screen: 'Events' })} />
  );
}

/** The screen around each step of an event's draft. The draft can be sent or deleted while it is open. */
export function DraftGate({ draftId, children }: DraftGateProps): ReactElement {
  const draft = useDraft(draftId);
  return (
    <Screen>
      {draft && isEventDraft(draft) ? children(draft) : <MissingDraft draftId={draftId} />}
    </Screen>
  );
}
