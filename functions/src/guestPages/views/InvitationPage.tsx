/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getCurrentStatus, isAcceptingReplies } from '@/domain/eventStatus';
import { ActionAlert } from './ActionAlert';
import { AttendeesSection } from './AttendeesSection';
import { BoardSection } from './BoardSection';
import { ChangeList } from './ChangeList';
import { EventPage } from './EventPage';
import { HostSection } from './HostSection';
import { PollsSection } from './PollsSection';
import { PotluckSection } from './PotluckSection';
import { ReplySection } from './ReplySection';
import type { InvitationView } from './viewModels';

function ToolSections(view: InvitationView): JSX.Element {
  return (
    <>
      {view.event.status !== 'cancelled' && (
        <>
          <AttendeesSection {...view} /> <PotluckSection {...view} />
          <PollsSection {...view} />
        </>
      )}
      <BoardSection {...view} />
      <ActionAlert {...view} />
    </>
  );
}

export function InvitationPage(view: InvitationView): JSX.Element {
  const { event, guest, now, refusedReply } = view;
  const isAwaitingReply =
    guest.rsvp === 'pending' && isAcceptingReplies(event, now) && !refusedReply;
  const isNewSaveTheDate =
    event.kind === 'saveTheDate' && getCurrentStatus(event, now) === 'sent' && !guest.openedAt;
  return (
    <EventPage {...view} isAnimated={isAwaitingReply || isNewSaveTheDate}>
      <ChangeList {...view} />
      <ReplySection {...view} />
      <HostSection {...view} />
      {event.kind === 'invitation' && <ToolSections {...view} />}
    </EventPage>
  );
}
