/** @jsxImportSource hono/jsx */
import { randomUUID } from 'node:crypto';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Channel } from '@/domain/contactChannels';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { LIMITS } from '@/domain/limits';
import type { ReplyFormValues } from '@/domain/replyForm';
import { translate } from '@/locales/i18n';
import { ClosedReplies } from './ClosedReplies';
import { EventPage } from './EventPage';
import { InputField } from './FormFields';
import { HostSection } from './HostSection';
import { MessagePage } from './MessagePage';
import { ReplySheet } from './ReplyForm';
import type { EventView, RefusedReply } from './viewModels';

const INITIAL_VALUES: ReplyFormValues = { adults: '1', kids: '0' };

function IdentityFields({
  values,
  fieldErrors = {},
}: Pick<RefusedReply, 'values' | 'fieldErrors'>): JSX.Element {
  return (
    <>
      <input type="hidden" name="formId" value={values.formId ?? randomUUID()} />
      <InputField
        name="name"
        label={translate('guestPage:join.name')}
        value={values.name}
        error={fieldErrors.name}
        autocomplete="name"
        maxlength={LIMITS.nameLength}
        required
      />
      <InputField
        name="contact"
        label={translate('guestPage:join.contact')}
        hint={translate('guestPage:join.contactHint')}
        value={values.contact}
        error={fieldErrors.contact}
        inputmode="email"
        autocomplete="email"
        required
      />
    </>
  );
}

/** Shows the event to anyone who has its link. It holds nothing of any guest. */
export function JoinPage({
  refusedReply,
  ...view
}: EventView & { refusedReply?: RefusedReply }): JSX.Element {
  const { event, pageUrl, now } = view;
  const isOpen = isAcceptingReplies(event, now);
  const form = { values: INITIAL_VALUES, ...refusedReply };

  return (
    <EventPage {...view} isAnimated={isOpen && !refusedReply}>
      <section id="reply" class={refusedReply && 'refused'}>
        {isOpen ? (
          <ReplySheet
            {...form}
            event={event}
            pageUrl={pageUrl}
            guestName=""
            identityFields={<IdentityFields {...form} />}
          />
        ) : (
          <ClosedReplies {...view} refusedReply={refusedReply} />
        )}
      </section>
      <HostSection {...view} />
    </EventPage>
  );
}

export function KnownGuestPage({
  channel,
  pageUrl,
}: {
  channel: Channel;
  pageUrl: string;
}): JSX.Element {
  return (
    <MessagePage heading={translate('guestPage:join.known.heading')}>
      <p class="description">{translate(`guestPage:join.known.${channel}`)}</p>
      <p class="notice">{translate('guestPage:join.known.notSaved')}</p>
      <a class="link" href={pageUrl}>
        {translate('guestPage:join.known.back')}
      </a>
    </MessagePage>
  );
}
