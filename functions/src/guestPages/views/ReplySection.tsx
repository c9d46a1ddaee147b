/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { listAnswerLines } from '@/domain/answers';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { formatReply, getGreetingOptions } from '@/domain/guestText';
import { getInitialValues } from '@/domain/replyForm';
import type { RsvpAnswer } from '@/domain/rsvp';
import { getTimeZoneRegion } from '@/domain/timeZones';
import { translate } from '@/locales/i18n';
import { ClosedReplies } from './ClosedReplies';
import type { IconName } from './Icon';
import { ReplyForm, ReplySheet } from './ReplyForm';
import { StatusPanel } from './StatusPanel';
import type { InvitationView } from './viewModels';

const ANSWER_ICONS: Record<RsvpAnswer, IconName> = { yes: 'check', maybe: 'question', no: 'cross' };

function SavedAnswers({ event, guest }: InvitationView): JSX.Element | null {
  const lines = listAnswerLines(
    guest.answers,
    event.replyOptions,
    getTimeZoneRegion(event.timeZone),
  ).filter(({ value }) => value);
  if (guest.rsvp === 'no' || lines.length === 0) return null;
  return (
    <dl class="quote">
      {lines.map(({ label, value }) => (
        <>
          <dt>{label}</dt>
          <dd>
            <bdi>{value}</bdi>
          </dd>
        </>
      ))}
    </dl>
  );
}

function ReplyState(view: InvitationView): JSX.Element {
  const { event, guest, pageUrl, now, preselectedAnswer, refusedReply } = view;
  if (!isAcceptingReplies(event, now)) return <ClosedReplies {...view} />;

  const { rsvp } = guest;
  const formProps = {
    pageUrl,
    guestName: guest.name,
    event,
    values: getInitialValues(guest, preselectedAnswer),
    ...refusedReply,
  };
  if (rsvp === 'pending') return <ReplySheet {...formProps} />;

  return (
    <StatusPanel
      icon={ANSWER_ICONS[rsvp]}
      heading={translate(`guestPage:confirmation.heading.${rsvp}`, getGreetingOptions(guest.name))}
      description={translate('guestPage:confirmation.reply', {
        reply: formatReply({ ...guest, rsvp }),
      })}
    >
      <SavedAnswers {...view} />
      {guest.note && <p class="quote">{guest.note}</p>}
      {guest.isHostEntered && (
        <p class="quote">{translate('guestPage:confirmation.enteredByHost')}</p>
      )}
      {guest.hasUnverifiedLink && (
        <p class="quote">{translate('guestPage:confirmation.personalLink')}</p>
      )}
      <details open={refusedReply !== undefined || formProps.values.rsvp !== rsvp}>
        <summary>{translate('guestPage:reply.change')}</summary>
        <ReplyForm {...formProps} />
      </details>
    </StatusPanel>
  );
}

export function ReplySection(view: InvitationView): JSX.Element {
  return (
    <section id="reply" class={view.refusedReply && 'refused'}>
      <ReplyState {...view} />
    </section>
  );
}
