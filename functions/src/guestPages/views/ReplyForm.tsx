/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { PublishedEvent } from '@/domain/event';
import { formatHostName, formatReplyRequest, getGreetingOptions } from '@/domain/guestText';
import type { ReplyFormErrors, ReplyFormValues } from '@/domain/replyForm';
import type { ReplyOptions } from '@/domain/replyOptions';
import { translate } from '@/locales/i18n';
import { AnswerFields } from './AnswerFields';
import { AnswerField, FormAlert, HeadcountField, NoteField } from './FormFields';
import { Icon } from './Icon';

interface ReplyFormProps {
  pageUrl: string;
  guestName: string;
  /** Undefined if it could not be read. */
  event: PublishedEvent | undefined;
  values: ReplyFormValues;
  /** Why the previous submission was refused. */
  message?: string;
  fieldErrors?: ReplyFormErrors;
  /** Placed before the headcounts. */
  identityFields?: Child;
  children?: Child;
}

function describeLimits({ isAdultsOnly, maxPerFamily }: ReplyOptions): string {
  return [
    isAdultsOnly && translate('guestPage:reply.adultsOnly'),
    maxPerFamily && translate('guestPage:reply.familyLimit', { count: maxPerFamily }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Submits again the answers whose questions are unknown, because the event could not be read. */
function HiddenAnswers({
  values: { rsvp, adults, kids, note, ...answers },
}: {
  values: ReplyFormValues;
}): JSX.Element {
  return (
    <>
      {Object.entries(answers).map(([name, value]) => (
        <input type="hidden" name={name} value={value} />
      ))}
    </>
  );
}

export function ReplyForm({
  pageUrl,
  guestName,
  event,
  values,
  message,
  fieldErrors = {},
  identityFields,
  children,
}: ReplyFormProps): JSX.Element {
  const options = event?.replyOptions;
  const limits = options && describeLimits(options);
  const hostName = event ? formatHostName(event) : translate('guestPage:host.unknownName');

  return (
    <form class="reply-form" method="post" action={`${pageUrl}#reply`}>
      <FormAlert message={message} />
      <AnswerField
        label={translate('guestPage:reply.question', getGreetingOptions(guestName))}
        value={values.rsvp}
        error={fieldErrors.rsvp}
      />
      <div class="fields">
        {identityFields}
        <div class="headcounts">
          {limits && <small>{limits}</small>}
          <HeadcountField name="adults" value={values.adults} error={fieldErrors.adults} />
          {(!options?.isAdultsOnly || Number(values.kids) > 0) && (
            <HeadcountField name="kids" value={values.kids} error={fieldErrors.kids} />
          )}
          {options ? (
            <AnswerFields options={options} values={values} fieldErrors={fieldErrors} />
          ) : (
            <HiddenAnswers values={values} />
          )}
        </div>
        <NoteField
          label={translate('guestPage:reply.note', { hostName })}
          value={values.note}
          error={fieldErrors.note}
        />
        <button type="submit" class="button primary">
          {translate('guestPage:reply.send')}
        </button>
      </div>
      {children}
    </form>
  );
}

/** The form for a first reply. On a phone, choosing an answer turns it into a bottom sheet. */
export function ReplySheet(props: ReplyFormProps & { event: PublishedEvent }): JSX.Element {
  return (
    <div class="sheet">
      <ReplyForm {...props}>
        <small class="request">{formatReplyRequest(props.event)}</small>
        <a class="close" href={props.pageUrl} aria-label={translate('guestPage:reply.close')}>
          <Icon name="cross" />
        </a>
      </ReplyForm>
    </div>
  );
}
