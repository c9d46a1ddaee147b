/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getCurrentStatus } from '@/domain/eventStatus';
import { formatHostName, formatReply } from '@/domain/guestText';
import { readReplyForm, type ReplyFormValues } from '@/domain/replyForm';
import { replySchema } from '@/domain/rsvp';
import { getCalendarFileUrl, getContactHostUrl } from '@/functions/src/guestPages/guestUrls';
import { translate } from '@/locales/i18n';
import { FormAlert } from './FormFields';
import { StatusPanel } from './StatusPanel';
import type { EventView, InvitationView } from './viewModels';

function formatUnsentReply(values: ReplyFormValues): string {
  const reply = replySchema.safeParse(readReplyForm(values)).data;
  return [reply && formatReply(reply), values.childNames, values.allergies, values.note]
    .filter(Boolean)
    .join('\n');
}

/** Replaces the form. A reply that came too late is shown, and fills in an email to the host. */
export function ClosedReplies({
  event,
  guest,
  now,
  pageUrl,
  refusedReply,
}: EventView & Partial<InvitationView>): JSX.Element {
  const status = getCurrentStatus(event, now);
  if (status === 'sent' && event.kind === 'saveTheDate') {
    return (
      <StatusPanel
        icon="calendar"
        heading={translate('guestPage:saveTheDate.heading')}
        description={translate('guestPage:saveTheDate.body')}
      >
        <a class="button primary" href={getCalendarFileUrl(pageUrl)}>
          {translate('guestPage:saveTheDate.addToCalendar')}
        </a>
      </StatusPanel>
    );
  }
  const reason = status === 'sent' ? 'deadlinePassed' : status;
  const savedReply =
    guest && guest.rsvp !== 'pending' && formatReply({ ...guest, rsvp: guest.rsvp });
  const unsentReply = refusedReply && formatUnsentReply(refusedReply.values);
  return (
    <StatusPanel
      icon={reason === 'cancelled' ? 'cross' : 'clock'}
      heading={translate(`guestPage:closed.${reason}.heading`)}
      description={translate(`guestPage:closed.${reason}.body`, {
        hostName: formatHostName(event),
      })}
    >
      {event.cancellationNote && <p class="quote">{event.cancellationNote}</p>}
      {savedReply && reason !== 'cancelled' && (
        <p class="quote">{translate('guestPage:confirmation.reply', { reply: savedReply })}</p>
      )}
      {refusedReply && <FormAlert message={translate('guestPage:refusal.closed')} />}
      {unsentReply && <p class="quote">{unsentReply}</p>}
      <a class="button" href={getContactHostUrl(event, unsentReply)}>
        {translate('guestPage:host.contact')}
      </a>
    </StatusPanel>
  );
}
